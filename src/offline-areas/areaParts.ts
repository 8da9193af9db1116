import type { ConditionsKey, ConditionsType, TileLayer } from '@domain/conditions/keys';

/** The groups in which an area's data is reported to the user, in display order. */
export const PART_IDS = [
  'forecast',
  'zones',
  'tides',
  'depth',
  'sst',
  'chlorophyll',
  'clarity',
  'surfaceCurrents',
  'stationCurrents',
  'buoys',
  'notices',
] as const;

export type PartId = (typeof PART_IDS)[number];

export const PART_NAMES: Record<PartId, string> = {
  forecast: 'Waves and wind',
  zones: 'Official forecasts and advisories',
  tides: 'Tides',
  sst: 'Sea temperature',
  chlorophyll: 'Chlorophyll',
  clarity: 'Water clarity',
  surfaceCurrents: 'Surface currents',
  stationCurrents: 'Station currents',
  buoys: 'Buoys',
  depth: 'Depth',
  notices: 'Coast Guard notices',
};

/** The layer of a tile key, or the type of any other key. */
export type KeyKind = TileLayer | Exclude<ConditionsType, 'tile'>;

const PART_IDS_BY_KIND: Record<KeyKind, PartId> = {
  waves: 'forecast',
  weather: 'forecast',
  sst: 'sst',
  sstForecast: 'sst',
  chlorophyll: 'chlorophyll',
  clarity: 'clarity',
  currents: 'surfaceCurrents',
  tideExtremes: 'tides',
  tideCurve: 'tides',
  waterLevel: 'tides',
  currentEvents: 'stationCurrents',
  buoys: 'buoys',
  marineZone: 'zones',
  marineForecast: 'zones',
  zonePolygons: 'zones',
  advisories: 'zones',
  notices: 'notices',
  depth: 'depth',
};

export function getKeyKind(key: ConditionsKey): KeyKind {
  return key.type === 'tile' ? key.layer : key.type;
}

export function getPartId(key: ConditionsKey): PartId {
  return PART_IDS_BY_KIND[getKeyKind(key)];
}
