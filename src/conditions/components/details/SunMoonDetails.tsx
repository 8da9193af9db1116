import { StyleSheet, View } from 'react-native';
import type { MoonPhaseName } from '@domain/astronomy/moonPhase';
import { MAX_SOLUNAR_RATING, type SolunarPeriod } from '@domain/astronomy/solunar';
import { joinText } from '@domain/text/joinText';
import { formatNumber } from '@domain/text/numberText';
import type { LocalDate } from '@domain/time/localDates';
import { formatTime } from '@domain/time/timeText';
import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { formatWeekdayTime, type LocationTime } from '../../calculations/locationTime';
import type { Almanac } from '../../calculations/pointDay';
import { DetailsNotes } from './DetailsTabs';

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

function RatingIcons({ rating }: { rating: number }) {
  return (
    <View style={styles.ratingIcons}>
      {Array.from({ length: MAX_SOLUNAR_RATING }, (_, index) => (
        <Icon key={index} name="fish" color={index < rating ? 'catches' : 'divider'} />
      ))}
    </View>
  );
}

type Props = { almanac: Almanac; date: LocalDate; time: LocationTime };

export function SunMoonDetails({ almanac, date, time }: Props) {
  const { events, moon, solunarRating, solunarPeriods } = almanac;

  function formatEvent(kind: keyof typeof EVENT_NAMES): string {
    const name = EVENT_NAMES[kind];
    const times = events
      .filter((event) => event.kind === kind)
      .map((event) => formatTime(event.timeMs, time.timeZone));
    return times.length > 0 ? `${name} ${times.join(' and ')}` : `No ${name.toLowerCase()}`;
  }

  // A period that spans midnight is listed on both days, with the weekday of its other end.
  function formatPeriods(kind: SolunarPeriod['kind']): string {
    const formatEnd = (timeMs: number) => formatWeekdayTime(timeMs, { ...time, today: date });
    const lines = solunarPeriods
      .filter((period) => period.kind === kind)
      .map(({ startMs, endMs }) => `${formatEnd(startMs)} – ${formatEnd(endMs)}`);
    return lines.join('\n') || 'None';
  }

  return (
    <>
      <Row
        title={`Fish activity · ${solunarRating} of ${MAX_SOLUNAR_RATING}`}
        trailing={<RatingIcons rating={solunarRating} />}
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
      <DetailsNotes notes={['Solunar times and rating are a guide only']} />
    </>
  );
}

const styles = StyleSheet.create({
  ratingIcons: { flexDirection: 'row', gap: 2, paddingRight: 4 },
});
