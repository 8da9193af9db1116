import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SOLUNAR_RATING } from '@domain/astronomy/solunar';
import type { Readings } from '@domain/records/catches';
import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { MISSING_VALUE } from '@domain/text/numberText';
import { formatCompassPoint } from '@domain/units';
import { formatApproximateDepth } from '@/conditions/calculations/depth';
import { Button } from '@/ui/Button';
import { SegmentedField } from '@/ui/forms/ChoiceFields';
import { StackedField } from '@/ui/forms/FieldFrame';
import { NumberField } from '@/ui/forms/NumberField';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useUnits } from '@/ui/hooks/useUnits';
import { KeypadKey } from '@/ui/KeypadKey';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { StatCell, StatGrid } from '@/ui/StatCell';
import type { CatchValues } from '../../catchActions';
import { TIDE_STAGE_LABELS } from '../../catchText';
import { useCatchConditions } from '../../hooks/useCatchConditions';
import { pickReadings, type SnapshotKey } from '../../snapshots/snapshotLookup';

const TIDE_OPTIONS = Object.entries(TIDE_STAGE_LABELS).map(([value, label]) => ({ value, label }));
const WIND_DIRECTIONS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

const NUMBER_READINGS = {
  depthFt: { label: 'Depth', quantity: 'depth', icon: 'arrow-collapse-down' },
  sstF: { label: 'Water', quantity: 'temperature', icon: 'thermometer-water' },
  waveHeightFt: { label: 'Waves', quantity: 'height', icon: 'waves' },
  windKt: { label: 'Wind', quantity: 'windSpeed', icon: 'weather-windy' },
  pressureHpa: { label: 'Pressure', quantity: 'pressure', icon: 'gauge' },
} as const;

const STATUS_TEXTS = {
  loading: 'Loading conditions. You can save without waiting.',
  offline: 'Offline. Blanks are filled in when you reconnect, if data for that time exists.',
  failed: 'Some conditions couldn’t be loaded. Saltmark keeps trying after you save.',
  ready: 'From predictions, forecasts and satellite images for this time and location.',
};

const COMPUTED_TIDE_TEXT = 'The tide is computed from NOAA data.';
const EDITING_TEXT =
  'What you enter stays with this catch. Clear a value to go back to the recorded one.';

type NumberReadingName = keyof typeof NUMBER_READINGS;
type CatchEditorState = EditorState<CatchValues>;
type ReadingsProps = ReturnType<typeof useCatchConditions> & { editor: CatchEditorState };

function useEnteredReadings(editor: CatchEditorState): Readings {
  return pickReadings({
    tideStage: useFieldValue(editor, 'tideStage'),
    sstF: useFieldValue(editor, 'sstF'),
    waveHeightFt: useFieldValue(editor, 'waveHeightFt'),
    windKt: useFieldValue(editor, 'windKt'),
    windFromDeg: useFieldValue(editor, 'windFromDeg'),
    pressureHpa: useFieldValue(editor, 'pressureHpa'),
    depthFt: useFieldValue(editor, 'depthFt'),
  });
}

