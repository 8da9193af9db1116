import type { Catch } from '@domain/records/collections';
import { getCatchDate } from './catchTimes';
import { calculatePersonalBests } from './personalBests';

function countByDisposition(catches: readonly Catch[], disposition: Catch['disposition']): number {
  return catches.filter((catchRecord) => catchRecord.disposition === disposition).length;
}

/** A catch with no disposition is neither kept nor released. The commonest species is first. */
export function calculateCatchTotals(catches: readonly Catch[]) {
  const species = calculatePersonalBests(catches).map((bests) => ({
    name: bests.name,
    catchCount: bests.catches.length,
    keptCount: countByDisposition(bests.catches, 'kept'),
    bestSize: {
      weightLb: bests.bestCatches.weightLb?.weightLb,
      lengthIn: bests.bestCatches.lengthIn?.lengthIn,
    },
  }));
  return {
    dayCount: new Set(catches.map(getCatchDate)).size,
    keptCount: countByDisposition(catches, 'kept'),
    releasedCount: countByDisposition(catches, 'released'),
    species: species.sort((first, second) => second.catchCount - first.catchCount),
  };
}
