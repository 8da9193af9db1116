import { interpolateLinear } from '@domain/numbers';

export type Segment<Event> = {
  previous: Event;
  next: Event;
  /** The elapsed fraction of the time from `previous` to `next`. */
  progress: number;
};

/** Returns the two consecutive events of ascending `events` between which `timeMs` lies. */
export function findSegment<Event extends { timeMs: number }>(
  events: readonly Event[],
  timeMs: number,
): Segment<Event> | undefined {
  const nextIndex = events.findIndex((event) => event.timeMs > timeMs);
  const previous = events[nextIndex - 1];
  const next = events[nextIndex];
  if (!previous || !next) return undefined;
  return { previous, next, progress: (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs) };
}

/** Interpolates along half a cosine wave, which is level at both ends. */
export function interpolateHalfCosine(start: number, end: number, progress: number): number {
  return interpolateLinear(start, end, (1 - Math.cos(Math.PI * progress)) / 2);
}
