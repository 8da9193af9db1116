import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Position } from '@domain/geo';
import { Chip, Chips } from '@/ui/Chips';
import { SelectField } from '@/ui/forms/ChoiceFields';
import { useField, type Field, type FieldProps } from '@/ui/forms/useEditor';
import { KeypadKey } from '@/ui/KeypadKey';
import { OptionPicker } from '@/ui/OptionPicker';
import { SCREEN_MARGIN } from '@/ui/theme';
import { useSpeciesOptions, useSuggestedSpecies } from '../hooks/useSuggestions';

type Props<Values> = FieldProps<Values, string> & { position?: Position };

/** A searchable species picker that accepts free text. Recent species take one tap. */
export function SpeciesField<Values>({ position, ...props }: Props<Values>) {
  const field: Field<string> = useField(props.editor, props.name);
  const suggestedNames = useSuggestedSpecies(position);
  const options = useSpeciesOptions();
  return (
    <View>
      <SelectField {...props} options={options} allowsCustomText />
      <View style={styles.suggestions}>
        <Chips>
          {suggestedNames.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === field.value}
              onPress={() => field.setValue(name)}
            />
          ))}
        </Chips>
      </View>
    </View>
  );
}

function SpeciesPicker(props: { onSelect(species: string): void; onClose(): void }) {
  const options = useSpeciesOptions();
  return (
    <OptionPicker {...props} title="Species" options={options} createCustomValue={(text) => text} />
  );
}

type KeyProps = { style?: StyleProp<ViewStyle>; onSelect(species: string): void };

/** The last of a group of species keys. It opens the full list, which accepts free text. */
export function OtherSpeciesKey({ style, onSelect }: KeyProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <KeypadKey
        variant="words"
        label="Other…"
        accessibilityLabel="Other species"
        style={style}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <SpeciesPicker onSelect={onSelect} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
