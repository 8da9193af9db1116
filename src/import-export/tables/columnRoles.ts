import { findUnitSymbols } from '@domain/text/measurementText';
import { findPositionColumns, inferPositionColumns } from './positionColumns';
import { findColumns, hasTitle, matchesMajority, type Column } from './table';

export type TableKind = 'spots' | 'catches';

type RoleDescriptor = {
  label: string;
  /** Absent if the role applies to both kinds of table. */
  kind?: TableKind;
  /** Test normalized titles, in order of preference. Absent if other columns determine the role. */
  titlePatterns?: RegExp[];
  /** If present, a column gets the role by its title only if its first values all match. */
  samplePattern?: RegExp;
};

const SPOT_WORDS = '(waypoint|wpt|wp|spot|mark|marker|site|reef|wreck|place|deployment)s?';
// A title with one of these words is not a size of the fish.
const GEAR_WORDS = '(line|leader|lure|jig|sinker|bait|hook|rod|boat|trip|fight)';
const EXACT_NAME_PATTERN = /^((waypoint|wpt|spot) ?)?name$/;

export const INTEGER_PATTERN = /^\d+([.,]0{1,2})?$/;
export const NOTE_TITLE_PATTERN =
  /\b(notes?|comments?|cmt|desc|description|remarks?|details|memo)$/;

