import { z } from 'zod';
import type { Advisory, MarineZone } from '@domain/conditions/payloads';

const timeSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const zoneSchema = z.object({
  properties: z.object({
    id: z.string(),
    name: z.string(),
    type: z.string(),
    gridIdentifier: z.string().nullish(),
  }),
});

const zoneListSchema = z.object({ features: z.array(zoneSchema) });

const pointSchema = z.object({
  properties: z.object({ type: z.string(), forecastZone: z.string().nullish() }),
});

const productSchema = z.object({ issuanceTime: timeSchema, productText: z.string() });

const alertSchema = z.object({
  id: z.string(),
  status: z.string(),
  messageType: z.string(),
  event: z.string(),
  headline: z.string().nullish(),
  description: z.string().nullish(),
  instruction: z.string().nullish(),
  onset: timeSchema.nullish(),
  ends: timeSchema.nullish(),
});

const alertListSchema = z.object({ features: z.array(z.object({ properties: alertSchema })) });

export type ZoneMetadata = z.infer<typeof zoneSchema>['properties'];

export function parseZoneMetadata(body: unknown): ZoneMetadata | undefined {
  return zoneListSchema.parse(body).features[0]?.properties;
}

export function parseFirstZone(body: unknown): MarineZone | null {
  const zone = parseZoneMetadata(body);
  return zone ? { zoneId: zone.id, name: zone.name } : null;
}

/** Returns null for a point on land. */
export function parsePointZone(body: unknown): MarineZone | null {
  const { type, forecastZone } = pointSchema.parse(body).properties;
  const zoneId = forecastZone?.split('/').at(-1);
  return type === 'marine' && zoneId ? { zoneId } : null;
}

export function parseProduct(body: unknown): { issuedAt: number; text: string } {
  const { issuanceTime, productText } = productSchema.parse(body);
  return { issuedAt: issuanceTime, text: productText };
}

/** Removes the line breaks inside paragraphs, which NWS wraps at a fixed width. */
function unwrapLines(text: string): string {
  return text.replace(/(?<!\n)\n(?!\n)/g, ' ');
}

/** Omits test messages and cancellations. `expires` is ignored: it can precede `onset`. */
export function parseAdvisories(body: unknown): Advisory[] {
  return alertListSchema
    .parse(body)
    .features.map((feature) => feature.properties)
    .filter((alert) => alert.status === 'Actual' && alert.messageType !== 'Cancel')
    .map((alert) => ({
      id: alert.id,
      event: alert.event,
      headline: alert.headline ?? undefined,
      description: unwrapLines(alert.description ?? ''),
      instruction: alert.instruction ? unwrapLines(alert.instruction) : undefined,
      onsetMs: alert.onset ?? undefined,
      endMs: alert.ends ?? undefined,
    }));
}
