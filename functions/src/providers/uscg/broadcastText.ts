import type { Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import type { NoticeKind } from '@domain/notices/notice';
import { parseCoordinateText } from '@domain/text/coordinateText';

const REFERENCE_EXPRESSION = String.raw`(?:SEC )?[A-Z][A-Z0-9-]* BNM \d+-\d\d`;
const TITLE_REFERENCE_PATTERN = new RegExp(`(${REFERENCE_EXPRESSION})(?: UPDATE-\\d+)?$`);
const LISTED_REFERENCE_PATTERN = new RegExp(
  `${REFERENCE_EXPRESSION}(?=(?: UPDATE-\\d+)? DTG)`,
  'g',
);
const MESSAGE_TYPE_PATTERN = /^(SAFETY|URGENT|SCHEDULED|UPDATE|CANCELLATION)(?: - MULTIPLE)? ?\//;
const EXPIRY_PATTERN = /CANCEL AT\s*\/\/\s*(\d\d)(\d\d)(\d\d)Z ([A-Z]{3}) (\d\d)/;

// Matches 38-55.35 N 075-06.01 W, and 40° 49’ 04” N, 73° 45’ 29” W.
const ANGLE_EXPRESSION = String.raw`\d{1,3}[-°.][-\d.°'’"” ]{2,16}`;
const POSITION_PATTERN = new RegExp(
  `${ANGLE_EXPRESSION}[NS][\\s,/]{0,3}${ANGLE_EXPRESSION}[EW]\\b`,
  'g',
);

// The first match applies.
const KIND_PATTERNS: [NoticeKind, RegExp][] = [
  ['space', /SPACE|ROCKET/i],
  ['aid', /\bP?ATON\b/i],
  ['hazard', /HAZ|SHOAL|OBSTRUCTION/i],
  ['bridge', /BRIDGE/i],
  ['construction', /DREDG|CONSTRUCTION/i],
  ['event', /EVENT|FIREWORKS/i],
  ['military', /MILITARY|NAVAL|GUNNERY|LIVE FIRE/i],
  ['zone', /SECURITY|ZONE/i],
];

type BroadcastTitle = { messageType?: string; area: string; kind: NoticeKind; reference?: string };

/** Parses `TYPE/AREA/SUBJECT/REFERENCE`. A title in any other form is returned as the `area`. */
export function parseBroadcastTitle(title: string): BroadcastTitle {
  const messageType = MESSAGE_TYPE_PATTERN.exec(title)?.[1];
  const reference = TITLE_REFERENCE_PATTERN.exec(title)?.[1];
  if (!messageType) return { area: title, kind: 'other', reference };

  const segments = title.split('/').slice(1, reference ? -1 : undefined);
  const subject = segments.at(-1) ?? '';
  const area = (segments.slice(0, -1).join('/') || subject || title).trim();
  const kind = KIND_PATTERNS.find(([, pattern]) => pattern.test(subject))?.[0] ?? 'other';
  return { messageType, area, kind, reference };
}

/** Returns the references in the body of a multiple cancellation. Each precedes a "DTG" time. */
export function listCancelledReferences(text: string): string[] {
  return [...new Set(text.match(LISTED_REFERENCE_PATTERN))];
}

/** Parses `CANCEL AT//240100Z NOV 26//`: day, hour and minute in UTC, month and year. */
export function parseExpiryMs(text: string): number | undefined {
  const match = EXPIRY_PATTERN.exec(text);
  if (!match) return undefined;
  const [, day, hour, minute, month, year] = match;
  const timeMs = Date.parse(`${day} ${month} 20${year} ${hour}:${minute} GMT`);
  return Number.isNaN(timeMs) ? undefined : timeMs;
}

/** Lists the positions that `text` states, except mistyped ones. */
export function listPositions(text: string): Position[] {
  return (text.match(POSITION_PATTERN) ?? []).flatMap((positionText) => {
    try {
      return parseCoordinateText(positionText) ?? [];
    } catch (error) {
      if (error instanceof InputError) return [];
      throw error;
    }
  });
}
