import { joinText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { formatZoneName } from '../../calculations/advisories';
import { formatTitleCase } from '../../calculations/conditionsText';
import { listRemainingPeriods } from '../../calculations/forecastPeriods';
import { formatWeekdayTime, type LocationTime } from '../../calculations/locationTime';
import type { ZoneConditions } from '../../hooks/useZoneConditions';
import { DetailsRow, formatMissingReason } from './DetailsRow';

type Props = { zoneConditions: ZoneConditions; timeMs: number; time: LocationTime };

function formatMissingPeriods({ zoneConditions: { forecast }, time }: Props): string {
  if (!forecast.entry)
    return formatMissingReason(forecast.status, 'No forecast zone covers this point');
  const hasExpired = listRemainingPeriods(forecast.entry, time).length === 0;
  return hasExpired ? 'This forecast has expired' : 'Not yet issued for this time';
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
    <DetailsRow
      icon="text-box"
      title="Official marine forecast"
      summary={summary}
      notes={[entry?.source]}
    >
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
    </DetailsRow>
  );
}
