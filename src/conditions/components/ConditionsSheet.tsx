import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isReferenceStation } from '@domain/conditions/stations';
import type { Position } from '@domain/geo';
import { formatCoordinates } from '@domain/text/coordinateText';
import { joinText } from '@domain/text/joinText';
import { addDays } from '@domain/time/localDates';
import { formatDateTime, formatTime } from '@domain/time/timeText';
import { getZoneLabel } from '@domain/time/timeZones';
import { useProfile } from '@/store/profile';
import { Button, IconButton } from '@/ui/Button';
import { useUnits } from '@/ui/hooks/useUnits';
import { ScrollBody } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import { LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { MAX_FIXED_TEXT_SCALE, MIN_TARGET_SIZE } from '@/ui/theme';
import { combineRequests } from '../cache/conditionsState';
import { useConditions } from '../cache/useConditions';
import type { LocationTime } from '../calculations/locationTime';
import { createOutlookLookup } from '../calculations/outlook';
import type { PointDay } from '../calculations/pointDay';
import { getBuoysKey } from '../calculations/requiredKeys';
import { useDepth } from '../hooks/useDepth';
import { useLocationTime } from '../hooks/useLocationTime';
import { usePointTile } from '../hooks/useMarinePoint';
import { usePointDay } from '../hooks/usePointDay';
import { useTimeSelection, type TimeSelection } from '../hooks/useTimeSelection';
import { useZoneConditions } from '../hooks/useZoneConditions';
import { DaySections } from './DayConditions';
import { OutlookSummary } from './summary/OutlookSummary';
import { ReadingsCard } from './summary/ReadingsCard';
import { DayPicker } from './timeline/DayPicker';
import { CombinedUpdateStatus } from './UpdateStatus';

function TimeBar({ selection, time }: { selection: TimeSelection; time: LocationTime }) {
  const { timeMs, date, isNow, selectTime, selectDate } = selection;
  const { nowMs, timeZone, phoneTimeZone } = time;
  const timeText = isNow
    ? `Now, ${formatTime(nowMs, timeZone)}`
    : formatDateTime(timeMs, timeZone, nowMs);
  return (
    <View style={styles.timeBar}>
      <Text
        role="heading"
        variant="headline"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={styles.timeText}
      >
        {joinText([timeText, getZoneLabel(timeMs, timeZone, phoneTimeZone)], ' ')}
      </Text>
      {!isNow && (
        <Button
          variant="secondary"
          label="Now"
          accessibilityLabel="Back to Now"
          maxTextScale={MAX_FIXED_TEXT_SCALE}
          style={styles.nowButton}
          onPress={() => selectTime(null)}
        />
      )}
      <IconButton
        icon="chevron-left"
        label="Previous day"
        onPress={() => selectDate(addDays(date, -1))}
      />
      <IconButton
        icon="chevron-right"
        label="Next day"
        onPress={() => selectDate(addDays(date, 1))}
      />
    </View>
  );
}

/**
 * Renders the `children` of a new `day` after the summary, in slices that a touch can interrupt.
 * Any other change is immediate, or the timeline's cursor would jump back at the end of a drag.
 */
function DeferredSections({ day, children }: { day: PointDay; children: ReactNode }) {
  const shownDay = useDeferredValue<PointDay | null>(day, null);
  const isPending = shownDay !== day;
  const deferredChildren = useDeferredValue(children, <LoadingState />);
  // A drag along the previous date's timeline would select that date again.
  const pointerEvents = shownDay?.date === day.date ? 'auto' : 'none';
  return (
    <View aria-busy={isPending} style={[styles.sections, { pointerEvents }]}>
      {isPending ? deferredChildren : children}
    </View>
  );
}

type Props = {
  title: string;
  headerButtons?: ReactNode;
  position: Position;
  /** The user's own sounding, which replaces the model's depth. */
  depthFt?: number;
  /** Overrides the nearest tide station. */
  tideStationId?: string;
  onTideStationChange(stationId: string): void;
  onEditLimits(): void;
  /** Rendered directly after the summary. */
  renderActions?(selection: TimeSelection): ReactNode;
  /** Rendered last. */
  children?: ReactNode;
};

/** The conditions at one position and one time. Sources load and fail separately. */
export function ConditionsSheet(props: Props) {
  const { position, depthFt, tideStationId } = props;
  const { formatQuantity } = useUnits();
  const limits = useProfile();
  const time = useLocationTime(position);
  const selection = useTimeSelection(time);
  const { timeMs, date } = selection;

  const { day, sst, requests } = usePointDay(position, date, time, tideStationId);
  const { tideStation } = day;
  const isLand = day.point.surface === 'land';
  const zoneConditions = useZoneConditions(position, time);
  const depth = useDepth(isLand || depthFt !== undefined ? undefined : position);
  const sstForecast = usePointTile('sstForecast', position);
  const chlorophyll = usePointTile('chlorophyll', position);
  const clarity = usePointTile('clarity', position);
  const buoys = useConditions(isLand ? undefined : getBuoysKey(position));
  const hasGauge = tideStation && isReferenceStation(tideStation);
  const gauge = useConditions(
    hasGauge ? { type: 'waterLevel', stationId: tideStation.id } : undefined,
  );

  const getOutlook = createOutlookLookup(day.position, day.point, zoneConditions.reports, limits);
  const depthText = depthFt === undefined ? depth.text : formatQuantity('depth', depthFt);

  return (
    <Sheet
      title={props.title}
      subtitle={joinText([formatCoordinates(position), depthText])}
      left={props.headerButtons}
      toolbar={<TimeBar selection={selection} time={time} />}
    >
      <ScrollBody contentContainerStyle={styles.body}>
        <View style={styles.group}>
          <OutlookSummary
            day={day}
            timeMs={timeMs}
            time={time}
            getOutlook={getOutlook}
            forecastStatus={requests.forecast.status}
            zoneConditions={zoneConditions}
            onEditLimits={props.onEditLimits}
          />
          <ReadingsCard
            day={day}
            timeMs={timeMs}
            time={time}
            sstEntry={sst.entry}
            sstForecastTile={sstForecast.entry?.payload}
          />
          <CombinedUpdateStatus
            nowMs={time.nowMs}
            requests={{
              ...requests,
              advisories: zoneConditions.request,
              water: combineRequests(sst, sstForecast, chlorophyll, clarity),
              depth: depth.request,
              buoys,
              'tide gauge': gauge,
            }}
          />
        </View>
        {props.renderActions?.(selection)}
        <DeferredSections day={day}>
          <DayPicker
            date={date}
            time={time}
            getOutlook={getOutlook}
            onChange={selection.selectDate}
          />
          <DaySections
            day={day}
            timeMs={timeMs}
            time={time}
            forecast={requests.forecast}
            zoneConditions={zoneConditions}
            water={{ sst, sstForecast, chlorophyll, clarity }}
            buoys={buoys}
            waterLevel={gauge.entry?.payload}
            onTimeChange={selection.selectTime}
            onTideStationChange={props.onTideStationChange}
          />
          {props.children}
        </DeferredSections>
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Negative margins let the 44-point targets overlap the empty space around them.
  timeBar: { flexDirection: 'row', alignItems: 'center', marginVertical: -4, marginRight: -8 },
  timeText: { flex: 1 },
  nowButton: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  body: { paddingTop: 8, gap: 12 },
  sections: { gap: 12 },
  group: { gap: 8 },
});
