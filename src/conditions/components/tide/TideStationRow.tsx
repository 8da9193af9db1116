import { useState } from 'react';
import { findNearbyStations, type NearbyStation } from '@domain/conditions/stations';
import { calculateBearingDeg, type Position } from '@domain/geo';
import { joinText } from '@domain/text/joinText';
import { Badge } from '@/ui/Badge';
import { useUnits } from '@/ui/hooks/useUnits';
import { OptionPicker } from '@/ui/OptionPicker';
import { Row } from '@/ui/Row';
import { describeDirection } from '../../calculations/conditionsText';
import { TIDE_STATION_RADIUS_NM } from '../../calculations/nearbyStations';

type Props = {
  position: Position;
  station: NearbyStation;
  isEstimated: boolean;
  /** Lets the user choose another station. */
  onStationChange?(stationId: string): void;
};

export function TideStationRow({ position, station, isEstimated, onStationChange }: Props) {
  const { formatQuantity } = useUnits();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function describeOffset(target: NearbyStation): string {
    const direction = describeDirection(calculateBearingDeg(position, target));
    return `${formatQuantity('distance', target.distanceNm)} ${direction}`;
  }

  const subtitle = `${describeOffset(station)} · Heights above MLLW`;
  const spokenParts = ['Tide station', station.name, subtitle, isEstimated && 'estimated curve'];

  return (
    <>
      <Row
        title={station.name}
        subtitle={subtitle}
        accessibilityLabel={joinText(spokenParts, ', ')}
        hasChevron={onStationChange !== undefined}
        onPress={onStationChange && (() => setIsPickerOpen(true))}
      >
        {isEstimated && <Badge label="Estimated curve" />}
      </Row>
      {isPickerOpen && onStationChange && (
        <OptionPicker
          title="Tide Station"
          options={findNearbyStations('tide', position, TIDE_STATION_RADIUS_NM).map((option) => ({
            value: option.id,
            label: option.name,
            subtitle: describeOffset(option),
          }))}
          value={station.id}
          onSelect={onStationChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
