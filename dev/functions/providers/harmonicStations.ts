import type { Station } from '@neaps/tide-database';

type TideDatabase = { stationsById: Map<string, Station> };

/**
 * The 12 MB database is an ES module that locates its data file with `import.meta.url`, which
 * neither a CommonJS bundle nor Jest supports. Node's own `require` loads it on first use.
 */
function loadTideDatabase(): TideDatabase {
  return process.getBuiltinModule('node:module').createRequire(__filename)('@neaps/tide-database');
}

/** `databaseId` includes the source prefix, as in `noaa/8726520`. */
export function getHarmonicStation(databaseId: string): Station {
  const station = loadTideDatabase().stationsById.get(databaseId);
  if (!station) throw new Error(`Unknown station ${databaseId}`);
  return station;
}

export function getNoaaStation(stationId: string): Station {
  return getHarmonicStation(`noaa/${stationId}`);
}