/** What a column can hold. A column gets the first role that its title matches. */
const ROLE_DESCRIPTORS = {
  name: {
    label: 'Name',
    kind: 'spots',
    titlePatterns: [
      EXACT_NAME_PATTERN,
      new RegExp(`^(${SPOT_WORDS}|title|label)( ?name)?$`),
      /^(?!.*\b(county|state|region|city|owner|user|file|group|folder|category|icon|symbol)).*name\b/,
      new RegExp(` ${SPOT_WORDS}$`),
      /^(location|vessel|vesslterms|desc|description)$/,
      new RegExp(`^(${SPOT_WORDS} )?(id|ident|number|no)$`),
    ],
  },
  depth: {
    label: 'Depth',
    kind: 'spots',
    titlePatterns: [/^depth$|^(water|bottom) depth\b/, /^depth\b/, /\bdepth\b/],
  },
  symbol: { label: 'Symbol', kind: 'spots', titlePatterns: [/^(sym|symbol|icon)( name)?$/] },
  color: { label: 'Color', kind: 'spots', titlePatterns: [/^((icon|symbol) )?colou?r$/] },
  group: { label: 'Group', kind: 'spots', titlePatterns: [/^(group|folder|category)( name)?$/] },
  favorite: { label: 'Favorite', kind: 'spots', titlePatterns: [/^favou?rite$/] },

  species: {
    label: 'Species',
    kind: 'catches',
    titlePatterns: [
      /^(fish )?species( name| caught)?$/,
      /^(common name|(fish|catch) (type|name)|(type|kind) of fish)$/,
      /^(fish|catch|fish caught)$/,
      /^(?!target).*\bspecies\b/,
    ],
  },
  date: {
    label: 'Date',
    kind: 'catches',
    titlePatterns: [
      /^((catch|caught) )?(date|date ?(and )?time)( caught| of catch)?$/,
      /^caught( at| on)( gmt| utc| local( time)?)?$/,
      // A form or a database adds the time of entry, often as its first column.
      /^(?!.*\b(entered|entry|added|created|modified|updated|submitted)\b).*\bdate(time)?\b/,
      /\b(date|datetime|timestamp)\b/,
      /^(caught|when|day)$/,
      /^time$/,
    ],
  },
  month: { label: 'Month', kind: 'catches', titlePatterns: [/^month$/] },
  year: { label: 'Year', kind: 'catches', titlePatterns: [/^year$/] },
  time: {
    label: 'Time',
    kind: 'catches',
    titlePatterns: [
      /^((catch|local|utc) )?time( caught| landed| of catch| of day| local| utc| gmt| [ecp][sd]?t| 24 ?hr?)?$/,
      /^(hour|time hooked|(hookup|start) time)$/,
    ],
  },
  dayPeriod: { label: 'am or pm', kind: 'catches', titlePatterns: [/^am (or )?pm$/] },
  timeZone: {
    label: 'Time zone',
    kind: 'catches',
    titlePatterns: [/\b(time ?zone|tz|utc offset)\b/],
  },
  weight: {
    label: 'Weight',
    kind: 'catches',
    titlePatterns: [
      /^(fish )?(weight|wt|wgt) (lbs?|pounds)$/,
      /^(fish )?(weight|wt|wgt|mass)\b/,
      new RegExp(String.raw`^(?!.*\b${GEAR_WORDS}\b).*\b(weight|wt)\b`),
      /^(size )?(lbs?|pounds|kgs?|kilos|kilograms|grams)( oz)?$/,
    ],
  },
  ounces: {
    label: 'Extra ounces',
    kind: 'catches',
    titlePatterns: [/^(weight |wt )?(ozs?|ounces)$/],
  },
  length: {
    label: 'Length',
    kind: 'catches',
    titlePatterns: [
      /^(fish )?(length|len|lgth)\b/,
      new RegExp(String.raw`^(?!.*\b${GEAR_WORDS}\b).*\blength\b`),
      /^(size|(size )?(in|inches|cm)|tl|fl)$/,
    ],
  },
  inches: { label: 'Extra inches', kind: 'catches' },
  quantity: {
    label: 'Number of fish',
    kind: 'catches',
    titlePatterns: [
      /^(quantity|qty|(fish )?count|how many|((number|no|num) (of )?|of )(fish|caught|fish caught))$/,
    ],
  },
  keptCount: {
    label: 'Number kept',
    kind: 'catches',
    titlePatterns: [/^((number|no|num|qty|fish) )?(kept|harvested|keepers)( number)?$/],
    samplePattern: INTEGER_PATTERN,
  },
  releasedCount: {
    label: 'Number released',
    kind: 'catches',
    titlePatterns: [/^((number|no|num|qty|fish) )?(released|shorts|throwbacks)( number)?$/],
    samplePattern: INTEGER_PATTERN,
  },
  spot: {
    label: 'Spot name',
    kind: 'catches',
    titlePatterns: [
      new RegExp(`^(fishing )?(${SPOT_WORDS}|location|where)( name)?$`),
      /^(area|body of water)$/,
    ],
  },
  bait: {
    label: 'Bait',
    kind: 'catches',
    titlePatterns: [/^(bait|lure)s?$/, /\b(baits?|lures?|fly)\b/],
  },
  technique: { label: 'Technique', kind: 'catches', titlePatterns: [/\b(technique|method)s?\b/] },
  disposition: {
    label: 'Kept or released',
    kind: 'catches',
    titlePatterns: [/\b(kept|keep|released?|harvested|disposition)\b|^c r$/],
  },
  personalBest: {
    label: 'Personal best',
    kind: 'catches',
    titlePatterns: [/^(personal best|pb|trophy)$/],
  },

  // Named after the fields of `Readings`. A measurement is detected only if its title has a unit.
  tideStage: {
    label: 'Tide',
    kind: 'catches',
    titlePatterns: [/^tide( stage)?$/],
    samplePattern: /^(rising|falling|high|low)$/i,
  },
  sstF: {
    label: 'Water temperature',
    kind: 'catches',
    titlePatterns: [/^water temp(erature)? [fc]$/],
  },
  waveHeightFt: {
    label: 'Waves',
    kind: 'catches',
    titlePatterns: [/^(waves|wave height) (ft|m)$/],
  },
  windKt: {
    label: 'Wind speed',
    kind: 'catches',
    titlePatterns: [/^wind( speed)? (kts?|km h|mph)$/],
  },
  windFromDeg: { label: 'Wind direction', kind: 'catches', titlePatterns: [/^wind from$/] },
  pressureHpa: {
    label: 'Pressure',
    kind: 'catches',
    titlePatterns: [/^pressure (in ?hg|h ?pa|mb)$/],
  },
  depthFt: { label: 'Depth', kind: 'catches', titlePatterns: [/^(water )?depth (ft|m)$/] },

  note: { label: 'Notes', titlePatterns: [NOTE_TITLE_PATTERN] },
  lat: { label: 'Latitude' },
  lon: { label: 'Longitude' },
  position: { label: 'Latitude and longitude' },
  latMinutes: { label: 'Latitude minutes' },
  latSubminutes: { label: 'Latitude, third part' },
  latHemisphere: { label: 'N or S' },
  lonMinutes: { label: 'Longitude minutes' },
  lonSubminutes: { label: 'Longitude, third part' },
  lonHemisphere: { label: 'E or W' },
  unit: { label: 'Unit of the column before' },
} satisfies Record<string, RoleDescriptor>;

export type ColumnRole = keyof typeof ROLE_DESCRIPTORS;

/** The role of each column, by index. A column with none is not imported. */
export type ColumnRoles = readonly (ColumnRole | undefined)[];

/** The roles whose values have a unit. */
export const ROLE_QUANTITIES = { weight: 'weight', length: 'fishLength', depth: 'depth' } as const;

// Every other role has at most one column.
const REPEATABLE_ROLES: ColumnRoles = ['note', 'unit', undefined];

const DISPOSITION_ROLES: ColumnRoles = ['keptCount', 'releasedCount', 'disposition'];

export function getRoleDescriptor(role: ColumnRole): RoleDescriptor {
  return ROLE_DESCRIPTORS[role];
}

export function listRoles(kind: TableKind): ColumnRole[] {
  const roles = Object.keys(ROLE_DESCRIPTORS) as ColumnRole[];
  return roles.filter((role) => (getRoleDescriptor(role).kind ?? kind) === kind);
}

/** Gives `role` to the column at `index`. A column that had it takes that column's former role. */
export function assignRole(
  roles: ColumnRoles,
  index: number,
  role: ColumnRole | undefined,
): ColumnRoles {
  const previousIndex = REPEATABLE_ROLES.includes(role) ? -1 : roles.indexOf(role);
  return roles.map((currentRole, currentIndex) => {
    if (currentIndex === index) return role;
    return currentIndex === previousIndex ? roles[index] : currentRole;
  });
}

