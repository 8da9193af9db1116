import { clampNumber } from '@domain/numbers';
import type { ThemeColor } from '../theme/themes';

export const LABEL_HEIGHT = 16;
const CHARACTER_WIDTH = 7;

/** A label's text and its box in pixels. A `color` also makes the text semibold. */
export type ChartLabel = {
  text: string;
  left: number;
  top: number;
  width: number;
  color?: ThemeColor;
};

export function estimateLabelWidth(text: string): number {
  return (text.length + 1) * CHARACTER_WIDTH;
}

/** Centers a label on `centerX`, moving it sideways if it would cross the chart's edge. */
export function positionLabel(
  text: string,
  centerX: number,
  top: number,
  chartWidth: number,
): ChartLabel {
  const width = estimateLabelWidth(text);
  return { text, top, width, left: clampNumber(centerX - width / 2, 0, chartWidth - width) };
}

/** Moves `label` to the nearer side of a vertical line at `lineX`, if the line crosses it. */
export function moveLabelOffLine(label: ChartLabel, lineX: number): ChartLabel {
  const { left, width } = label;
  if (lineX <= left || lineX >= left + width) return label;
  return { ...label, left: lineX > left + width / 2 ? lineX - width : lineX };
}

function isOverlapping(first: ChartLabel, second: ChartLabel): boolean {
  return (
    Math.abs(first.top - second.top) < LABEL_HEIGHT &&
    first.left < second.left + second.width &&
    second.left < first.left + first.width
  );
}

/** Drops each label that overlaps an earlier one. */
export function removeOverlappingLabels(labels: readonly ChartLabel[]): ChartLabel[] {
  const visibleLabels: ChartLabel[] = [];
  for (const label of labels) {
    if (!visibleLabels.some((other) => isOverlapping(label, other))) visibleLabels.push(label);
  }
  return visibleLabels;
}