function ReadingCells({ editor, conditions, blankReasons }: ReadingsProps) {
  const { units, formatQuantity, formatQuantityParts } = useUnits();
  const entered = useEnteredReadings(editor);
  const readings = { ...conditions, ...entered };
  const { tideStage, tideHeightFt, windFromDeg, depthFt } = readings;

  function formatDetail(name: keyof Readings, blankReason: string) {
    if (readings[name] === undefined) return blankReason;
    return name in entered ? 'You entered this' : undefined;
  }

  function getCellProps(name: NumberReadingName) {
    const { label, icon, quantity } = NUMBER_READINGS[name];
    const detail = formatDetail(name, blankReasons[name === 'depthFt' ? 'depth' : 'weather']);
    return { label, icon, detail, ...formatQuantityParts(quantity, readings[name]) };
  }

  const wind = getCellProps('windKt');
  const isDepthCharted = depthFt !== undefined && entered.depthFt === undefined;
  return (
    <StatGrid>
      <StatCell
        label="Tide"
        icon="waves-arrow-up"
        value={tideStage ? TIDE_STAGE_LABELS[tideStage] : MISSING_VALUE}
        unit={tideHeightFt === undefined ? undefined : formatQuantity('tideHeight', tideHeightFt)}
        detail={formatDetail('tideStage', blankReasons.tide)}
      />
      <StatCell
        {...getCellProps('depthFt')}
        {...(isDepthCharted && { value: formatApproximateDepth(depthFt, units), unit: undefined })}
      />
      <StatCell {...getCellProps('sstF')} />
      <StatCell {...getCellProps('waveHeightFt')} />
      <StatCell
        {...wind}
        detail={joinText(
          [windFromDeg !== undefined && `From ${formatCompassPoint(windFromDeg)}`, wind.detail],
          '\n',
        )}
      />
      <StatCell {...getCellProps('pressureHpa')} />
    </StatGrid>
  );
}

function ReadingFields({ editor, conditions }: ReadingsProps) {
  const { formatQuantityParts } = useUnits();
  const windFromDeg = useFieldValue(editor, 'windFromDeg');

  function getFieldProps(name: NumberReadingName) {
    const { label, quantity } = NUMBER_READINGS[name];
    const placeholder = formatQuantityParts(quantity, conditions[name]).value;
    return { editor, name, label, quantity, placeholder };
  }

  return (
    <Section>
      <SegmentedField editor={editor} name="tideStage" label="Tide" options={TIDE_OPTIONS} />
      <NumberField {...getFieldProps('depthFt')} />
      <NumberField {...getFieldProps('sstF')} />
      <NumberField {...getFieldProps('waveHeightFt')} />
      <NumberField {...getFieldProps('windKt')} />
      <StackedField label="Wind from">
        <View style={styles.directions}>
          {WIND_DIRECTIONS_DEG.map((directionDeg) => (
            <KeypadKey
              key={directionDeg}
              label={formatCompassPoint(directionDeg)}
              isSelected={directionDeg === windFromDeg}
              style={styles.direction}
              onPress={() =>
                editor.setValue(
                  'windFromDeg',
                  directionDeg === windFromDeg ? undefined : directionDeg,
                )
              }
            />
          ))}
        </View>
      </StackedField>
      <NumberField {...getFieldProps('pressureHpa')} />
    </Section>
  );
}

type Props = { editor: CatchEditorState; snapshotKey: SnapshotKey; original?: Catch };

export function CatchConditionsSection({ editor, snapshotKey, original }: Props) {
  const result = useCatchConditions(snapshotKey, useFieldValue(editor, 'spotId'), original);
  const { conditions, status, retryDownloads } = result;
  const [isEditing, setIsEditing] = useState(false);
  const sourceText = joinText(
    [STATUS_TEXTS[status], conditions.isTideComputed && COMPUTED_TIDE_TEXT],
    ' ',
  );

  return (
    <Section
      title="Conditions"
      variant="plain"
      footer={isEditing ? EDITING_TEXT : sourceText}
      action={isEditing ? undefined : { label: 'Edit Values', onPress: () => setIsEditing(true) }}
    >
      {isEditing ? (
        <ReadingFields {...result} editor={editor} />
      ) : (
        <ReadingCells {...result} editor={editor} />
      )}
      <Section>
        <Row
          title={conditions.moonPhase}
          subtitle={`Fish activity ${conditions.solunarRating} of ${MAX_SOLUNAR_RATING}, as a guide only`}
        />
      </Section>
      {status === 'failed' && (
        <Button variant="secondary" label="Try Again" onPress={retryDownloads} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  directions: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 8, marginHorizontal: -2 },
  direction: { width: '25%' },
});
