import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import { SPOT_COLORS, SPOT_SYMBOLS } from '@domain/records/spots';
import { formatCoordinates } from '@domain/text/coordinateText';
import { LocationPicker } from '@/map/components/LocationPicker';
import type { MarkerGlyph } from '@/map/markerGroups';
import { useRecords } from '@/store/useRecords';
import { SwitchField } from '@/ui/forms/ChoiceFields';
import { FieldFrame, InlineField } from '@/ui/forms/FieldFrame';
import { NumberField } from '@/ui/forms/NumberField';
import { TextField } from '@/ui/forms/TextField';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { IconDisc } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { PRESSED_OPACITY, useTheme } from '@/ui/theme';
import type { SpotValues } from '../spotActions';
import { formatSpotColor, formatSpotSymbol, getSpotGlyph } from '../spotAppearance';
import { listSpotGroups } from '../spotList';

type Props = { editor: EditorState<SpotValues> };

function PositionField({ editor }: Props) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lat = useFieldValue(editor, 'lat');
  const lon = useFieldValue(editor, 'lon');
  const position = lat === undefined || lon === undefined ? undefined : { lat, lon };

  function setPosition(pickedPosition: Position) {
    editor.setValue('lat', pickedPosition.lat);
    editor.setValue('lon', pickedPosition.lon);
  }

  return (
    <FieldFrame editor={editor} name="lat" invalidMessage="Choose a position">
      <Row
        icon="map-marker"
        iconColor="spots"
        title="Position"
        subtitle={position ? formatCoordinates(position) : 'Pick on the map or type coordinates'}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <LocationPicker
          title="Spot Position"
          initialPosition={position}
          onPick={setPosition}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

type GlyphChoicesProps<Value> = {
  label: string;
  /** The choices after the default one, whose value is undefined. */
  values: readonly Value[];
  selectedValue: Value | undefined;
  formatValue(value: NoInfer<Value> | undefined): string;
  getGlyph(value: Value | undefined): MarkerGlyph;
  onSelect(value: Value | undefined): void;
};

function GlyphChoices<Value>({
  label,
  values,
  selectedValue,
  formatValue,
  getGlyph,
  onSelect,
}: GlyphChoicesProps<Value>) {
  const { colors } = useTheme();
  return (
    <View>
      <InlineField label={label}>
        <Text variant="unit">{formatValue(selectedValue)}</Text>
      </InlineField>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {[undefined, ...values].map((value) => (
          <Pressable
            key={formatValue(value)}
            role="radio"
            aria-label={formatValue(value)}
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [styles.choice, pressed && { opacity: PRESSED_OPACITY }]}
          >
            <View style={[styles.ring, value === selectedValue && { borderColor: colors.action }]}>
              <IconDisc name={getGlyph(value).icon} color={getGlyph(value).color} size={36} />
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

/** Each choice shows the marker that it would give. */
function MarkerSection({ editor }: Props) {
  const symbol = useFieldValue(editor, 'symbol');
  const color = useFieldValue(editor, 'color');
  const isNight = useTheme().mode === 'night';
  return (
    <Section footer={isNight ? 'The Night theme shows every color as red.' : undefined}>
      <GlyphChoices
        label="Symbol"
        values={SPOT_SYMBOLS}
        selectedValue={symbol}
        formatValue={formatSpotSymbol}
        getGlyph={(value) => getSpotGlyph({ symbol: value, color })}
        onSelect={(value) => editor.setValue('symbol', value)}
      />
      <GlyphChoices
        label="Color"
        values={SPOT_COLORS}
        selectedValue={color}
        formatValue={formatSpotColor}
        getGlyph={(value) => getSpotGlyph({ symbol, color: value })}
        onSelect={(value) => editor.setValue('color', value)}
      />
    </Section>
  );
}

export function SpotFields({ editor, autoFocus }: Props & { autoFocus?: boolean }) {
  const groups = listSpotGroups(useRecords('spots'));
  return (
    <>
      <Section>
        <TextField
          editor={editor}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoFocus={autoFocus}
        />
        <PositionField editor={editor} />
        <NumberField editor={editor} name="depthFt" label="Depth" quantity="depth" />
        <TextField
          editor={editor}
          name="note"
          label="Note"
          placeholder="Bottom, best tide, what bites"
          multiline
        />
      </Section>
      <Section>
        <TextField
          editor={editor}
          name="group"
          label="Group"
          autoCapitalize="words"
          suggestions={groups}
        />
        <SwitchField editor={editor} name="isFavorite" label="Favorite" />
      </Section>
      <MarkerSection editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 4, paddingBottom: 10 },
  choice: { width: '20%', alignItems: 'center', paddingVertical: 2 },
  ring: { padding: 2, borderWidth: 3, borderRadius: 23, borderColor: 'transparent' },
});
