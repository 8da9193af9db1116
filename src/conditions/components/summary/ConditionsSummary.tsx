import { StyleSheet, View } from 'react-native';
import type { Station } from '@domain/conditions/stations';
import { useUnits } from '@/ui/hooks/useUnits';
import { describeWaveCell } from '../../calculations/conditionsText';
import { formatTimeZoneNote, type LocationTime } from '../../calculations/locationTime';
import type { MarinePointData } from '../../hooks/useMarinePoint';
import type { ZoneConditions } from '../../hooks/useZoneConditions';
import { UpdateStatus } from '../UpdateStatus';
import { AdvisoryLine } from './AdvisoryLine';
import { NoticeLine } from './NoticeLine';
import { SummaryCard } from './SummaryCard';

type Props = {
  data: MarinePointData;
  /** Absent inland, where no marine zone applies. */
  zoneConditions?: ZoneConditions;
  tideStation?: Station;
  time: LocationTime;
};

/** The facts that decide whether to go. */
export function ConditionsSummary({ data, zoneConditions, tideStation, time }: Props) {
  const { units } = useUnits();
  return (
    <View style={styles.summary}>
      {zoneConditions && <AdvisoryLine zoneConditions={zoneConditions} time={time} />}
      {data.point.surface === 'land' && (
        <NoticeLine icon="terrain" color="secondaryText" title="No marine data at this point" />
      )}
      <SummaryCard data={data} tideStation={tideStation} time={time} />
      <UpdateStatus
        subject="present conditions"
        data={data}
        nowMs={time.nowMs}
        notes={[describeWaveCell(data.point, units), formatTimeZoneNote(time)]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
});
