import { TILE_VARIABLES, type Tile } from '@domain/conditions/payloads';

const GHRSST_LAND_FLAG = 2;

/** The variable of a satellite file that supplies `layer`. */
export type ImageField = {
  layer: 'sst' | 'chlorophyll' | 'clarity';
  name: string;
  /** Name of a GHRSST mask variable. MUR has temperatures in some of the cells that it flags as land. */
  landMaskName?: string;
  convertValue?: (sourceValue: number) => number;
};

/** Returns `field` in tile units, with NaN on land. `readVariable` gives NaN for a fill value. */
export function convertImageValues(
  { layer, name, landMaskName, convertValue }: ImageField,
  readVariable: (name: string) => Float32Array,
): Tile['values'] {
  const landMask = landMaskName ? readVariable(landMaskName) : undefined;
  const values = readVariable(name).map((value, index) => {
    if (landMask && landMask[index]! & GHRSST_LAND_FLAG) return NaN;
    return convertValue ? convertValue(value) : value;
  });
  return { [TILE_VARIABLES[layer][0]]: values };
}
