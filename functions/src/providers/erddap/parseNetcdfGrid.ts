import { NetCDFReader } from 'netcdfjs';

import { convertImageValues, type ImageField } from '../tiles/imageField';
import type { SourceGrid } from '../tiles/tileBuilder';

/** Parses a griddap `.nc` response of one time into tile units, with NaN for fill values and land. */
export function parseNetcdfGrid(bytes: Uint8Array, field: ImageField): SourceGrid {
  const reader = new NetCDFReader(bytes);
  const lats = readVariable(reader, 'latitude');
  const lons = readVariable(reader, 'longitude');
  const values = convertImageValues(field, (name) => new Float32Array(readVariable(reader, name)));

  const expectedCount = lats.length * lons.length;
  const valueCount = Object.values(values)[0]?.length;
  if (valueCount !== expectedCount) {
    throw new Error(`${field.name} has ${valueCount} values, expected ${expectedCount}`);
  }
  return { lats, lons, values };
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
