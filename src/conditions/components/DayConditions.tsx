import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BuoyReading, WaterLevel } from '@domain/conditions/payloads';
import type { Position } from '@domain/geo';
import { getInstantMs, type LocalDate } from '@domain/time/localDates';
import { isInRange } from '@domain/time/timeRange';
import { Section } from '@/ui/Section';
import type { ConditionsRequest, ConditionsState } from '../cache/conditionsState';
import { formatTimeZoneNote, type LocationTime } from '../calculations/locationTime';
import { calculateAlmanac, type PointDay } from '../calculations/pointDay';
import { useLocationTime } from '../hooks/useLocationTime';
import { usePointDay } from '../hooks/usePointDay';
import { DEFAULT_TIME_OF_DAY_MS } from '../hooks/useTimeSelection';
import type { ZoneConditions } from '../hooks/useZoneConditions';
import { CurrentDetails } from './details/CurrentDetails';
import { DetailsTabs } from './details/DetailsTabs';
import { ForecastDetails } from './details/ForecastDetails';
import { MeasurementDetails } from './details/MeasurementDetails';
import { OfficialForecastDetails } from './details/OfficialForecastDetails';
import { SunMoonDetails } from './details/SunMoonDetails';
import { WaterDetails, type WaterTiles } from './details/WaterDetails';
import { TideSection } from './tide/TideSection';
import { DayTimeline } from './timeline/DayTimeline';
import { CombinedUpdateStatus } from './UpdateStatus';

type SectionsProps = {
  day: PointDay;
  timeMs: number;
  time: LocationTime;
  forecast: ConditionsRequest;
  zoneConditions: ZoneConditions;
  water: WaterTiles;
  buoys: ConditionsState<BuoyReading[]>;
  waterLevel?: WaterLevel | null;
  onTimeChange(timeMs: number | null): void;
  onTideStationChange(stationId: string): void;
};

/** The timeline, the tides and all details, for `ConditionsSheet`. */
export function DaySections(props: SectionsProps) {
  const { day, timeMs, time, forecast, zoneConditions, water, buoys, waterLevel } = props;
  const almanac = calculateAlmanac({ ...day.position, ...day.range });
  const isLand = day.point.surface === 'land';
  const hasZoneForecast = day.date >= time.today && !(isLand && !zoneConditions.zone);
  const hasMeasurements = !isLand && day.date === time.today;

  return (
    <>
      <DayTimeline
        day={day}
        almanac={almanac}
        timeMs={timeMs}
        time={time}
        onChange={props.onTimeChange}
      />
      <TideSection day={day} time={time} hasCurve onStationChange={props.onTideStationChange} />
      {hasZoneForecast && (
        <Section>
          <OfficialForecastDetails zoneConditions={zoneConditions} timeMs={timeMs} time={time} />
        </Section>
      )}
      <Section>
        <DetailsTabs
          forecast={<ForecastDetails day={day} forecast={forecast} nowMs={time.nowMs} />}
          water={!isLand && <WaterDetails day={day} timeMs={timeMs} time={time} water={water} />}
          currents={!isLand && <CurrentDetails day={day} timeMs={timeMs} time={time} />}
          sunMoon={<SunMoonDetails almanac={almanac} date={day.date} time={time} />}
          buoys={
            hasMeasurements && (
              <MeasurementDetails
                day={day}
                nowMs={time.nowMs}
                buoys={buoys}
                waterLevel={waterLevel}
              />
            )
          }
        />
      </Section>
    </>
  );
}

type Props = { position: Position; date: LocalDate; tideStationId?: string };

/** One date's timeline, tides, forecast, sun and moon, as children of a `ScrollBody`. */
export function DayConditions({ position, date, tideStationId }: Props) {
  const time = useLocationTime(position);
  const { day, requests } = usePointDay(position, date, time, tideStationId);
  const [selectedMs, setSelectedMs] = useState<number | null>(null);
  const almanac = calculateAlmanac({ ...day.position, ...day.range });
  const defaultMs =
    date === time.today ? time.nowMs : getInstantMs(date, DEFAULT_TIME_OF_DAY_MS, time.timeZone);
  const timeMs = selectedMs !== null && isInRange(selectedMs, day.range) ? selectedMs : defaultMs;

  return (
    <>
      <View style={styles.group}>
        <DayTimeline
          day={day}
          almanac={almanac}
          timeMs={timeMs}
          time={time}
          onChange={setSelectedMs}
        />
        <CombinedUpdateStatus requests={requests} nowMs={time.nowMs} />
      </View>
      <TideSection day={day} time={time} />
      <Section footer={formatTimeZoneNote(time, timeMs)}>
        <DetailsTabs
          forecast={<ForecastDetails day={day} forecast={requests.forecast} nowMs={time.nowMs} />}
          sunMoon={<SunMoonDetails almanac={almanac} date={date} time={time} />}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
});
