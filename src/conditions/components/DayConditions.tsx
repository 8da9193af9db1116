import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import { getInstantMs, type LocalDate } from '@domain/time/localDates';
import { isInRange } from '@domain/time/timeRange';
import { Section } from '@/ui/Section';
import { formatTimeZoneNote } from '../calculations/locationTime';
import { useLocationTime } from '../hooks/useLocationTime';
import { usePointDay } from '../hooks/usePointDay';
import { DEFAULT_TIME_OF_DAY_MS } from '../hooks/useTimeSelection';
import { ForecastDetails } from './details/ForecastDetails';
import { SunMoonDetails } from './details/SunMoonDetails';
import { TideSection } from './tide/TideSection';
import { DayTimeline } from './timeline/DayTimeline';
import { CombinedUpdateStatus } from './UpdateStatus';

type Props = { position: Position; date: LocalDate; tideStationId?: string };

/** One date's timeline, tides, forecast, sun and moon, as children of a `ScrollBody`. */
export function DayConditions({ position, date, tideStationId }: Props) {
  const time = useLocationTime(position);
  const { day, requests } = usePointDay(position, date, time, tideStationId);
  const [selectedMs, setSelectedMs] = useState<number | null>(null);
  const defaultMs =
    date === time.today ? time.nowMs : getInstantMs(date, DEFAULT_TIME_OF_DAY_MS, time.timeZone);
  const timeMs = selectedMs !== null && isInRange(selectedMs, day.range) ? selectedMs : defaultMs;

  return (
    <>
      <View style={styles.group}>
        <DayTimeline day={day} timeMs={timeMs} time={time} onChange={setSelectedMs} />
        <CombinedUpdateStatus requests={requests} nowMs={time.nowMs} />
      </View>
      <TideSection day={day} time={time} />
      <Section footer={formatTimeZoneNote(time, timeMs)}>
        <ForecastDetails day={day} forecast={requests.forecast} nowMs={time.nowMs} />
        <SunMoonDetails day={day} time={time} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
});