export function hasPositionRoles(roles: ColumnRoles): boolean {
  return roles.includes('position') || (roles.includes('lat') && roles.includes('lon'));
}

/** The title must fit as well as the values, because the M of a Sex column is not meters. */
function isUnitColumn({ title, samples }: Column, previousRole: ColumnRole | undefined): boolean {
  const quantity = Object.entries(ROLE_QUANTITIES).find(([role]) => role === previousRole)?.[1];
  if (!quantity || !/^$|unit|uom|type/i.test(title)) return false;
  const unitSamples = samples.filter(
    (sample) => !/\d/.test(sample) && findUnitSymbols(quantity, sample).length > 0,
  );
  return unitSamples.length > samples.length / 2;
}

/** "Feet" is a length only if "Inches" follows it. Alone, it is usually a depth. */
function findFeetAndInchesColumns(columns: readonly Column[]) {
  const inches = findColumns(columns, [/^(length )?(in|inches)$/])[0];
  const length = inches && columns[inches.index - 1];
  return length && hasTitle(length, /^(length )?(ft|feet)$/) ? { length, inches } : {};
}

/** A single Kept or Released column that has only 0 and 1 means no and yes, not a number of fish. */
function findBooleanCountColumn(
  columns: readonly Column[],
  roles: ColumnRoles,
): Column | undefined {
  const [column, otherColumn] = columns.filter(({ index }) =>
    DISPOSITION_ROLES.includes(roles[index]),
  );
  const isBoolean = !otherColumn && column?.samples.every((sample) => /^[01]$/.test(sample));
  return isBoolean ? column : undefined;
}

export function detectRolesByTitle(
  columns: readonly Column[],
  kind: TableKind,
  positionColumns = findPositionColumns(columns),
): ColumnRoles {
  const roles: (ColumnRole | undefined)[] = columns.map(() => undefined);
  const groupedColumns = {
    ...positionColumns,
    ...(kind === 'catches' && findFeetAndInchesColumns(columns)),
  };
  for (const [role, column] of Object.entries(groupedColumns)) {
    if (column) roles[column.index] = role as ColumnRole;
  }
  for (const role of listRoles(kind).filter((candidate) => !roles.includes(candidate))) {
    const unusedColumns = columns.filter(({ index }) => !roles[index]);
    const { titlePatterns = [], samplePattern } = getRoleDescriptor(role);
    const matches = findColumns(unusedColumns, titlePatterns).filter(
      ({ samples }) => !samplePattern || samples.every((sample) => samplePattern.test(sample)),
    );
    const maxCount = REPEATABLE_ROLES.includes(role) ? matches.length : 1;
    for (const { index } of matches.slice(0, maxCount)) roles[index] = role;
  }
  const booleanColumn = findBooleanCountColumn(columns, roles);
  if (booleanColumn) roles[booleanColumn.index] = 'disposition';
  return columns.map(
    (column) =>
      roles[column.index] ?? (isUnitColumn(column, roles[column.index - 1]) ? 'unit' : undefined),
  );
}

/** Finds the position by its values, and takes the first column of words as the name. */
function inferSpotRoles(columns: readonly Column[]): ColumnRoles {
  const roles = detectRolesByTitle(columns, 'spots', inferPositionColumns(columns));
  if (!hasPositionRoles(roles) || roles.includes('name')) return roles;
  const unusedColumns = columns.filter(({ index, samples }) => !roles[index] && samples.length > 0);
  const positionIndex = roles.findIndex(Boolean);
  const nameColumn =
    unusedColumns.find(
      ({ index, samples }) => index < positionIndex && matchesMajority(samples, /[a-z]/i),
    ) ?? unusedColumns[0];
  return columns.map((column) => {
    if (column === nameColumn) return 'name';
    return unusedColumns.includes(column) && !column.title ? 'note' : roles[column.index];
  });
}

export function detectRoles(columns: readonly Column[], kind: TableKind): ColumnRoles {
  const roles = detectRolesByTitle(columns, kind);
  return kind === 'spots' && !hasPositionRoles(roles) ? inferSpotRoles(columns) : roles;
}

/** A list of spots can have species, dates or the lengths of wrecks, but it also has names. */
export function detectTableKind(columns: readonly Column[]): TableKind {
  const roles = detectRolesByTitle(columns, 'catches');
  const hasSpecies = roles.includes('species');
  const hasSize = roles.includes('weight') || roles.includes('length');
  if (!hasPositionRoles(roles)) return hasSpecies || hasSize ? 'catches' : 'spots';
  if (hasSpecies && hasSize) return 'catches';
  const hasNames = columns.some((column) =>
    hasTitle(column, hasSpecies ? EXACT_NAME_PATTERN : /name\b/),
  );
  return roles.includes('date') && (hasSpecies || hasSize) && !hasNames ? 'catches' : 'spots';
}
