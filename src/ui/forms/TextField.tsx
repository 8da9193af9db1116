import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { z } from 'zod';
import { formatNumber } from '@domain/text/numberText';
import { createSearchKey, createSearchMatcher } from '@domain/text/searchText';
import { Chip, Chips } from '../Chips';
import { TextInput } from '../TextInput';
import { FieldFrame, StackedField } from './FieldFrame';
import { useDraftText, useField, type Field, type FieldProps } from './useEditor';

const MAX_SUGGESTION_COUNT = 8;

/** Explains why the field's schema would reject its value. */
export function formatTextRule(label: string, { value, valueSchema }: Field<string>): string {
  if (value === undefined) return `${label} is required`;
  const maxLength = valueSchema instanceof z.ZodString ? valueSchema.maxLength : null;
  return maxLength !== null && value.length > maxLength
    ? `${label} must be ${formatNumber(maxLength)} characters or fewer`
    : `${label} isn’t valid`;
}

function filterSuggestions(suggestions: readonly string[], text = ''): string[] {
  const isMatch = createSearchMatcher(text);
  return suggestions
    .filter((suggestion) => suggestion !== text && isMatch(createSearchKey(suggestion)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

type Props<Values> = FieldProps<Values, string> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'style'> & {
    ref?: Ref<NativeTextInput>;
    suggestions?: readonly string[];
    /** Disables trimming, for a password. */
    keepsWhitespace?: boolean;
    trailing?: ReactNode;
  };

/** The form receives trimmed text, or undefined when the field is empty. */
export function TextField<Values>({
  editor,
  name,
  label,
  suggestions,
  keepsWhitespace,
  trailing,
  ...inputProps
}: Props<Values>) {
  const field: Field<string> = useField(editor, name);
  const { text, setText } = useDraftText(field, {
    formatValue: (value) => value ?? '',
    parseText: (typedText) => (keepsWhitespace ? typedText : typedText.trim()) || undefined,
  });
  const visibleSuggestions = suggestions ? filterSuggestions(suggestions, field.value) : [];

  return (
    <FieldFrame editor={editor} name={name} invalidMessage={formatTextRule(label, field)}>
      <StackedField label={label}>
        <View style={styles.inputRow}>
          <TextInput
            aria-label={label}
            placeholder={field.isOptional ? 'Optional' : 'Required'}
            {...inputProps}
            value={text}
            onChangeText={setText}
            style={[styles.input, inputProps.multiline && styles.multiline]}
          />
          {!!trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {visibleSuggestions.length > 0 && (
          <View style={styles.suggestions}>
            <Chips>
              {visibleSuggestions.map((suggestion) => (
                <Chip key={suggestion} label={suggestion} onPress={() => setText(suggestion)} />
              ))}
            </Chips>
          </View>
        )}
      </StackedField>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'center', marginTop: -4 },
  input: { flex: 1 },
  multiline: { minHeight: 88, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
  trailing: { marginRight: -10 },
  suggestions: { paddingBottom: 8 },
});
