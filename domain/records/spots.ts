import { z } from 'zod';
import { idField, latField, lonField, nameField, noteField, timeField } from './fields';

export const spotFields = z.object({
  name: nameField,
  lat: latField,
  lon: lonField,
  note: noteField.optional(),
  /** Overrides the nearest tide station. */
  tideStationId: idField.optional(),
  createdAt: timeField,
});
