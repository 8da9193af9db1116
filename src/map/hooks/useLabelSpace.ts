import { createContext, useContext, useEffect } from 'react';
import { proxy, ref, useSnapshot } from 'valtio';
import type { LabelBox } from '../labelLayout';

/** Labels of each kind keep clear of the kinds before it. A map draws each kind at most once. */
const LABEL_KINDS = ['destination', 'marker', 'station', 'place', 'value', 'contour'] as const;

type LabelKind = (typeof LABEL_KINDS)[number];

const NO_BOXES: readonly LabelBox[] = [];

/** Holds the boxes that each kind of label takes on one map. */
export function createLabelSpace() {
  const boxesByKind = new Map<LabelKind, readonly LabelBox[]>();
  const obstaclesByKind = proxy<Partial<Record<LabelKind, readonly LabelBox[]>>>({});
  const getBoxes = (kind: LabelKind) => boxesByKind.get(kind) ?? NO_BOXES;

  function setBoxes(kind: LabelKind, boxes: readonly LabelBox[]): void {
    if (boxes.length === 0 && getBoxes(kind).length === 0) return;
    boxesByKind.set(kind, boxes);
    for (let index = LABEL_KINDS.indexOf(kind) + 1; index < LABEL_KINDS.length; index++) {
      obstaclesByKind[LABEL_KINDS[index]!] = ref(LABEL_KINDS.slice(0, index).flatMap(getBoxes));
    }
  }

  return { obstaclesByKind, setBoxes };
}

export const LabelSpaceContext = createContext<ReturnType<typeof createLabelSpace> | null>(null);

function useLabelSpace() {
  const space = useContext(LabelSpaceContext);
  if (!space) throw new Error('useLabelSpace requires a ThemedMap ancestor');
  return space;
}

/** Returns the boxes that labels of `kind` must avoid. Its identity changes only with them. */
export function useLabelObstacles(kind: LabelKind): readonly LabelBox[] {
  return useSnapshot(useLabelSpace().obstaclesByKind)[kind] ?? NO_BOXES;
}

/** Keeps the labels of every later kind out of `boxes`. */
export function useReservedBoxes(kind: LabelKind, boxes: readonly LabelBox[]): void {
  const { setBoxes } = useLabelSpace();
  useEffect(() => {
    setBoxes(kind, boxes);
    return () => setBoxes(kind, NO_BOXES);
  }, [setBoxes, kind, boxes]);
}
