import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitUnitSymbol, type Quantity } from '@domain/units';
import { useProfile } from '@/store/profile';
import { KeypadKey } from '../KeypadKey';
import { Text } from '../Text';
import { TextInput } from '../TextInput';
import { FieldFrame, InlineField } from './FieldFrame';
import {
  createInputUnit,
  formatNumberRule,
  formatNumberInput,
  isIntegerSchema,
  parseNumberInput,
} from './numberInput';
import { useDraftText, useField, type Field, type FieldProps } from './useEditor';

type Props<Values> = FieldProps<Values, number> & {
  quantity?: Quantity;
  /** The unit of a number that is not converted, such as "hp". */
  suffix?: string;
  placeholder?: string;
  autoFocus?: boolean;
};

/** The user types in their own units; the form holds the stored unit. */
export function NumberField<Values>({
  editor,
  name,
  label,
  quantity,
  suffix,
  placeholder,
  autoFocus,
}: Props<Values>) {
  const field: Field<number> = useField(editor, name);
  const unit = createInputUnit(quantity, useProfile().units, suffix);
  const { text, setText } = useDraftText(field, {
    formatValue: (storedValue) => formatNumberInput(storedValue, unit),
    parseText: (typedText) => parseNumberInput(typedText, unit).storedValue,
  });
  const invalidMessage = formatNumberRule(label, text, field.valueSchema, unit);
  // The keys stay after a blur, so that the next field does not move under the user's thumb.
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const symbolParts = splitUnitSymbol(unit.symbol ?? '');
  // Without the parentheses, an empty length would read "Optional in".
  const emptyUnitText = placeholder ? unit.symbol : `(${unit.symbol})`;
  const unitText = text ? symbolParts.suffix : emptyUnitText;
  const hasTypedUnit = /[a-z"]/i.test(text);

  return (
    <FieldFrame editor={editor} name={name} invalidMessage={invalidMessage}>
      <InlineField label={label}>
        <TextInput
          aria-label={label}
          accessibilityHint={unit.symbol && `In ${unit.symbol}`}
          inputMode={isIntegerSchema(field.valueSchema) ? 'numeric' : 'decimal'}
          enterKeyHint="done"
          autoFocus={autoFocus}
          placeholder={placeholder ?? (field.isOptional ? 'Optional' : 'Required')}
          value={text && symbolParts.prefix + text}
          onChangeText={(typedText) => setText(typedText.replaceAll(symbolParts.prefix, ''))}
          onFocus={() => setHasBeenFocused(true)}
          style={styles.input}
        />
        {!!symbolParts.suffix && !hasTypedUnit && <Text variant="unit">{unitText}</Text>}
      </InlineField>
      {hasBeenFocused && unit.extraKeys.length > 0 && (
        <View style={styles.keys}>
          {unit.extraKeys.map((key) => (
            <KeypadKey
              key={key.label}
              label={key.label}
              style={styles.key}
              onPress={() => setText(key.applyKey(text))}
            />
          ))}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A fixed width keeps the layout from changing with the text.
  input: { flexGrow: 1, width: 72, textAlign: 'right', fontVariant: ['tabular-nums'] },
  keys: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8, paddingBottom: 8 },
  key: { flexGrow: 1 },
});
