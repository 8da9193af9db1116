import { useEffect, useRef } from 'react';

/** `createSignal` returns the signal of a new task. `abortTask` and unmounting abort it. */
export function useAbortSignal() {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function createSignal(): AbortSignal {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  return { createSignal, abortTask: () => controllerRef.current?.abort() };
}
