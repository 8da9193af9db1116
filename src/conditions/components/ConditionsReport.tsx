import { useState, type ReactNode } from 'react';
import { COVERAGE_TEXT, isPositionCovered } from '@domain/conditions/coverage';
import type { Position } from '@domain/geo';
import type { LocalDate } from '@domain/time/localDates';
import { useLocationTime } from '../hooks/useLocationTime';
import { useMarinePoint } from '../hooks/useMarinePoint';
import { useTideStation } from '../hooks/useTideStation';
import { BuoySection } from './BuoySection';
import { CurrentSection } from './CurrentSection';
import { ForecastSection } from './forecast/ForecastSection';
import { NoticeLine } from './summary/NoticeLine';
import { SunMoonSection } from './SunMoonSection';
import { TideSection } from './tide/TideSection';
import { WaterSection } from './WaterSection';
import { ZoneSections } from './ZoneSections';

type Props = {
  position: Position;
  /** Overrides the nearest tide station. */
  tideStationId?: string;
  onTideStationChange(stationId: string): void;
  /** Rendered directly after the summary. */
  children?: ReactNode;
};

/** The content of Spot Detail, as children of a `ScrollBody`. Sections load and fail separately. */
export function ConditionsReport({
  position,
  tideStationId,
  onTideStationChange,
  children,
}: Props) {
  const time = useLocationTime(position);
  const tideStation = useTideStation(position, tideStationId);
  const pointData = useMarinePoint(position);
  // Undefined follows today across midnight.
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const date = selectedDate ?? time.today;
  const isLand = pointData.point.surface === 'land';

  return (
    <>
      {!isPositionCovered(position) && (
        <NoticeLine
          icon="map-marker-off"
          color="secondaryText"
          title="Outside Saltmark’s coverage"
          detail={COVERAGE_TEXT}
        />
      )}
      <ZoneSections position={position} pointData={pointData} tideStation={tideStation} time={time}>
        {children}
        <ForecastSection data={pointData} time={time} />
        <TideSection
          position={position}
          station={tideStation}
          date={date}
          dayCount={2}
          time={time}
          onStationChange={onTideStationChange}
          onDateChange={(newDate) => setSelectedDate(newDate === time.today ? undefined : newDate)}
        />
        <CurrentSection position={position} time={time} />
        {!isLand && <BuoySection position={position} nowMs={time.nowMs} />}
        {!isLand && <WaterSection position={position} point={pointData.point} nowMs={time.nowMs} />}
      </ZoneSections>
      <SunMoonSection position={position} date={date} time={time} />
    </>
  );
}
