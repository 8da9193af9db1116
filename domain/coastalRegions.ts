import type { Position } from './geo';
import type { StateCode } from './places/states';

/** The position is an approximate center on the water, for the map and the notices. */
export type CoastalRegion = Position & { name: string; states: StateCode[] };

export const DEFAULT_COASTAL_REGION: CoastalRegion = {
  name: 'Tampa Bay',
  states: ['FL'],
  lat: 27.7,
  lon: -82.58,
};

/** In coastline order: Atlantic, Gulf, Pacific, Alaska, then the islands. */
export const COASTAL_REGIONS: readonly CoastalRegion[] = [
  { name: 'Penobscot Bay', states: ['ME'], lat: 44.1, lon: -69.0 },
  { name: 'Casco Bay', states: ['ME'], lat: 43.64, lon: -70.08 },
  { name: 'Massachusetts Bay', states: ['MA'], lat: 42.38, lon: -70.78 },
  { name: 'Nantucket Sound', states: ['MA'], lat: 41.5, lon: -70.25 },
  { name: 'Rhode Island Sound', states: ['RI'], lat: 41.36, lon: -71.33 },
  { name: 'Long Island Sound', states: ['CT', 'NY'], lat: 41.1, lon: -72.9 },
  { name: 'New York Bight', states: ['NY', 'NJ'], lat: 40.43, lon: -73.83 },
  { name: 'Jersey Shore', states: ['NJ'], lat: 39.72, lon: -74.0 },
  { name: 'Delaware Bay', states: ['DE', 'NJ'], lat: 39.03, lon: -75.15 },
  { name: 'Ocean City', states: ['MD'], lat: 38.32, lon: -74.98 },
  { name: 'Upper Chesapeake Bay', states: ['MD'], lat: 38.8, lon: -76.43 },
  { name: 'Lower Chesapeake Bay', states: ['VA'], lat: 37.1, lon: -76.13 },
  { name: 'Outer Banks', states: ['NC'], lat: 35.78, lon: -75.43 },
  { name: 'Crystal Coast', states: ['NC'], lat: 34.6, lon: -76.7 },
  { name: 'Cape Fear', states: ['NC'], lat: 33.8, lon: -78.1 },
  { name: 'Charleston', states: ['SC'], lat: 32.68, lon: -79.77 },
  { name: 'Savannah', states: ['GA'], lat: 31.98, lon: -80.73 },
  { name: 'Jacksonville', states: ['FL'], lat: 30.39, lon: -81.3 },
  { name: 'Space Coast', states: ['FL'], lat: 28.36, lon: -80.49 },
  { name: 'Treasure Coast', states: ['FL'], lat: 27.3, lon: -80.12 },
  { name: 'Miami and Fort Lauderdale', states: ['FL'], lat: 25.9, lon: -80.05 },
  { name: 'Upper Keys', states: ['FL'], lat: 24.9, lon: -80.54 },
  { name: 'Key West', states: ['FL'], lat: 24.49, lon: -81.8 },
  { name: 'Fort Myers and Naples', states: ['FL'], lat: 26.33, lon: -82.0 },
  DEFAULT_COASTAL_REGION,
  { name: 'Big Bend', states: ['FL'], lat: 29.6, lon: -83.65 },
  { name: 'Emerald Coast', states: ['FL'], lat: 30.3, lon: -86.52 },
  { name: 'Mobile Bay', states: ['AL'], lat: 30.38, lon: -88.0 },
  { name: 'Mississippi Sound', states: ['MS'], lat: 30.3, lon: -88.88 },
  { name: 'Grand Isle and the Delta', states: ['LA'], lat: 29.13, lon: -89.8 },
  { name: 'Galveston', states: ['TX'], lat: 29.25, lon: -94.66 },
  { name: 'Coastal Bend', states: ['TX'], lat: 27.78, lon: -96.96 },
  { name: 'South Padre Island', states: ['TX'], lat: 26.08, lon: -97.07 },
  { name: 'San Diego', states: ['CA'], lat: 32.68, lon: -117.33 },
  { name: 'Los Angeles', states: ['CA'], lat: 33.63, lon: -118.25 },
  { name: 'Santa Barbara Channel', states: ['CA'], lat: 34.27, lon: -119.7 },
  { name: 'Monterey Bay', states: ['CA'], lat: 36.8, lon: -121.93 },
  { name: 'San Francisco', states: ['CA'], lat: 37.78, lon: -122.61 },
  { name: 'Central Oregon Coast', states: ['OR'], lat: 44.61, lon: -124.18 },
  { name: 'Columbia River Entrance', states: ['OR', 'WA'], lat: 46.22, lon: -124.17 },
  { name: 'Puget Sound', states: ['WA'], lat: 47.73, lon: -122.44 },
  { name: 'Sitka Sound', states: ['AK'], lat: 56.97, lon: -135.55 },
  { name: 'Prince William Sound', states: ['AK'], lat: 60.6, lon: -146.95 },
  { name: 'Cook Inlet', states: ['AK'], lat: 59.6, lon: -152.2 },
  { name: 'Oahu', states: ['HI'], lat: 21.24, lon: -157.92 },
  { name: 'Kona Coast', states: ['HI'], lat: 19.61, lon: -156.09 },
  { name: 'San Juan', states: ['PR'], lat: 18.53, lon: -66.12 },
];
