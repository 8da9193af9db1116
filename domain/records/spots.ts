import { z } from 'zod';
import { idField, latField, lonField, nameField, noteField, timeField } from './fields';

/** What is at a spot. A spot with no symbol is a plain mark. */
export const SPOT_SYMBOLS = [
  'fish',
  'wreck',
  'reef',
  'rock',
  'hump',
  'hole',
  'grass',
  'bridge',
  'pier',
  'ramp',
  'buoy',
  'anchor',
  'dive',
  'danger',
] as const;

export const SPOT_COLORS = [
  'red',
  'orange',
  'yellow',
  'green',
  'aqua',
  'blue',
  'purple',
  'white',
  'black',
] as const;

export type SpotSymbol = (typeof SPOT_SYMBOLS)[number];
export type SpotColor = (typeof SPOT_COLORS)[number];

/** Slightly more than the depth of the deepest trench. */
export const MAX_SPOT_DEPTH_FT = 36_500;

export const spotFields = z.object({
  name: nameField,
  lat: latField,
  lon: lonField,
  note: noteField.optional(),
  symbol: z.enum(SPOT_SYMBOLS).optional(),
  color: z.enum(SPOT_COLORS).optional(),
  /** The depth that the user typed or a plotter recorded, as opposed to the charted depth. */
  depthFt: z.number().min(0).max(MAX_SPOT_DEPTH_FT).optional(),
  /** A plotter's folder or category. Spots with equal text are in one group. */
  group: nameField.optional(),
  isFavorite: z.boolean().optional(),
  /** Overrides the nearest tide station. */
  tideStationId: idField.optional(),
  createdAt: timeField,
});
