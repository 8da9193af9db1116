import { XMLParser } from 'fast-xml-parser';
import { convert } from 'html-to-text';
import { z } from 'zod';
import { DAY_MS } from '@domain/durations';
import type { DistrictId } from '@domain/notices/districts';
import type { FeedContent } from '@domain/notices/notice';
import {
  listCancelledReferences,
  listPositions,
  parseBroadcastTitle,
  parseExpiryMs,
} from './broadcastText';
import { calculateLocation, parseValidItems } from './noticeParsing';

/** Applies to the many broadcasts that state no expiry. */
const MAX_AGE_MS = 30 * DAY_MS;

const feedSchema = z.object({
  rss: z.object({ channel: z.object({ item: z.array(z.unknown()).default([]) }) }),
});

const itemSchema = z.object({
  guid: z.string().min(1),
  title: z.string().min(1),
  pubDate: z.string().transform(Date.parse).pipe(z.number()),
  link: z.string().optional(),
  description: z.string().default(''),
});

function parseItems(xml: string) {
  const parser = new XMLParser({
    parseTagValue: false,
    htmlEntities: true,
    isArray: (tagName) => tagName === 'item',
  });
  // The second argument enables validation, without which a truncated feed would parse.
  const feed = feedSchema.parse(parser.parse(xml, true));
  return parseValidItems(itemSchema, feed.rss.channel.item);
}

/** Also removes the "BT" lines that delimit a radio message. */
function convertToText(html: string): string {
  return convert(html, { wordwrap: false })
    .replaceAll('\u00a0', ' ')
    .replace(/^BT *$/gm, '')
    .trim();
}

/** A stated expiry that precedes publication is a typing error and would hide a new notice. */
function calculateExpiresAt(text: string, publishedAt: number): number {
  const statedMs = parseExpiryMs(text);
  return statedMs !== undefined && statedMs > publishedAt ? statedMs : publishedAt + MAX_AGE_MS;
}

/** Parses a GovDelivery RSS feed of Broadcast Notices to Mariners. Throws on any other body. */
export function parseBroadcastFeed(xml: string, districtId: DistrictId): FeedContent {
  const content: FeedContent = { notices: [], cancellations: [] };

  for (const { guid, title, pubDate, link, description } of parseItems(xml)) {
    const { messageType, area, kind, reference } = parseBroadcastTitle(title);
    const text = convertToText(description);
    const addCancellation = (cancelledReference: string) =>
      content.cancellations.push({ reference: cancelledReference, issuedAt: pubDate });

    if (messageType === 'CANCELLATION') {
      (reference ? [reference] : listCancelledReferences(text)).forEach(addCancellation);
      continue;
    }
    if (messageType === 'UPDATE' && reference) addCancellation(reference);
    content.notices.push({
      id: `broadcast-${guid}`,
      districtId,
      source: 'broadcast',
      kind,
      title: area,
      text,
      isUrgent: messageType === 'URGENT',
      reference,
      publishedAt: pubDate,
      expiresAt: calculateExpiresAt(text, pubDate),
      url: link,
      ...calculateLocation(listPositions(text)),
    });
  }
  return content;
}
