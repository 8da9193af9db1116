import { useState } from 'react';
import { MINUTE_MS } from '@domain/durations';
import type { TimedPosition } from '@domain/geo';
import { formatDuration, formatTime } from '@domain/time/timeText';
import {
  calculateTrackOffsetMs,
  findTrackEndAt,
  listTrackGaps,
  trimTrack,
} from '@domain/tracks/trackParts';
import { StepSlider } from '@/conditions/layers/components/StepSlider';
import { MapPreview } from '@/map/components/MapPreview';
import { Banner } from '@/ui/Banner';
import { DateTimeField } from '@/ui/forms/DateFields';
import { NumberField } from '@/ui/forms/NumberField';
import type { EditorState } from '@/ui/forms/useEditor';
import { useNow } from '@/ui/hooks/useNow';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { useLoadedTrack } from '../hooks/useTripContents';
import { measureTrack } from '../trackRecords';
import { useTripDraft, type TripValues } from '../tripForm';
import { TripMapContent } from './TrackLayer';

function GapWarning({ points }: { points: readonly TimedPosition[] }) {
  const gapMs = listTrackGaps(points).reduce((sum, { durationMs }) => sum + durationMs, 0);
  if (gapMs === 0) return null;
  return (
    <Banner
      severity="warning"
      message={`The track has no GPS positions for ${formatDuration(gapMs)}, which counts as a straight line. Check the distance.`}
    />
  );
}

type Props = { editor: EditorState<TripValues>; tripId: string; timeZone: string };

/** The start, the end and the distance. Moving the end of a recorded trip trims its track. */
export function TimeFields({ editor, tripId, timeZone }: Props) {
  const nowMs = useNow();
  const { startAt, endAt, trackEndAt } = useTripDraft(editor);
  const { points } = useLoadedTrack({ id: tripId });
  const keptPoints = trimTrack(points, trackEndAt);
  const [isTrimming, setIsTrimming] = useState(false);

  function summarizeTrim(nextTrackEndAt: number | undefined): Partial<TripValues> {
    const initialValues = editor.getDefaultValues();
    if (nextTrackEndAt === initialValues.trackEndAt) return initialValues;
    const nextPoints = trimTrack(points, nextTrackEndAt);
    const { lat, lon } = nextPoints.at(-1) ?? {};
    return { distanceNm: measureTrack(nextPoints) ?? 0, endLat: lat, endLon: lon };
  }

  function updateTrim(times: Pick<TripValues, 'startAt' | 'endAt'>) {
    // The track can be loading, or not synchronized yet. An earlier trim then stays as it is.
    if (points.length === 0) return;
    const nextTrackEndAt = findTrackEndAt(points, times);
    if (times.endAt < times.startAt || nextTrackEndAt === trackEndAt) return;
    const summary = summarizeTrim(nextTrackEndAt);
    editor.setValue('trackEndAt', nextTrackEndAt);
    for (const name of ['distanceNm', 'endLat', 'endLon'] as const) {
      editor.setValue(name, summary[name]);
    }
  }

  function moveEndWithStart(nextStartAt: number, mode: 'date' | 'time') {
    // An end before the start has already been moved to the new date.
    if (mode !== 'date' || endAt < startAt) return;
    editor.setValue('endAt', Math.min(endAt + nextStartAt - startAt, nowMs));
  }

  const trackStartMs =
    (points[0]?.timeMs ?? 0) + calculateTrackOffsetMs(points, { startAt, endAt });
  const trackDurationMs = (points.at(-1)?.timeMs ?? 0) - (points[0]?.timeMs ?? 0);

  function setTrackMinuteCount(minuteCount: number) {
    const nextEndAt = Math.min(
      trackStartMs + minuteCount * MINUTE_MS,
      trackStartMs + trackDurationMs,
    );
    editor.setValue('endAt', nextEndAt);
    updateTrim({ startAt, endAt: nextEndAt });
  }

  const fieldProps = { editor, timeZone, maxTimeMs: nowMs };
  const maxMinuteCount = Math.ceil(trackDurationMs / MINUTE_MS);
  return (
    <>
      <Section>
        <DateTimeField {...fieldProps} name="startAt" label="Start" onChange={moveEndWithStart} />
        <DateTimeField
          {...fieldProps}
          name="endAt"
          label="End"
          onChange={(nextEndAt) => updateTrim({ startAt, endAt: nextEndAt })}
        />
        <NumberField editor={editor} name="distanceNm" label="Distance" quantity="distance" />
        {maxMinuteCount > 1 && !isTrimming && (
          <Row
            title={trackEndAt === undefined ? 'Trim Track' : 'Trim or Restore Track'}
            titleColor="action"
            onPress={() => setIsTrimming(true)}
          />
        )}
      </Section>
      {isTrimming && (
        <Section
          variant="padded"
          footer="Slide to where the trip ended. The rest of the track is hidden, and sliding back restores it."
        >
          <MapPreview accessibilityLabel="Trimmed track" positions={points}>
            <TripMapContent points={keptPoints} />
          </MapPreview>
          <StepSlider
            label="End of trip"
            valueText={formatTime(endAt, timeZone)}
            index={Math.min(Math.ceil((endAt - trackStartMs) / MINUTE_MS), maxMinuteCount)}
            stepCount={maxMinuteCount + 1}
            onChange={setTrackMinuteCount}
          />
        </Section>
      )}
      <GapWarning points={keptPoints} />
    </>
  );
}
