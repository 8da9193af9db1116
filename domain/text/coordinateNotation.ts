import { normalizePastedText } from './pastedText';

// Applied in order, to uppercase text.
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[º˚*]/g, '°'],

  // The surrounding sentence: `GPS: (27.5, -82.5).`
  [/^(?:GPS|POSITION|LOCATION|COORDINATES) ?: ?|[.,;]$/g, ''],
  [/^[(["](.*)[)\]"]$/, '$1'],

  // Words and letters: `27 DEGREES 30 MINUTES NORTH`, `27D30M00SN`, `27D 30' N.`
  [/DEG(?:REES?)?/g, '°'],
  [/MIN(?:UTE)?S?/g, "'"],
  [/SEC(?:OND)?S?/g, '"'],
  [/(\d)D ?(\d+)M ?([\d.]+)S(?= ?[NSEW])/g, `$1°$2'$3"`],
  [/(\d)D(?= ?\d)/g, '$1°'],
  [/(N)ORTH|(S)OUTH|(E)AST|(W)EST/g, '$1$2$3$4'],
  [/\b([NSEW])(?::|\.(?!\d)) ?/g, '$1 '],

  // Decimal minutes: `27°30'.125` and `27.30.125`. Seconds never have three digits.
  [/'(\.\d+)/g, "$1'"],
  [/(?<![\d.])(\d{1,3})\.(\d{1,2}\.\d{3,})/g, '$1 $2'],

  // A dash is a separator after a hemisphere, and a sign after a separator.
  [/([NSEW]) - /g, '$1; '],
  [/(^|[,;] ?)- /g, '$1-'],

  [/ ?([°'"]) ?/g, '$1 '],
];

const LAT = String.raw`(?<lat>-?[\d.]+)`;
const LON = String.raw`(?<lon>-?[\d.]+)`;
const LINK_PAIR = String.raw`${LAT}(?:,|%2C)(?:\+|%20| )?${LON}`;

// In order of preference: a link can hold both a pin and the center of the view.
const GENERATED_POSITION_PATTERNS = [
  `^https?:.*!3d${LAT}!4d${LON}`,
  `^(?:https?|geo):.*[?&](?:q|query|coordinate)=${LINK_PAIR}(?:$|[&(])`,
  `^https?:.*[?&]ll=${LINK_PAIR}(?:$|&)`,
  `^https?:.*/maps/(?:place/|search/|@)${LINK_PAIR}(?:$|[,/?])`,
  String.raw`^geo:${LINK_PAIR}(?:$|[,;]|\?z=)`,
  String.raw`^POINT ?Z? ?\(${LON} ${LAT}[ )]`,
].map((source) => new RegExp(source, 'i'));

/** Rewrites typed coordinates in uppercase, with only the marks `° ' "` and `N S E W`. */
export function normalizeCoordinateText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizePastedText(text).toUpperCase(),
  ).trim();
}

/**
 * Returns the position in a map link or a WKT point as text such as "13.4; +144.7". A program
 * never omits a minus sign, so a positive longitude gets an explicit plus sign.
 */
export function extractGeneratedPosition(text: string): string | undefined {
  for (const pattern of GENERATED_POSITION_PATTERNS) {
    const { lat, lon } = pattern.exec(text)?.groups ?? {};
    if (lat && lon) return `${lat}; ${lon.startsWith('-') ? lon : `+${lon}`}`;
  }
  return undefined;
}
