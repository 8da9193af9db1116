import { readFileSync } from 'node:fs';
import path from 'node:path';
import { METERS_PER_NM } from '@domain/geo';
import type { Wreck } from '@domain/wrecks';
import type { ArcGisClient } from './arcGisClient';
import { downloadAwoisWrecks, parseAwoisCsv } from './awois';
import { downloadEncWrecks, parseEncWorkbook } from './enc';
import { downloadFwcWrecks, parseFwcDeployments } from './fwc';
import { findNearbyWrecks, hasSameName, SAME_WRECK_RADIUS_NM } from './matchWrecks';

// Published positions are less exact than surveyed ones.
const NOTABLE_RADIUS_NM = 150 / METERS_PER_NM;
// AWOIS also lists superseded positions of a ship, miles from the wreck.
const NOTABLE_NAME_RADIUS_NM = 5;

type SourceWrecks = { awois: Wreck[]; enc: Wreck[]; fwc: Wreck[] };

/** Removes records that have no position or repeat an id. */
function selectUsableWrecks(wrecks: Wreck[]): Wreck[] {
  const locatedWrecks = wrecks.filter(({ lat, lon }) => lat !== 0 && lon !== 0);
  return [...new Map(locatedWrecks.map((wreck) => [wreck.id, wreck])).values()];
}

/** Takes the position and depth from `charted`, and the identity and history from `described`. */
function combineWrecks(charted: Wreck, described: Wreck): Wreck {
  return {
    id: described.id,
    name: described.name ?? charted.name,
    lat: charted.lat,
    lon: charted.lon,
    type: described.type ?? charted.type,
    yearSunk: described.yearSunk ?? charted.yearSunk,
    leastDepthFt: charted.leastDepthFt ?? described.leastDepthFt,
    seabedDepthFt: charted.seabedDepthFt ?? described.seabedDepthFt,
    positionQuality: charted.positionQuality ?? described.positionQuality,
    source: `${described.source}; ${charted.source}`,
  };
}

/** Combines each of `addedWrecks` with its nearest unpaired record in `wrecks`, or appends it. */
function mergeSource(wrecks: Wreck[], addedWrecks: Wreck[]): Wreck[] {
  const unpairedWrecks = new Set(wrecks);
  const mergedWrecks: Wreck[] = [];
  for (const added of addedWrecks) {
    const match = findNearbyWrecks(wrecks, added, SAME_WRECK_RADIUS_NM).find(
      (wreck) =>
        unpairedWrecks.has(wreck) && (!wreck.name || !added.name || hasSameName(wreck, added)),
    );
    if (match) unpairedWrecks.delete(match);
    mergedWrecks.push(match ? combineWrecks(match, added) : added);
  }
  return [...unpairedWrecks, ...mergedWrecks];
}

function findNotableDuplicates(wrecks: Wreck[], notable: Wreck): Wreck[] {
  const sameNameWrecks = findNearbyWrecks(wrecks, notable, NOTABLE_NAME_RADIUS_NM).filter((wreck) =>
    hasSameName(wreck, notable),
  );
  const nearbyWrecks = findNearbyWrecks(wrecks, notable, NOTABLE_RADIUS_NM);
  if (nearbyWrecks.some((wreck) => hasSameName(wreck, notable))) return sameNameWrecks;
  // The nearest record is the same wreck, with no name or with the name of its reef site.
  return [...sameNameWrecks, ...nearbyWrecks.slice(0, 1)];
}

/** Merges the sources and omits the wrecks that `notableWrecks` already contains. */
export function buildCatalog({ awois, enc, fwc }: SourceWrecks, notableWrecks: Wreck[]): Wreck[] {
  const wrecks = [enc, awois, fwc].map(selectUsableWrecks).reduce(mergeSource);
  const duplicates = new Set(
    notableWrecks.flatMap((notable) => findNotableDuplicates(wrecks, notable)),
  );
  return wrecks.filter((wreck) => !duplicates.has(wreck));
}

export function readSources(inputDirectory: string): SourceWrecks {
  const readInput = (fileName: string) => readFileSync(path.join(inputDirectory, fileName));
  return {
    awois: parseAwoisCsv(readInput('awois-wrecks.csv')),
    enc: parseEncWorkbook(readInput('enc-wrecks.xls')),
    fwc: parseFwcDeployments(JSON.parse(readInput('fwc-artificial-reefs.json').toString())),
  };
}

export async function downloadSources(client: ArcGisClient): Promise<SourceWrecks> {
  const [awois, enc, fwc] = await Promise.all([
    downloadAwoisWrecks(client),
    downloadEncWrecks(client),
    downloadFwcWrecks(client),
  ]);
  return { awois, enc, fwc };
}
