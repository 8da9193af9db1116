import { calculateDistanceNm, type Position } from '@domain/geo';
import { formatCoordinates } from '@domain/text/coordinateText';
import type { UnitSystem } from '@domain/units';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row, type RowProps } from '@/ui/Row';
import { summarizeWreck } from '@/wrecks/wreckText';
import type { SearchResult } from './searchIndex';

type Props = { result: SearchResult; origin: Position; onPress(): void };

function describeResult({ kind, target }: SearchResult, units: UnitSystem): RowProps {
  switch (kind) {
    case 'coordinates':
      return { title: formatCoordinates(target), subtitle: 'Go to position', icon: 'crosshairs' };
    case 'spot':
      return { title: target.name, subtitle: 'Saved spot', icon: 'map-marker', iconColor: 'spots' };
    case 'wreck':
      return {
        title: target.name ?? 'Unknown',
        subtitle: summarizeWreck(target, units) || 'Wreck',
        icon: 'sail-boat-sink',
        iconColor: 'wrecks',
      };
  }
}

export function SearchResultRow({ result, origin, onPress }: Props) {
  const { units, formatQuantity } = useUnits();
  return (
    <Row
      {...describeResult(result, units)}
      value={formatQuantity('distance', calculateDistanceNm(origin, result.target))}
      onPress={onPress}
    />
  );
}
