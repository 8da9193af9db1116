import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import { Chip, Chips } from '@/ui/Chips';
import { SelectField } from '@/ui/forms/ChoiceFields';
import { useField, type Field, type FieldProps } from '@/ui/forms/useEditor';
import { SCREEN_MARGIN } from '@/ui/theme';
import { useSpeciesSuggestions } from '../hooks/useSuggestions';

type Props<Values> = FieldProps<Values, string> & { position?: Position };

/** A searchable species picker that accepts free text. Recent species take one tap. */
export function SpeciesField<Values>({ position, ...props }: Props<Values>) {
  const field: Field<string> = useField(props.editor, props.name);
  const { suggestedNames, options } = useSpeciesSuggestions(position);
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

const styles = StyleSheet.create({
  suggestions: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
