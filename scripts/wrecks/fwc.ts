import { z } from 'zod';
import type { PositionQuality, Wreck } from '@domain/wrecks';
import type { ArcGisClient } from './arcGisClient';
import { createPosition, numberCell, parseDepthFt, parseName, parseYear, textCell } from './fields';

const LAYER_URL =
  'https://gis.myfwc.com/mapping/rest/services/Open_Data/Artificial_Reef_Locations_in_Florida/MapServer/12';
const VESSEL_CATEGORY = 'Vessel';

const POSITION_QUALITIES: Record<number, PositionQuality> = {
  1: 'approximate',
  2: 'medium',
  3: 'high',
};

const deploymentSchema = z.object({
  DeployID: textCell,
  Name: textCell,
  MatCat: textCell,
  MatDescrip: textCell,
  Lat_DD: numberCell,
  Long_DD: numberCell,
  /** Feet to the seabed. */
  Depth: numberCell,
  /** `YYYYMMDD`, or 0 if unknown. */
  DDate: textCell,
  LocAccuracy: numberCell,
});

function createWreck(deployment: z.infer<typeof deploymentSchema>): Wreck {
  return {
    id: `fwc-${deployment.DeployID}`,
    name: parseName(deployment.Name),
    ...createPosition(deployment.Lat_DD, deployment.Long_DD),
    type: deployment.MatDescrip || undefined,
    yearSunk: parseYear(Number(deployment.DDate.slice(0, 4))),
    seabedDepthFt: parseDepthFt(deployment.Depth),
    positionQuality: POSITION_QUALITIES[deployment.LocAccuracy],
    source: 'Florida Fish and Wildlife Conservation Commission',
  };
}

/** `rows` is the array of all reef deployments, of which only vessels are wrecks. */
export function parseFwcDeployments(rows: unknown): Wreck[] {
  const deployments = deploymentSchema.array().parse(rows);
  return deployments.filter(({ MatCat }) => MatCat === VESSEL_CATEGORY).map(createWreck);
}

export async function downloadFwcWrecks(client: ArcGisClient): Promise<Wreck[]> {
  return parseFwcDeployments(await client.queryPoints(LAYER_URL, `MatCat='${VESSEL_CATEGORY}'`));
}
