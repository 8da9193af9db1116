import { StyleSheet, View } from 'react-native';
import { COVERAGE_TEXT, isPositionCovered } from '@domain/conditions/coverage';
import { joinText } from '@domain/text/joinText';
import { useProfile } from '@/store/profile';
import { IconButton } from '@/ui/Button';
import type { ConditionsStatus } from '../../cache/conditionsState';
import { listHazardsAt } from '../../calculations/advisories';
import { formatStatus } from '../../calculations/limits';
import type { LocationTime } from '../../calculations/locationTime';
import {
  formatUpcomingChanges,
  formatThunderAndFog,
  type OutlookLookup,
} from '../../calculations/outlook';
import type { PointDay } from '../../calculations/pointDay';
import type { ZoneConditions } from '../../hooks/useZoneConditions';
import { LIMIT_STATUS_STYLES, type StatusStyle } from '../severityColors';
import { AdvisoryLine, getNoHazardNotice, HazardLines } from './AdvisoryLine';
import { NoticeLine } from './NoticeLine';

type Props = {
  day: PointDay;
  timeMs: number;
  time: LocationTime;
  getOutlook: OutlookLookup;
  forecastStatus: ConditionsStatus;
  zoneConditions: ZoneConditions;
  onEditLimits(): void;
};

const CAUTION_STYLE: StatusStyle = { icon: 'alert-circle', color: 'warning' };

function LimitsLine(props: Props) {
  const { timeMs, time, getOutlook, forecastStatus, zoneConditions, onEditLimits } = props;
  const { maxWaveHeightFt } = useProfile();
  const outlook = getOutlook(timeMs);
  const { status, weather } = outlook;
  const { reports, areAdvisoriesKnown } = zoneConditions;

  const isLoading = status === 'noForecast' && forecastStatus === 'loading';
  const statusText = isLoading ? 'Loading the forecast…' : formatStatus(outlook);
  const cautionText = formatThunderAndFog(weather);
  const isOverLimitOutside = weather.isSheltered && (weather.waveHeightFt ?? 0) > maxWaveHeightFt;
  const hasHazard = reports.some((report) => listHazardsAt(report, timeMs).length > 0);
  const notice = hasHazard && areAdvisoriesKnown ? undefined : getNoHazardNotice(props);

  // Light wind must not look like an all-clear beside thunder, fog or a possible advisory.
  const isWithinLimits = status === 'withinLimits';
  const needsCaution = isWithinLimits && (cautionText !== '' || hasHazard || !areAdvisoriesKnown);
  const [title, subtitle] =
    isWithinLimits && cautionText
      ? [cautionText, 'Otherwise within your limits']
      : [statusText, cautionText];

  return (
    <NoticeLine
      {...(needsCaution ? CAUTION_STYLE : LIMIT_STATUS_STYLES[status])}
      title={title}
      detail={joinText([
        subtitle,
        formatUpcomingChanges(getOutlook, timeMs, time.timeZone),
        isOverLimitOutside && 'Open-water waves are over your limit',
        notice?.title,
        notice?.detail,
      ])}
      trailing={
        <View style={styles.editButton}>
          <IconButton icon="tune-variant" label="Edit your limits" onPress={onEditLimits} />
        </View>
      }
    />
  );
}

/** Answers "can I go?" for `timeMs`, by the rule that the planner uses. */
export function OutlookSummary(props: Props) {
  const { day, timeMs, time, getOutlook } = props;
  if (day.point.surface === 'land') {
    return (
      <>
        <HazardLines {...props} />
        <NoticeLine icon="terrain" color="secondaryText" title="No marine data at this point" />
      </>
    );
  }
  if (!isPositionCovered(day.position)) {
    return (
      <>
        <HazardLines {...props} />
        <NoticeLine
          icon="map-marker-off"
          color="secondaryText"
          title="Outside Saltmark’s coverage"
          detail={COVERAGE_TEXT}
        />
      </>
    );
  }
  if (timeMs < time.nowMs) {
    return (
      <NoticeLine
        icon="history"
        color="secondaryText"
        title="This time has passed"
        detail="Past advisories aren’t shown."
      />
    );
  }
  if (getOutlook(timeMs).status === 'advisory') return <AdvisoryLine {...props} />;
  return (
    <>
      <LimitsLine {...props} />
      <HazardLines {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  editButton: { marginHorizontal: -8 },
});
