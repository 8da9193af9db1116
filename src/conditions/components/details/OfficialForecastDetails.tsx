import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN, useTheme } from '@/ui/theme';
import { formatZoneName } from '../../calculations/advisories';
import { formatTitleCase } from '../../calculations/conditionsText';
import { listRemainingPeriods } from '../../calculations/forecastPeriods';
import { formatWeekdayTime, type LocationTime } from '../../calculations/locationTime';
import type { ZoneConditions } from '../../hooks/useZoneConditions';
import { DetailsNotes, formatMissingReason } from './DetailsTabs';

type Props = { zoneConditions: ZoneConditions; timeMs: number; time: LocationTime };

function formatMissingPeriods({ zoneConditions: { forecast }, time }: Props): string {
  if (!forecast.entry)
    return formatMissingReason(forecast.status, 'No forecast zone covers this point');
  const hasExpired = listRemainingPeriods(forecast.entry, time).length === 0;
  return hasExpired ? 'This forecast has expired' : 'Not yet issued for this time';
}

const TITLE = 'Official marine forecast';

/** Shows `summary` until a press expands it to `children`. */
function ForecastDisclosure({ summary, children }: { summary: string; children: ReactNode }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={isExpanded ? TITLE : `${TITLE}: ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [
          styles.header,
          isExpanded && { backgroundColor: colors.fill },
          pressed && { backgroundColor: colors.pressed },
        ]}
      >
        <View style={styles.texts}>
          <Text variant="rowTitle">{TITLE}</Text>
          {!isExpanded && (
            <Text variant="caption" numberOfLines={2}>
              {summary}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="tertiaryText" />
      </Pressable>
      {isExpanded && children}
    </>
  );
}

/** The zone's periods, from the one that contains `timeMs`. */
export function OfficialForecastDetails(props: Props) {
  const { zoneConditions, timeMs, time } = props;
  const {
    zone,
    isNearby,
    reports,
    forecast: { entry },
  } = zoneConditions;
  const startMs = Math.max(timeMs, time.nowMs);
  const headlines = reports[0]?.headlines.filter(({ endMs = Infinity }) => endMs > startMs) ?? [];
  const periods = entry ? listRemainingPeriods(entry, { ...time, nowMs: startMs }) : [];
  const [firstPeriod] = periods;
  const summary = firstPeriod
    ? `${formatTitleCase(firstPeriod.name)}: ${firstPeriod.text}`
    : formatMissingPeriods(props);

  return (
    <ForecastDisclosure summary={summary}>
      {zone && entry && (
        <Row
          title={formatZoneName({ name: entry.payload.zoneName, ...zone })}
          subtitle={joinText([
            isNearby && 'Nearest zone; may not cover this point',
            `Issued ${formatWeekdayTime(entry.issuedAt, time)}`,
            formatAge(entry.issuedAt, time.nowMs),
          ])}
        />
      )}
      {headlines.map(({ text }) => (
        <Row
          key={text}
          leading={<Icon name="alert" color="warning" />}
          title={formatTitleCase(text)}
        />
      ))}
      {!firstPeriod && <Row title={summary} titleColor="secondaryText" />}
      {periods.map((period, index) => (
        <Row key={index} title={formatTitleCase(period.name)}>
          <Text>{period.text}</Text>
        </Row>
      ))}
      <DetailsNotes notes={[entry?.source]} />
    </ForecastDisclosure>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 10,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  texts: { flex: 1 },
});
