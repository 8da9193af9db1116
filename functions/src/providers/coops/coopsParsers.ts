import { z } from 'zod';
import type { CurrentEvent, TideCurve, TideExtreme, WaterLevel } from '@domain/conditions/payloads';
import { MINUTE_MS } from '@domain/durations';

export const CURVE_STEP_MINUTES = 6;

const WEAK_AND_VARIABLE_TYPE = 'W';

// Timestamps have no zone marker; every request specifies time_zone=gmt.
const timeSchema = z
  .string()
  .transform((text) => Date.parse(`${text.replace(' ', 'T')}Z`))
  .pipe(z.number());

// Rejects the empty string, which Number() converts to 0.
const heightSchema = z.string().trim().min(1).transform(Number).pipe(z.number());

const errorSchema = z.object({ error: z.object({ message: z.string().trim() }) });

const extremesSchema = z.object({
  predictions: z
    .array(z.object({ t: timeSchema, v: heightSchema, type: z.enum(['H', 'L']) }))
    .min(1),
});

const curvePointSchema = z.object({ t: timeSchema, v: heightSchema });
const curveSchema = z.object({ predictions: z.tuple([curvePointSchema], curvePointSchema) });

const waterLevelSchema = z.object({
  data: z.array(z.object({ t: timeSchema, v: z.union([z.literal(''), heightSchema]) })),
});

const currentRowSchema = z.object({
  Type: z.enum(['flood', 'ebb', 'slack']),
  Time: timeSchema,
  Velocity_Major: z.number(),
  meanFloodDir: z.number().nullish(),
  meanEbbDir: z.number().nullish(),
});

const currentsSchema = z.object({
  current_predictions: z.object({
    cp: z.union([z.array(currentRowSchema).min(1), z.string().regex(/weak and variable/i)]),
  }),
});

const currentStationsSchema = z.object({
  stations: z.array(z.object({ id: z.string(), currbin: z.number(), type: z.string() })).min(1),
});

/** CO-OPS reports most errors in the body of an HTTP 200 response. */
function parseBody<Output>(schema: z.ZodType<Output>, body: unknown): Output {
  const errorBody = errorSchema.safeParse(body);
  if (errorBody.success) throw new Error(`CO-OPS error: ${errorBody.data.error.message}`);
  return schema.parse(body);
}

/** Parses a `hilo` response in English units and GMT. Throws on an error body. */
export function parseTideExtremes(body: unknown): TideExtreme[] {
  return parseBody(extremesSchema, body).predictions.map((row) => ({
    kind: row.type === 'H' ? 'high' : 'low',
    timeMs: row.t,
    heightFt: row.v,
  }));
}

/** Throws if a row is missing, because that would shift every later height in time. */
export function parseTideCurve(body: unknown): TideCurve {
  const rows = parseBody(curveSchema, body).predictions;
  const startMs = rows[0].t;
  const stepMs = CURVE_STEP_MINUTES * MINUTE_MS;
  const gapIndex = rows.findIndex((row, index) => row.t !== startMs + index * stepMs);
  if (gapIndex !== -1) throw new Error(`Tide curve has a gap before row ${gapIndex}`);
  return { startMs, stepMs, heightsFt: rows.map((row) => row.v) };
}

/** Returns the newest reading that has a value. */
export function parseWaterLevel(body: unknown): WaterLevel {
  const readings = parseBody(waterLevelSchema, body).data.flatMap((row) =>
    row.v === '' ? [] : { timeMs: row.t, heightFt: row.v },
  );
  const newestReading = readings.at(-1);
  if (!newestReading) throw new Error('Water level response has no row with a value');
  return newestReading;
}

/** Returns no events for a station whose current is weak and variable. */
export function parseCurrentEvents(body: unknown): CurrentEvent[] {
  const rows = parseBody(currentsSchema, body).current_predictions.cp;
  if (typeof rows === 'string') return [];
  return rows.map(({ Type: kind, Time: timeMs, ...row }) => {
    if (kind === 'slack') return { kind, timeMs, speedKt: 0 };
    const towardDeg = (kind === 'flood' ? row.meanFloodDir : row.meanEbbDir) ?? undefined;
    return { kind, timeMs, speedKt: Math.abs(row.Velocity_Major), towardDeg };
  });
}

/** Maps each station id to its shallowest bin that has predictions, which is listed first. */
export function parseCurrentBins(body: unknown): Map<string, number> {
  const bins = new Map<string, number>();
  for (const { id, currbin, type } of parseBody(currentStationsSchema, body).stations) {
    if (type !== WEAK_AND_VARIABLE_TYPE && !bins.has(id)) bins.set(id, currbin);
  }
  return bins;
}
