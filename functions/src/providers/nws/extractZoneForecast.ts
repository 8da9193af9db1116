import type { MarineForecast } from '@domain/conditions/payloads';

type ZoneForecast = Pick<MarineForecast, 'headlines' | 'periods'> & {
  /** Paragraphs that belong to no period, such as a closing note or a river bar forecast. */
  remarks: string[];
};

// A Universal Geographic Code (UGC) line lists zones, then the expiry time. It can wrap.
// Without a limit on the list, text with no expiry time takes quadratic time.
const UGC_PATTERN = /^([A-Z]{2}Z\d{3}(?:[->]\s*(?:[A-Z]{2}Z)?\d{3}){0,200})-\s*\d{6}-/m;
const UGC_ITEM_PATTERN = /([A-Z]{2}Z)?(\d{3})(?:>\s*(?:[A-Z]{2}Z)?(\d{3}))?/g;

// A block ends at a blank line, or where a period or a headline starts.
const BLOCK_SEPARATOR_PATTERN = /\n\s*\n|\n(?=\.[A-Za-z]|\.{3}[A-Z])/;
const HEADLINE_PATTERN = /^\.{3}(.*[^.])/;
const PERIOD_PATTERN = /^\.([A-Za-z].*?)\.{3}(.*)$/;

/** In `AMZ650-670-PMZ151>154`, a prefix carries forward and `>` marks an inclusive range. */
function includesZone(zoneList: string, zoneId: string): boolean {
  const zoneNumber = Number(zoneId.slice(3));
  let prefix = '';
  for (const [, itemPrefix, first, last = first] of zoneList.matchAll(UGC_ITEM_PATTERN)) {
    prefix = itemPrefix ?? prefix;
    const isInRange = zoneNumber >= Number(first) && zoneNumber <= Number(last);
    if (zoneId.startsWith(prefix) && isInRange) return true;
  }
  return false;
}

function parseSegment(segment: string): ZoneForecast {
  const forecast: ZoneForecast = { headlines: [], periods: [], remarks: [] };
  const blocks = segment
    .split(BLOCK_SEPARATOR_PATTERN)
    .map((block) => block.replace(/\s+/g, ' ').trim())
    .filter((block) => block !== '');
  // The first block holds the zone codes, the zone names and the issue time.
  for (const block of blocks.slice(1)) {
    const [, headline] = HEADLINE_PATTERN.exec(block) ?? [];
    const [, name, text = ''] = PERIOD_PATTERN.exec(block) ?? [];
    const lastPeriod = forecast.periods.at(-1);
    if (headline) forecast.headlines.push(headline.trim());
    else if (name) forecast.periods.push({ name: name.trim(), text: text.trim() });
    else if (lastPeriod?.text === '') lastPeriod.text = block;
    else forecast.remarks.push(block);
  }
  return forecast;
}

/** Returns the forecast of `zoneId` in a CWF, OFF or NSH product, or null if it has none. */
export function extractZoneForecast(productText: string, zoneId: string): ZoneForecast | null {
  for (const segment of productText.split('$$')) {
    const ugc = UGC_PATTERN.exec(segment);
    if (ugc?.[1] && includesZone(ugc[1], zoneId)) return parseSegment(segment.slice(ugc.index));
  }
  return null;
}
