import { DAY_MS } from '@domain/durations';
import type { AppStore } from '@/store/appStore';
import { saveRecords } from '@/store/records';

const SAMPLE_SPOTS = [
  {
    name: 'Skyway Rock Pile',
    lat: 27.6125,
    lon: -82.6637,
    note: 'Snapper and grouper on the outgoing tide',
  },
  { name: 'Egmont Channel Edge', lat: 27.6071, lon: -82.7912, note: 'Drift the north side' },
  { name: 'Pinellas Point Flats', lat: 27.6842, lon: -82.6218, note: 'Grass and potholes, 4 ft' },
  { name: 'Weedon Grass Line', lat: 27.8263, lon: -82.5704 },
  {
    name: 'Cockroach Bay Bar',
    lat: 27.6958,
    lon: -82.5581,
    note: 'Redfish at the top of the tide',
  },
  { name: 'Pass-a-Grille Hard Bottom', lat: 27.6779, lon: -82.8236 },
  { name: '10 Mile Ledge', lat: 27.7314, lon: -82.9647, note: 'Kingfish in spring and fall' },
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
