import { MAX_SOLUNAR_RATING } from '@domain/astronomy/solunar';
import type { Readings } from '@domain/records/catches';
import type { Catch } from '@domain/records/collections';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { sortNewestFirst } from '@/catches/catchTimes';
import { findLocationSpot } from '@/catches/catchSpots';
import { indexCatchConditions } from '@/catches/snapshots/snapshotLookup';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecords } from '@/store/records';
import { buildCsv, createTimeColumns, type CsvColumn } from './csvText';
import type { TextChunks } from './exportJob';

export function buildCatchesCsv(store: AppStore): TextChunks {
  const catches = sortNewestFirst(getRecords(store, 'catches'));
  const conditions = indexCatchConditions(catches, getRecords(store, 'catchConditions'));
  const spots = getRecords(store, 'spots');
  // A catch has the readings that the user entered before it has a snapshot.
  const getReadings = (item: Catch): Readings => conditions.get(item.id) ?? item;
  const columns: CsvColumn<Catch>[] = [
    ...createTimeColumns<Catch>('Caught', (item) => item.caughtAt, getLocationTimeZone),
    { title: 'Species', getValue: (item) => item.species },
    { title: 'Weight', quantity: 'weight', getValue: (item) => item.weightLb },
    { title: 'Length', quantity: 'fishLength', getValue: (item) => item.lengthIn },
    { title: 'Spot', getValue: (item) => findLocationSpot(spots, item)?.name },
    { title: 'Latitude', getValue: (item) => item.lat },
    { title: 'Longitude', getValue: (item) => item.lon },
    { title: 'Bait', getValue: (item) => item.bait },
    { title: 'Technique', getValue: (item) => item.technique },
    { title: 'Kept or released', getValue: (item) => item.disposition },
    { title: 'Personal best', getValue: (item) => item.isPersonalBest },
    { title: 'Tide', getValue: (item) => getReadings(item).tideStage },
    {
      title: 'Tide height',
      quantity: 'tideHeight',
      getValue: ({ id }) => conditions.get(id)?.tideHeightFt,
    },
    {
      title: 'Water temperature',
      quantity: 'temperature',
      getValue: (item) => getReadings(item).sstF,
    },
    { title: 'Waves', quantity: 'height', getValue: (item) => getReadings(item).waveHeightFt },
    { title: 'Wind', quantity: 'windSpeed', getValue: (item) => getReadings(item).windKt },
    { title: 'Moon', getValue: ({ id }) => conditions.get(id)?.moonPhase },
    {
      title: `Solunar activity (1 to ${MAX_SOLUNAR_RATING})`,
      getValue: ({ id }) => conditions.get(id)?.solunarRating,
    },
    { title: 'Notes', getValue: (item) => item.notes },
    // New columns go last, so that users' formulas keep their references.
    { title: 'Wind from (°)', getValue: (item) => getReadings(item).windFromDeg },
    { title: 'Pressure', quantity: 'pressure', getValue: (item) => getReadings(item).pressureHpa },
    { title: 'Depth', quantity: 'depth', getValue: (item) => getReadings(item).depthFt },
  ];
  return buildCsv(catches, columns, getProfile(store).units);
}
