import { MINUTE_MS } from '@domain/durations';
import { formatCoordinates } from '@domain/text/coordinateText';
import type { LocalDate } from '@domain/time/localDates';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { SpeciesField } from '@/catches/components/SpeciesInputs';
import { useSuggestions } from '@/catches/hooks/useSuggestions';
import { DayConditions } from '@/conditions/components/DayConditions';
import { useSortedSpots } from '@/spots/hooks/useSortedSpots';
import type { SpotValues } from '@/spots/spotActions';
import { useRecord, useRecords } from '@/store/useRecords';
import { Button, IconButton } from '@/ui/Button';
import { InstantPicker } from '@/ui/DatePicker';
import { SegmentedField, SelectField } from '@/ui/forms/ChoiceFields';
import { DateField } from '@/ui/forms/DateFields';
import { InlineField } from '@/ui/forms/FieldFrame';
import { TextField } from '@/ui/forms/TextField';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import type { Option } from '@/ui/options';
import { Section } from '@/ui/Section';
import { formatWindowTime } from '../bestTimes/windowText';
import { AssessmentDetails, ForecastGuard } from '../forecast/AssessmentViews';
import { useAssessment } from '../forecast/useSiteConditions';
import { NEW_SPOT_ID, OUTCOME_OPTIONS, type PlanValues } from '../planForm';
import { getMinuteOfDay, getPlanVisit } from '../planTime';
import { CopyFromCatchRow } from './CopyFromCatchRow';

const DEFAULT_START_MINUTE = 6 * 60;
const DEFAULT_END_MINUTE = 12 * 60;

type PickerProps = { label: string; minute: number; onChange(minute: number): void };

/** A clock time has no date or zone, so the picker edits it on the first day of the epoch, in UTC. */
function ClockTimePicker({ label, minute, onChange }: PickerProps) {
  return (
    <InstantPicker
      mode="time"
      timeZone="UTC"
      timeMs={minute * MINUTE_MS}
      accessibilityLabel={label}
      onChange={(timeMs) => onChange(getMinuteOfDay(timeMs, 'UTC'))}
    />
  );
}

function WindowField({ editor }: { editor: EditorState<PlanValues> }) {
  const startMinute = useFieldValue(editor, 'windowStartMinute');
  const endMinute = useFieldValue(editor, 'windowEndMinute');

  function setWindow(nextStartMinute: number | undefined, nextEndMinute: number | undefined) {
    editor.setValue('windowStartMinute', nextStartMinute);
    editor.setValue('windowEndMinute', nextEndMinute);
  }

  if (startMinute === undefined || endMinute === undefined) {
    return (
      <InlineField label="Time">
        <Button
          variant="plain"
          label="Add"
          accessibilityLabel="Add Time"
          onPress={() => setWindow(DEFAULT_START_MINUTE, DEFAULT_END_MINUTE)}
        />
      </InlineField>
    );
  }
  return (
    <InlineField label="Time">
      <ClockTimePicker
        label="Start time"
        minute={startMinute}
        onChange={(minute) => setWindow(minute, endMinute)}
      />
      <ClockTimePicker
        label="End time"
        minute={endMinute}
        onChange={(minute) => setWindow(startMinute, minute)}
      />
      <IconButton
        icon="close-circle"
        color="tertiaryText"
        label="Clear Time"
        onPress={() => setWindow(undefined, undefined)}
      />
    </InlineField>
  );
}

function useSpotOptions(selectedId: string | undefined, hasNewSpot: boolean): Option<string>[] {
  const spots = useSortedSpots(null);
  const options = spots.map(({ id, name }) => ({ value: id, label: name }));
  if (hasNewSpot) options.unshift({ value: NEW_SPOT_ID, label: 'New spot' });
  if (selectedId && !options.some(({ value }) => value === selectedId)) {
    options.unshift({ value: selectedId, label: 'Deleted spot' });
  }
  return options;
}

function formatSpotHint(spot: SpotValues | undefined, isNewSpot: boolean): string | undefined {
  if (!spot) return 'Choose a spot to see that day’s tides, solunar periods and forecast.';
  return isNewSpot
    ? `${formatCoordinates(spot)}\nAdded to your saved spots with this plan.`
    : undefined;
}

type ForecastProps = { editor: EditorState<PlanValues>; spot: SpotValues; date: LocalDate };

/** The present forecast for the time in the form. Renders nothing once that time has passed. */
function PlanForecast({ editor, spot, date }: ForecastProps) {
  const windowStartMinute = useFieldValue(editor, 'windowStartMinute');
  const windowEndMinute = useFieldValue(editor, 'windowEndMinute');
  const visits = [getPlanVisit({ date, windowStartMinute, windowEndMinute }, spot)] as const;
  const { assessment, request, nowMs } = useAssessment(visits);
  if (!assessment) return null;

  const title = `Forecast for ${formatWindowTime(visits[0], getLocationTimeZone(spot))}`;
  return (
    <ForecastGuard request={request} nowMs={nowMs}>
      <Section title={title} variant="padded">
        <AssessmentDetails assessment={assessment} />
      </Section>
    </ForecastGuard>
  );
}

type Props = { editor: EditorState<PlanValues>; newSpot?: SpotValues };

export function PlanFields({ editor, newSpot }: Props) {
  const date = useFieldValue(editor, 'date');
  const spotId = useFieldValue(editor, 'spotId');
  const savedSpot = useRecord('spots', spotId);
  const isNewSpot = spotId === NEW_SPOT_ID;
  const spot = isNewSpot ? newSpot : savedSpot;
  const spotOptions = useSpotOptions(spotId, newSpot !== undefined);
  const hasCatches = useRecords('catches').length > 0;
  const baits = useSuggestions('bait');
  const techniques = useSuggestions('technique');

  return (
    <>
      {spot && !!date && <PlanForecast editor={editor} spot={spot} date={date} />}
      <Section footer={formatSpotHint(spot, isNewSpot)}>
        <DateField editor={editor} name="date" label="Date" />
        <WindowField editor={editor} />
        <SelectField editor={editor} name="spotId" label="Spot" options={spotOptions} />
        {isNewSpot && (
          <TextField
            editor={editor}
            name="newSpotName"
            label="Spot name"
            placeholder={newSpot?.name}
            autoCapitalize="words"
            selectTextOnFocus
          />
        )}
      </Section>
      <Section>
        {hasCatches && <CopyFromCatchRow editor={editor} />}
        <SpeciesField editor={editor} name="species" label="Target species" position={spot} />
        <TextField editor={editor} name="bait" label="Bait" suggestions={baits} />
        <TextField editor={editor} name="technique" label="Technique" suggestions={techniques} />
        <TextField editor={editor} name="conditionsNote" label="Conditions notes" multiline />
        <SegmentedField editor={editor} name="outcome" label="Outcome" options={OUTCOME_OPTIONS} />
      </Section>
      {spot && !!date && (
        <DayConditions position={spot} date={date} tideStationId={savedSpot?.tideStationId} />
      )}
    </>
  );
}
