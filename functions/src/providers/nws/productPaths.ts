// Offices whose coastal forecasts are not filed under their own identifier alone.
const COASTAL_LOCATIONS_BY_OFFICE: Record<string, string[]> = {
  AFG: ['WCZ', 'NSB'],
  AJK: ['AJK', 'YAK', 'AEG'],
  STU: ['PPG'],
  PQE: ['PQ1'],
  PQW: ['PQ2'],
};

const OFFSHORE_LOCATIONS_BY_PREFIX: Record<string, string[]> = {
  ANZ: ['NT1', 'NT2'],
  AMZ: ['NT3', 'NT5'],
  GMZ: ['NT4'],
  PZZ: ['PZ5', 'PZ6'],
  PMZ: ['PZ7', 'PZ8'],
  PHZ: ['HFO'],
  PKZ: ['AER', 'ALU', 'AFG', 'AJK'],
};

const GREAT_LAKES_PREFIXES = ['LCZ', 'LEZ', 'LHZ', 'LMZ', 'LOZ', 'LSZ', 'SLZ'];

function formatPaths(productType: string, locations: string[]): string[] {
  return locations.map((location) => `/products/types/${productType}/locations/${location}/latest`);
}

/** Lists the paths of the products that can contain the forecast. Offshore, `office` is absent. */
export function listProductPaths(zoneId: string, office?: string | null): string[] {
  const prefix = zoneId.slice(0, 3);
  if (!office) {
    return formatPaths('OFF', OFFSHORE_LOCATIONS_BY_PREFIX[prefix] ?? []);
  }
  if (GREAT_LAKES_PREFIXES.includes(prefix)) return formatPaths('NSH', [office]);
  return formatPaths('CWF', COASTAL_LOCATIONS_BY_OFFICE[office] ?? [office]);
}
