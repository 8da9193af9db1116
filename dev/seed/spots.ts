import { DAY_MS } from '@domain/durations';
import type { SpotValues } from '@/spots/spotActions';
import type { AppStore } from '@/store/appStore';
import { saveRecords } from '@/store/records';

const SAMPLE_SPOTS: SpotValues[] = [
  {
    name: 'Skyway Rock Pile',
    lat: 27.6125,
    lon: -82.6637,
    note: 'Snapper and grouper on the outgoing tide',
    symbol: 'rock',
    depthFt: 24,
    group: 'Bay',
    isFavorite: true,
  },
  {
    name: 'Egmont Channel Edge',
    lat: 27.6071,
    lon: -82.7912,
    note: 'Drift the north side',
    symbol: 'hole',
    color: 'blue',
    depthFt: 45,
    group: 'Gulf',
  },
  {
    name: 'Pinellas Point Flats',
    lat: 27.6842,
    lon: -82.6218,
    note: 'Grass and potholes',
    symbol: 'grass',
    color: 'green',
    depthFt: 4,
    group: 'Bay',
  },
  {
    name: 'Weedon Grass Line',
    lat: 27.8263,
    lon: -82.5704,
    symbol: 'grass',
    color: 'green',
    group: 'Bay',
  },
  {
    name: 'Cockroach Bay Bar',
    lat: 27.6958,
    lon: -82.5581,
    note: 'Redfish at the top of the tide',
    symbol: 'fish',
    color: 'red',
    depthFt: 3,
    group: 'Bay',
  },
  { name: 'Pass-a-Grille Hard Bottom', lat: 27.6779, lon: -82.8236, symbol: 'reef', group: 'Gulf' },
  {
    name: '10 Mile Ledge',
    lat: 27.7314,
    lon: -82.9647,
    note: 'Kingfish in spring and fall',
    symbol: 'rock',
    color: 'yellow',
    depthFt: 42,
    group: 'Gulf',
    isFavorite: true,
  },
  { name: 'Anna Maria Drop', lat: 27.5186, lon: -82.8069 },
];

export async function seedRecords(store: AppStore): Promise<void> {
  const createdAt = store.services.clock.getTimeMs() - 400 * DAY_MS;
  const records = SAMPLE_SPOTS.map((spot, index) => ({
    id: `spot-${index + 1}`,
    fields: { ...spot, createdAt },
  }));
  await saveRecords(store, 'spots', records);
}
