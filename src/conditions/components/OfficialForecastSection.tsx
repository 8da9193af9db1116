import { useState } from 'react';
import { joinText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { formatZoneName } from '../calculations/advisories';
import { formatTitleCase } from '../calculations/conditionsText';
import { listRemainingPeriods } from '../calculations/forecastPeriods';
import {
  formatTimeZoneNote,
  formatWeekdayTime,
  type LocationTime,
} from '../calculations/locationTime';
import type { ZoneConditions } from '../hooks/useZoneConditions';
import { ConditionsSection, MissingDataRow } from './ConditionsSection';

type Props = { zoneConditions: ZoneConditions; time: LocationTime };

const COLLAPSED_PERIOD_COUNT = 3;

export function OfficialForecastSection({ zoneConditions, time }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { zone, isNearby, reports, forecast: data } = zoneConditions;
  const headlines = reports[0]?.headlines ?? [];
  const periods = data.entry ? listRemainingPeriods(data.entry, time) : [];
  const shownPeriods = isExpanded ? periods : periods.slice(0, COLLAPSED_PERIOD_COUNT);

  return (
    <ConditionsSection
      title="Official marine forecast"
      data={data}
      nowMs={time.nowMs}
      notes={[formatTimeZoneNote(time)]}
    >
      {zone && data.entry ? (
        <Row
          title={formatZoneName({ name: data.entry.payload.zoneName, ...zone })}
          subtitle={joinText([
            isNearby && 'Nearest zone; may not cover this point',
            `Issued ${formatWeekdayTime(data.entry.issuedAt, time)}`,
            formatAge(data.entry.issuedAt, time.nowMs),
          ])}
        />
      ) : (
        <MissingDataRow
          subject="the official forecast"
          data={data}
          emptyText="No forecast zone covers this point"
        />
      )}
      {headlines.map((headline) => (
        <Row
          key={headline.text}
          leading={<Icon name="alert" color="warning" />}
          title={formatTitleCase(headline.text)}
        />
      ))}
      {data.entry && periods.length === 0 && (
        <Row
          leading={<Icon name="clock-alert-outline" color="warning" />}
          title="This forecast has expired"
          subtitle="All of its periods have passed."
        />
      )}
      {shownPeriods.map((period, index) => (
        <Row key={index} title={formatTitleCase(period.name)}>
          <Text>{period.text}</Text>
        </Row>
      ))}
      {periods.length > COLLAPSED_PERIOD_COUNT && (
        <Row
          title={isExpanded ? 'Show fewer periods' : `Show all ${periods.length} periods`}
          titleColor="action"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ConditionsSection>
  );
}
