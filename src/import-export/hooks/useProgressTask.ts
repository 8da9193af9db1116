import { useEffect, useRef, useState } from 'react';
import type { ProgressOptions } from '@domain/steps';

export type TaskProgress<Label = string> = { label: Label; fraction: number };

/** Restarts the progress under a new label. */
export type StartStage<Label = string> = (label: Label) => ProgressOptions;

/** Tracks the progress of one task at a time. `abortTask` and unmounting abort it. */
export function useProgressTask<Label = string>() {
  const [label, setLabel] = useState<Label | null>(null);
  // A whole number, so that thousands of steps cause at most 100 renders.
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function runTask<Result>(executeTask: (startStage: StartStage<Label>) => Promise<Result>) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    return executeTask((stageLabel) => {
      setLabel(stageLabel);
      setPercent(0);
      return { onProgress: (fraction) => setPercent(Math.round(fraction * 100)), signal };
    }).finally(() => setLabel(null));
  }

  const progress: TaskProgress<Label> | null =
    label === null ? null : { label, fraction: percent / 100 };
  return { progress, runTask, abortTask: () => controllerRef.current?.abort() };
}
