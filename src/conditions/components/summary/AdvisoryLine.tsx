import { StyleSheet, View } from 'react-native';
import type { Advisory } from '@domain/conditions/payloads';
import { joinText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { Text } from '@/ui/Text';
import { combineStatuses } from '../../cache/conditionsState';
import {
  createAdvisoryReport,
  hasRecentForecast,
  listRecentHeadlines,
} from '../../calculations/advisories';
import { formatTitleCase } from '../../calculations/conditionsText';
import { formatWeekdayTime, type LocationTime } from '../../calculations/locationTime';
import type { ZoneConditions } from '../../hooks/useZoneConditions';
import { RetryButton, UpdateStatus } from '../UpdateStatus';
import { NoticeLine } from './NoticeLine';

type Props = { zoneConditions: ZoneConditions; time: LocationTime };

/** Returns "from Sat 4:00 am" if the advisory has not begun, then "until Sun 7:00 pm". */
function listPeriodTexts({ onsetMs, endMs }: Advisory, time: LocationTime): string[] {
  const isUpcoming = onsetMs !== undefined && onsetMs > time.nowMs;
  return [
    ...(isUpcoming ? [`from ${formatWeekdayTime(onsetMs, time)}`] : []),
    ...(endMs === undefined ? [] : [`until ${formatWeekdayTime(endMs, time)}`]),
  ];
}

function AdvisoryText({ advisory, time }: { advisory: Advisory; time: LocationTime }) {
  const { event, description, instruction } = advisory;
  return (
    <View style={styles.advisory}>
      <Text variant="label">{[event, ...listPeriodTexts(advisory, time)].join(' ')}</Text>
      <Text>{joinText([description, instruction], '\n\n')}</Text>
    </View>
  );
}

export function AdvisoryLine({ zoneConditions, time }: Props) {
  const { zone, isNearby, advisories: data, forecast } = zoneConditions;
  const { advisories, isCurrent } = createAdvisoryReport(data.entry, time.nowMs);
  const [advisory] = advisories;
  const [headline] = listRecentHeadlines(forecast.entry, time.nowMs);
  const zoneNote = isNearby ? 'in the nearest saved zone' : undefined;

  if (advisory) {
    const otherCount = advisories.length - 1;
    const detail = joinText([
      listPeriodTexts(advisory, time)[0],
      zoneNote,
      otherCount > 0 && `${otherCount} more`,
      !isCurrent && 'may have changed',
    ]);
    return (
      <NoticeLine icon="alert" color="danger" title={advisory.event} detail={detail}>
        {advisories.map((item) => (
          <AdvisoryText key={item.id} advisory={item} time={time} />
        ))}
        <UpdateStatus
          subject="advisories"
          data={data}
          nowMs={time.nowMs}
          notes={[data.entry?.source, zone?.name]}
        />
      </NoticeLine>
    );
  }
  if (headline) {
    const title = formatTitleCase(headline);
    return <NoticeLine icon="alert" color="warning" title={title} detail={zoneNote} />;
  }
  // A neighboring zone says nothing about this point, and a missing forecast can hide a headline.
  if (isCurrent && !isNearby && hasRecentForecast(forecast.entry, time.nowMs)) {
    return <NoticeLine icon="check-circle" color="success" title="No marine advisories" />;
  }
  if (zone === null) {
    return (
      <NoticeLine icon="help-circle" color="secondaryText" title="No advisory coverage here" />
    );
  }
  if (combineStatuses([data, forecast]) === 'loading') {
    return <NoticeLine icon="timer-sand" color="secondaryText" title="Checking advisories…" />;
  }
  const lastCheck =
    !isCurrent && data.entry && `last checked ${formatAge(data.entry.fetchedAt, time.nowMs)}`;
  return (
    <NoticeLine
      icon="help-circle"
      color="warning"
      title="Advisories unavailable"
      detail={isNearby ? 'for this point' : lastCheck}
      trailing={
        <RetryButton subject="advisories" data={data.status === 'failed' ? data : forecast} />
      }
    />
  );
}

const styles = StyleSheet.create({
  advisory: { gap: 4 },
});
