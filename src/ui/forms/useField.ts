import { useController } from 'react-hook-form';
import { z } from 'zod';
import type { EditorState } from './useEditor';

export type Field<Value> = {
  value: Value | undefined;
  setValue(value: Value | undefined): void;
  isOptional: boolean;
  /** The field's schema without its optional wrapper. */
  valueSchema: unknown;
  /** Returns the schema's own message, else `defaultMessage`, or undefined if the field is valid. */
  getError(defaultMessage: string): string | undefined;
};

/** Connects a field component to one value of the form. */
export function useField<Value, Values>(editor: EditorState<Values>, name: string): Field<Value> {
  const { field, fieldState } = useController({ control: editor.form.control, name });
  const { error } = fieldState;
  const declaredSchema = editor.schema.shape[name];
  const isOptional = declaredSchema instanceof z.ZodOptional;

  return {
    value: (field.value ?? undefined) as Value | undefined,
    // `FieldProps` has already checked that the field `name` holds a `Value`.
    setValue: (value) => editor.setValue(name as never, value as never),
    isOptional,
    valueSchema: isOptional ? declaredSchema.unwrap() : declaredSchema,
    getError: (defaultMessage) => error && (error.message || defaultMessage),
  };
}
