import { z } from 'zod';
import type { Advisory } from '@domain/conditions/payloads';

const timeSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const zoneSchema = z.object({
  properties: z.object({
    id: z.string(),
    gridIdentifier: z.string().nullish(),
  }),
});

const zoneListSchema = z.object({ features: z.array(zoneSchema) });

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
  expires: timeSchema.nullish(),
});

const alertListSchema = z.object({ features: z.array(z.object({ properties: alertSchema })) });

/** `gridIdentifier` names the office that forecasts the zone. */
export function parseZoneList(body: unknown): z.infer<typeof zoneSchema>['properties'][] {
  return zoneListSchema.parse(body).features.map(({ properties }) => properties);
}

export function parseProduct(body: unknown): { issuedAt: number; text: string } {
  const { issuanceTime, productText } = productSchema.parse(body);
  return { issuedAt: issuanceTime, text: productText };
}

/** Removes the line breaks inside paragraphs, which NWS wraps at a fixed width. */
function unwrapLines(text: string): string {
  return text.replace(/(?<!\n)\n(?!\n)/g, ' ');
}

/** `expires` belongs to the message and can precede `onset`. Only a statement ends with it. */
function getEndMs({ event, ends, expires }: z.infer<typeof alertSchema>): number | undefined {
  return ends ?? (event.endsWith('Statement') ? expires : null) ?? undefined;
}

/** Omits test messages and cancellations. */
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
      endMs: getEndMs(alert),
    }));
}
