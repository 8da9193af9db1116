import { StyleSheet, View } from 'react-native';
import type { Advisory } from '@domain/conditions/payloads';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { Text } from '@/ui/Text';
import type { ConditionsRequest } from '../../cache/conditionsState';
import { formatZoneName } from '../../calculations/advisories';
import { formatTitleCase } from '../../calculations/conditionsText';
import { formatWeekdayTime, type LocationTime } from '../../calculations/locationTime';
import type { ZoneConditions, ZoneReport } from '../../hooks/useZoneConditions';
import { RetryButton, UpdateStatus } from '../UpdateStatus';
import { NoticeLine } from './NoticeLine';

type Props = { zoneConditions: ZoneConditions; time: LocationTime };

type HazardProps = {
  report: ZoneReport;
  zoneNote: OptionalText;
  data: ConditionsRequest;
  time: LocationTime;
};

function hasHazards({ advisories, headlines }: ZoneReport): boolean {
  return advisories.length > 0 || headlines.length > 0;
}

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

/** The most urgent hazard of one zone, if it has any. */
function HazardLine({ report, zoneNote, data, time }: HazardProps) {
  const { zone, advisories, headlines, isCurrent } = report;
  const [advisory] = advisories;
  if (!advisory) {
    const title = joinText(headlines.map(({ text }) => formatTitleCase(text)));
    return title ? (
      <NoticeLine icon="alert" color="warning" title={title} detail={zoneNote} />
    ) : null;
  }

  const detail = joinText([
    listPeriodTexts(advisory, time)[0],
    advisories.length > 1 && `${advisories.length - 1} more`,
    !isCurrent && 'may have changed',
    zoneNote,
  ]);
  const sources = data.states.map(({ entry }) => entry?.source);
  return (
    <NoticeLine icon="alert" color="danger" title={advisory.event} detail={detail}>
      {advisories.map((item) => (
        <AdvisoryText key={item.id} advisory={item} time={time} />
      ))}
      <UpdateStatus
        subject="advisories"
        data={data}
        nowMs={time.nowMs}
        notes={[...sources, zone.name]}
      />
    </NoticeLine>
  );
}

/** Says why the advisories are not known. */
function UnknownLine({ zoneConditions, time }: Props) {
  const { zone, reports, advisories, request } = zoneConditions;
  if (zone === null) {
    return (
      <NoticeLine icon="help-circle" color="secondaryText" title="No advisory coverage here" />
    );
  }
  if (request.status === 'loading') {
    return <NoticeLine icon="timer-sand" color="secondaryText" title="Checking advisories…" />;
  }

  const index = reports.findIndex(({ isComplete }) => !isComplete);
  const report = reports[index];
  const listEntry = advisories.states[index]?.entry;
  const detail = joinText([
    !report?.isCurrent && listEntry && `last checked ${formatAge(listEntry.fetchedAt, time.nowMs)}`,
    index > 0 && report && `next zone: ${formatZoneName(report.zone)}`,
  ]);
  return (
    <NoticeLine
      icon="help-circle"
      color="warning"
      title="Advisories unavailable"
      detail={detail}
      trailing={<RetryButton subject="advisories" data={request} />}
    />
  );
}

function OwnZoneLine({ zoneConditions, time }: Props) {
  const { isNearby, reports, areAdvisoriesKnown, advisories } = zoneConditions;
  const [report] = reports;
  const zoneNote = isNearby && 'in the nearest zone';
  if (report && hasHazards(report)) {
    return <HazardLine report={report} zoneNote={zoneNote} data={advisories} time={time} />;
  }
  if (!areAdvisoriesKnown) return <UnknownLine zoneConditions={zoneConditions} time={time} />;
  // An all-clear would contradict the line of a neighbor's hazard.
  if (reports.some(hasHazards)) return null;
  return (
    <NoticeLine
      icon="check-circle"
      color={isNearby ? 'secondaryText' : 'success'}
      title="No marine advisories"
      detail={zoneNote}
    />
  );
}

/** The advisories at a position, then those of each zone that begins within 1 nm of it. */
export function AdvisoryLine({ zoneConditions, time }: Props) {
  const [, ...neighborReports] = zoneConditions.reports;
  return (
    <View style={styles.lines}>
      <OwnZoneLine zoneConditions={zoneConditions} time={time} />
      {neighborReports.map((report) => (
        <HazardLine
          key={report.zone.zoneId}
          report={report}
          zoneNote={`next zone: ${formatZoneName(report.zone)}`}
          data={zoneConditions.advisories}
          time={time}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 8 },
  advisory: { gap: 4 },
});
