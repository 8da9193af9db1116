import { useState } from 'react';
import { findNearbyStations, type NearbyStation } from '@domain/conditions/stations';
import { calculateBearingDeg, type Position } from '@domain/geo';
import { joinText } from '@domain/text/joinText';
import { formatCompassPoint } from '@domain/units';
import { useUnits } from '@/ui/hooks/useUnits';
import { OptionPicker } from '@/ui/OptionPicker';
import { Row } from '@/ui/Row';
import { TIDE_STATION_RADIUS_NM } from '../../calculations/nearbyStations';

type Props = {
  position: Position;
  station?: NearbyStation;
  /** Lets the user choose another station. */
  onStationChange?(stationId: string): void;
};

export function TideStationRow({ position: { lat, lon }, station, onStationChange }: Props) {
  const { formatQuantity } = useUnits();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const stations = findNearbyStations('tide', { lat, lon }, TIDE_STATION_RADIUS_NM);
  const canChoose = onStationChange !== undefined && stations.length > 0;
  const openPicker = canChoose ? () => setIsPickerOpen(true) : undefined;

  function formatOffset(target: NearbyStation): string {
    const direction = formatCompassPoint(calculateBearingDeg({ lat, lon }, target));
    return `${formatQuantity('distance', target.distanceNm)} ${direction}`;
  }

  const subtitle = station && `${formatOffset(station)} · Heights above MLLW`;

  return (
    <>
      {station ? (
        <Row
          title={station.name}
          subtitle={subtitle}
          accessibilityLabel={joinText(['Tide station', station.name, subtitle], ', ')}
          hasChevron={canChoose}
          onPress={openPicker}
        />
      ) : (
        // The coastline draws tidal lakes as land, so an inland point can still have a tide.
        <Row
          title="No tide station nearby"
          titleColor="secondaryText"
          subtitle={canChoose ? 'On tidal water? Choose a station.' : undefined}
          hasChevron={canChoose}
          onPress={openPicker}
        />
      )}
      {isPickerOpen && onStationChange && (
        <OptionPicker
          title="Tide Station"
          options={stations.map((option) => ({
            value: option.id,
            label: option.name,
            subtitle: formatOffset(option),
          }))}
          value={station?.id}
          onSelect={onStationChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
