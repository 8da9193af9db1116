import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateMoonPhase, type MoonPhaseName } from '@domain/astronomy/moonPhase';
import {
  calculateSolunarPeriods,
  calculateSolunarRating,
  MAX_SOLUNAR_RATING,
  type SolunarPeriod,
} from '@domain/astronomy/solunar';
import { calculateSunMoonEvents, calculateTwilightEvents } from '@domain/astronomy/sunMoonEvents';
import type { Position } from '@domain/geo';
import { joinText } from '@domain/text/joinText';
import { formatNumber } from '@domain/text/numberText';
import { getDayRange, type LocalDate } from '@domain/time/localDates';
import { getMidpointMs } from '@domain/time/timeRange';
import { formatDay, formatTime } from '@domain/time/timeText';
import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import {
  formatTimeZoneNote,
  formatWeekdayTime,
  type LocationTime,
} from '../calculations/locationTime';

type Props = { position: Position; date: LocalDate; time: LocationTime };

const MOON_ICONS: Record<MoonPhaseName, IconName> = {
  'New moon': 'moon-new',
  'Waxing crescent': 'moon-waxing-crescent',
  'First quarter': 'moon-first-quarter',
  'Waxing gibbous': 'moon-waxing-gibbous',
  'Full moon': 'moon-full',
  'Waning gibbous': 'moon-waning-gibbous',
  'Last quarter': 'moon-last-quarter',
  'Waning crescent': 'moon-waning-crescent',
};

const EVENT_NAMES = {
  dawn: 'First light',
  sunrise: 'Sunrise',
  sunset: 'Sunset',
  dusk: 'Last light',
  moonrise: 'Moonrise',
  moonset: 'Moonset',
};

function calculateAlmanac(position: Position, date: LocalDate, timeZone: string) {
  const day = { ...position, ...getDayRange(date, timeZone) };
  const noonMs = getMidpointMs(day);
  return {
    noonMs,
    events: [...calculateSunMoonEvents(day), ...calculateTwilightEvents(day)],
    moon: calculateMoonPhase(noonMs),
    rating: calculateSolunarRating(day),
    periods: calculateSolunarPeriods(day),
  };
}

function RatingIcons({ rating }: { rating: number }) {
  return (
    <View style={styles.ratingIcons}>
      {Array.from({ length: MAX_SOLUNAR_RATING }, (_, index) => (
        <Icon key={index} name="fish" color={index < rating ? 'catches' : 'divider'} />
      ))}
    </View>
  );
}

export const SunMoonSection = memo(function SunMoonSection({
  position: { lat, lon },
  date,
  time,
}: Props) {
  const { timeZone } = time;
  const { noonMs, events, moon, rating, periods } = useMemo(
    () => calculateAlmanac({ lat, lon }, date, timeZone),
    [lat, lon, date, timeZone],
  );

  function formatEvent(kind: keyof typeof EVENT_NAMES): string {
    const name = EVENT_NAMES[kind];
    const times = events
      .filter((event) => event.kind === kind)
      .map((event) => formatTime(event.timeMs, timeZone));
    return times.length > 0 ? `${name} ${times.join(' and ')}` : `No ${name.toLowerCase()}`;
  }

  // A period that spans midnight is listed on both days, with the weekday of its other end.
  function formatPeriods(kind: SolunarPeriod['kind']): string {
    const formatEnd = (timeMs: number) => formatWeekdayTime(timeMs, { ...time, today: date });
    const lines = periods
      .filter((period) => period.kind === kind)
      .map(({ startMs, endMs }) => `${formatEnd(startMs)} – ${formatEnd(endMs)}`);
    return lines.join('\n') || 'None';
  }

  return (
    <Section
      title={joinText(['Sun and moon', date !== time.today && formatDay(date, time.today)])}
      footer={joinText([
        'Solunar times and rating are a guide only',
        formatTimeZoneNote(time, noonMs),
      ])}
    >
      <Row
        title={`Fish activity · ${rating} of ${MAX_SOLUNAR_RATING}`}
        trailing={<RatingIcons rating={rating} />}
      />
      <Row title="Major periods" subtitle={formatPeriods('major')} />
      <Row title="Minor periods" subtitle={formatPeriods('minor')} />
      <Row
        leading={<Icon name="weather-sunset-up" color="personalBests" />}
        title={formatEvent('sunrise')}
        subtitle={formatEvent('dawn')}
      />
      <Row
        leading={<Icon name="weather-sunset-down" color="personalBests" />}
        title={formatEvent('sunset')}
        subtitle={formatEvent('dusk')}
      />
      <Row
        leading={<Icon name={MOON_ICONS[moon.name]} color="personalBests" />}
        title={`${moon.name} · ${formatNumber(moon.illuminatedFraction * 100)}% lit`}
        subtitle={joinText([formatEvent('moonrise'), formatEvent('moonset')], '\n')}
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  ratingIcons: { flexDirection: 'row', gap: 2, paddingRight: 4 },
});
