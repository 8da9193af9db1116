import { router } from 'expo-router';
import type { Position } from '@domain/geo';
import type { Spot } from '@domain/records/collections';
import { formatCoordinates } from '@domain/text/coordinateText';
import { describeSource, describeWaveCell } from '@/conditions/calculations/conditionsText';
import { formatTimeZoneNote } from '@/conditions/calculations/locationTime';
import { formatTideSource } from '@/conditions/calculations/tides';
import { ConditionsSection } from '@/conditions/components/ConditionsSection';
import { AdvisoryLine } from '@/conditions/components/summary/AdvisoryLine';
import { getForecastRequest } from '@/conditions/hooks/useMarinePoint';
import { useUnits } from '@/ui/hooks/useUnits';
import { ScrollBody } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import { useBestTimes } from '../hooks/useBestTimes';
import { WeekChart } from './chart/WeekChart';
import { WindowsSection } from './WindowsSection';

type Props = { position: Position; spot?: Spot };

function BestTimesReport({ position, spot }: Props) {
  const { units } = useUnits();
  const bestTimes = useBestTimes(position, spot?.tideStationId);
  const { hours, windows, limits, time, marine, zoneConditions } = bestTimes;
  const forecast = getForecastRequest(marine);

  if (marine.point.surface === 'land') {
    return (
      <EmptyState
        icon="map-marker-off"
        title="No marine data at this point"
        message="Choose a point on the water to see its best times."
      />
    );
  }
  return (
    <>
      <AdvisoryLine zoneConditions={zoneConditions} time={time} />
      {forecast.states.some(({ entry }) => entry) && (
        <ConditionsSection
          title="Next seven days"
          data={forecast}
          nowMs={time.nowMs}
          sources={forecast.states.map(({ entry }) => describeSource(entry, 'issued', time.nowMs))}
          notes={[
            describeWaveCell(marine.point, units),
            formatTideSource(bestTimes.tideStation, bestTimes.tide.prediction),
            formatTimeZoneNote(time),
          ]}
          action={{ label: 'Edit Limits', onPress: () => router.navigate('/best-times/limits') }}
        >
          <WeekChart hours={hours} windows={windows} limits={limits} timeZone={time.timeZone} />
        </ConditionsSection>
      )}
      <WindowsSection
        bestTimes={bestTimes}
        forecast={forecast}
        position={position}
        spotId={spot?.id}
      />
    </>
  );
}

export function BestTimesScreen({ position, spot }: Props) {
  return (
    <Sheet title="Best Times" subtitle={spot?.name ?? formatCoordinates(position)}>
      <ScrollBody>
        <BestTimesReport position={position} spot={spot} />
      </ScrollBody>
    </Sheet>
  );
}
