import { groupItems } from '@domain/arrays';
import type { Spot } from '@domain/records/collections';
import { SPOT_COLORS, SPOT_SYMBOLS } from '@domain/records/spots';
import { formatCount } from '@domain/text/numberText';
import {
  convertToStored,
  formatQuantity,
  formatQuantityParts,
  type UnitSystem,
} from '@domain/units';
import type { Option } from '@/ui/options';
import { formatSpotColor, formatSpotSymbol } from './spotAppearance';
import { isInDepthRange, type DepthRange, type SpotFilter } from './spotFilter';
import { listSpotGroups } from './spotList';

/** One criterion of the filter, as the user chooses it. */
export type SpotFacet = {
  title: string;
  /** Returns the label of the chosen option, or undefined if `filter` lacks the criterion. */
  formatCriterion(filter: SpotFilter): string | undefined;
  /** Returns patches of the filter: the one that removes the criterion, then each value in use. */
  listOptions(spots: readonly Spot[]): Option<SpotFilter>[];
};

type FacetDefinition<Value> = {
  title: string;
  listValues(spots: readonly Spot[]): readonly Value[];
  getValue(spot: Spot): Value | undefined;
  formatValue(value: Value | null): string;
};

// In the unit that is displayed.
const DEPTH_LIMITS: Record<UnitSystem, number[]> = {
  imperial: [0, 10, 30, 60, 100, 200, 600],
  metric: [0, 3, 10, 20, 30, 60, 200],
};

function listDepthRanges(units: UnitSystem): DepthRange[] {
  const limitsFt = DEPTH_LIMITS[units].map((limit) => convertToStored('depth', limit, units));
  return limitsFt.map((minFt, index) => ({ minFt, maxFt: limitsFt[index + 1] }));
}

function formatDepthRange({ minFt, maxFt }: DepthRange, units: UnitSystem): string {
  if (maxFt === undefined) return `${formatQuantity('depth', minFt, units)} or more`;
  const minText = formatQuantityParts('depth', minFt, units).value;
  return `${minText} to ${formatQuantity('depth', maxFt, units)}`;
}

function createFacet<Name extends keyof SpotFilter>(
  name: Name,
  { title, listValues, getValue, formatValue }: FacetDefinition<NonNullable<SpotFilter[Name]>>,
): SpotFacet {
  return {
    title,
    formatCriterion: (filter) =>
      filter[name] === undefined ? undefined : formatValue(filter[name] ?? null),
    listOptions(spots) {
      const spotsByValue = groupItems(spots, (spot) => getValue(spot) ?? null);
      const options = [...listValues(spots), null].flatMap((value) => {
        const count = spotsByValue.get(value)?.length;
        if (!count) return [];
        return {
          value: { [name]: value },
          label: formatValue(value),
          subtitle: formatCount(count, 'spot'),
        };
      });
      return [{ value: { [name]: undefined }, label: `Any ${title.toLowerCase()}` }, ...options];
    },
  };
}

export function listSpotFacets(units: UnitSystem): SpotFacet[] {
  const depthRanges = listDepthRanges(units);
  return [
    createFacet('group', {
      title: 'Group',
      listValues: listSpotGroups,
      getValue: (spot) => spot.group,
      formatValue: (group) => group ?? 'No group',
    }),
    createFacet('symbol', {
      title: 'Symbol',
      listValues: () => SPOT_SYMBOLS,
      getValue: (spot) => spot.symbol,
      formatValue: formatSpotSymbol,
    }),
    createFacet('color', {
      title: 'Color',
      listValues: () => SPOT_COLORS,
      getValue: (spot) => spot.color,
      formatValue: formatSpotColor,
    }),
    createFacet('depthRange', {
      title: 'Depth',
      listValues: () => depthRanges,
      getValue: ({ depthFt }) => depthRanges.find((range) => isInDepthRange(depthFt, range)),
      formatValue: (range) => (range ? formatDepthRange(range, units) : 'No depth'),
    }),
  ];
}
