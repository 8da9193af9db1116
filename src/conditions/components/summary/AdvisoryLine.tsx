import { StyleSheet, View } from 'react-native';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { Text } from '@/ui/Text';
import {
  formatZoneName,
  isAdvisoryInForce,
  listHazards,
  listHazardsAt,
  sortHazards,
  type Hazard,
} from '../../calculations/advisories';
import { formatWeekdayTime, type LocationTime } from '../../calculations/locationTime';
import type { ZoneConditions, ZoneReport } from '../../hooks/useZoneConditions';
import type { StatusStyle } from '../severityColors';
import { RetryButton } from '../UpdateStatus';
import { NoticeLine } from './NoticeLine';

type Props = {
  zoneConditions: ZoneConditions;
  time: LocationTime;
  /** Selects the hazards of one instant. By default, all that have not ended are shown. */
  timeMs?: number;
};

function listShownHazards(report: ZoneReport, timeMs?: number): Hazard[] {
  return timeMs === undefined ? listHazards(report) : listHazardsAt(report, timeMs);
}

/** Says what it means that no hazard is shown. Only known advisories give an all-clear. */
export function getNoHazardNotice({
  zoneConditions,
  time,
  timeMs = time.nowMs,
}: Props): StatusStyle & { title: string; detail?: OptionalText } {
  const { zone, isNearby, reports, areAdvisoriesKnown, advisories, request } = zoneConditions;
  if (areAdvisoriesKnown) {
    const isFuture = timeMs > time.nowMs;
    return {
      icon: 'check-circle',
      color: isNearby || isFuture ? 'secondaryText' : 'success',
      title: isFuture ? 'No advisories issued yet' : 'No marine advisories',
      detail: isNearby && 'in the nearest zone',
    };
  }
  if (zone === null) {
    return { icon: 'help-circle', color: 'secondaryText', title: 'No advisory coverage here' };
  }
  if (request.status === 'loading') {
    return { icon: 'timer-sand', color: 'secondaryText', title: 'Checking advisories…' };
  }

  const index = reports.findIndex(({ isComplete }) => !isComplete);
  const report = reports[index];
  const listEntry = advisories.states[index]?.entry;
  const detail = joinText([
    !report?.isCurrent && listEntry && `last checked ${formatAge(listEntry.fetchedAt, time.nowMs)}`,
    index > 0 && report && `next zone: ${formatZoneName(report.zone)}`,
  ]);
  return { icon: 'help-circle', color: 'warning', title: 'Advisories unavailable', detail };
}

/** Returns "from Sat 4:00 am" if it begins after `timeMs`, then "until Sun 7:00 pm". */
function listPeriodTexts({ advisory }: Hazard, timeMs: number, time: LocationTime): string[] {
  const { onsetMs, endMs } = advisory ?? {};
  const isUpcoming = onsetMs !== undefined && onsetMs > timeMs;
  return [
    ...(isUpcoming ? [`from ${formatWeekdayTime(onsetMs, time)}`] : []),
    ...(endMs === undefined ? [] : [`until ${formatWeekdayTime(endMs, time)}`]),
  ];
}

/** One line for the hazards of the position's zone and of each neighbor, the most urgent first. */
export function HazardLines({ zoneConditions, time, timeMs }: Props) {
  const { reports, isNearby, advisories } = zoneConditions;
  const shownTimeMs = timeMs ?? time.nowMs;
  const lines = reports.flatMap((report, zoneIndex) => {
    const hazards = sortHazards(listShownHazards(report, timeMs), shownTimeMs);
    return hazards[0] ? { ...hazards[0], hazards, report, zoneIndex } : [];
  });

  return sortHazards(lines, shownTimeMs).map(({ hazards, report, zoneIndex, ...firstHazard }) => {
    const zoneName = formatZoneName(report.zone);
    const listEntry = advisories.states[zoneIndex]?.entry;
    return (
      <NoticeLine
        key={report.zone.zoneId}
        icon="alert"
        color={isAdvisoryInForce(firstHazard, shownTimeMs) ? 'danger' : 'warning'}
        title={firstHazard.name}
        detail={joinText([
          listPeriodTexts(firstHazard, shownTimeMs, time)[0],
          hazards.length > 1 && `${hazards.length - 1} more`,
          !report.isCurrent && 'may have changed',
          zoneIndex > 0 ? `next zone: ${zoneName}` : isNearby && 'in the nearest zone',
        ])}
      >
        {hazards.map((hazard, hazardIndex) => (
          <View key={hazardIndex} style={styles.hazard}>
            <Text variant="label">
              {[hazard.name, ...listPeriodTexts(hazard, time.nowMs, time)].join(' ')}
            </Text>
            {hazard.advisory && (
              <Text>
                {joinText([hazard.advisory.description, hazard.advisory.instruction], '\n\n')}
              </Text>
            )}
          </View>
        ))}
        <Text variant="caption">
          {joinText([
            zoneName,
            listEntry &&
              `${listEntry.source}, checked ${formatAge(listEntry.fetchedAt, time.nowMs)}`,
          ])}
        </Text>
      </NoticeLine>
    );
  });
}

/** `HazardLines`, or why there are none. With `timeMs`, the screen has its own Try Again. */
export function AdvisoryLine(props: Props) {
  const { reports, areAdvisoriesKnown, request } = props.zoneConditions;
  const hazardFlags = reports.map((report) => listShownHazards(report, props.timeMs).length > 0);
  // An all-clear would contradict a neighbor's hazard, but an unknown own zone must be stated.
  const hasNotice = areAdvisoriesKnown ? !hazardFlags.includes(true) : !hazardFlags[0];
  const hasRetryButton = !areAdvisoriesKnown && props.timeMs === undefined;
  return (
    <View style={styles.lines}>
      {hasNotice && (
        <NoticeLine
          {...getNoHazardNotice(props)}
          trailing={hasRetryButton && <RetryButton subject="advisories" data={request} />}
        />
      )}
      <HazardLines {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 8 },
  hazard: { gap: 4 },
});
