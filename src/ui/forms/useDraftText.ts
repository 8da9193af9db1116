import { useState } from 'react';
import type { Field } from './useField';

type TextCodec<Value> = {
  formatValue(value: Value | undefined): string;
  parseText(text: string): Value | undefined;
};

/**
 * Keeps the text exactly as typed while the form holds its parsed value. A value set from
 * elsewhere replaces the text. Formatting rounds, so the initial text always represents the
 * initial value.
 */
export function useDraftText<Value>(
  field: Field<Value>,
  { formatValue, parseText }: TextCodec<Value>,
) {
  const [initialValue] = useState(field.value);
  const [draft, setDraft] = useState<{ text: string; value: Value | undefined }>();

  function setText(text: string) {
    const value = text === formatValue(initialValue) ? initialValue : parseText(text);
    setDraft({ text, value });
    field.setValue(value);
  }

  const text = draft && Object.is(draft.value, field.value) ? draft.text : formatValue(field.value);
  return { text, setText };
}
