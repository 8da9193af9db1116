import { NetCDFReader } from 'netcdfjs';

import { SECOND_MS } from '@domain/durations';

import type { SourceGrid } from '../tiles/tileBuilder';
import type { Dataset } from './dataset';

const LAND_FLAG = 2;

/** Parses a griddap `.nc` response into tile units, with NaN for fill values and land. */
export function parseNetcdfGrid(
  bytes: Uint8Array,
  { fields, landMaskName }: Pick<Dataset, 'fields' | 'landMaskName'>,
): SourceGrid {
  const reader = new NetCDFReader(bytes);
  const timesMs = readVariable(reader, 'time').map((seconds) => Math.round(seconds) * SECOND_MS);
  const lats = readVariable(reader, 'latitude');
  const lons = readVariable(reader, 'longitude');
  const landMask = landMaskName ? readVariable(reader, landMaskName) : [];
  const expectedCount = timesMs.length * lats.length * lons.length;

  const values: SourceGrid['values'] = {};
  for (const { variable, name, convertValue } of fields) {
    const sourceValues = readVariable(reader, name);
    if (sourceValues.length !== expectedCount) {
      throw new Error(`${name} has ${sourceValues.length} values, expected ${expectedCount}`);
    }
    values[variable] = Float32Array.from(sourceValues, (value, index) => {
      if ((landMask[index] ?? 0) & LAND_FLAG) return NaN;
      return convertValue ? convertValue(value) : value;
    });
  }
  return { timesMs, lats, lons, values };
}

function readVariable(reader: NetCDFReader, name: string): number[] {
  const variable = reader.variables.find((candidate) => candidate.name === name);
  if (!variable) throw new Error(`NetCDF response has no variable ${name}`);
  if (variable.offset + variable.size > reader.buffer.byteLength) {
    throw new Error(`NetCDF response is truncated in variable ${name}`);
  }
  const attributes: { name: string; value: unknown }[] = variable.attributes;
  const fillValue = Number(attributes.find((attribute) => attribute.name === '_FillValue')?.value);
  // `Number` also unwraps byte values, which netcdfjs returns as one-element arrays.
  return reader
    .getDataVariable(variable)
    .map(Number)
    .map((value) => (value === fillValue ? NaN : value));
}
