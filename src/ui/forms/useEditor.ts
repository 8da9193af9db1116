import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useController,
  useForm,
  useFormState,
  useWatch,
  type UseFormReturn,
} from 'react-hook-form';
import type { View } from 'react-native';
import { z } from 'zod';

/** An empty field is null here, because react-hook-form replaces undefined with the default. */
type FormValues = Record<string, unknown>;

type EditorSchema<Values> = z.ZodType<Values, FormValues> & { shape: Record<string, z.ZodType> };

/** Returns the message for `value` if it is invalid. */
type FieldRule = (value: unknown) => string | undefined;

export type EditorState<Values> = {
  form: UseFormReturn<FormValues, unknown, Values>;
  schema: EditorSchema<Values>;
  /** The mounted fields by name, for scrolling to an error. */
  fieldViews: Map<string, View>;
  /** Rules that depend on a mounted field's props. */
  fieldRules: Map<string, FieldRule>;
  /** Changes a field as if the user had edited it. */
  setValue<Name extends keyof Values & string>(name: Name, value: Values[Name] | undefined): void;
  /** Changes the values that count as unedited, for defaults that arrive after the first render. */
  setDefaultValues(values: Partial<Values>): void;
  /** Shows `values` as unedited. The other fields keep their state. */
  resetValues(values: FormValues): void;
  /** Returns the values that count as unedited. During render, use `useDefaultValues`. */
  getDefaultValues(): Partial<Values>;
};

/** The names of the fields of `Values` that hold a `Value`. */
type FieldName<Values, Value> = string &
  {
    [Name in keyof Values]-?: NonNullable<Values[Name]> extends Value ? Name : never;
  }[keyof Values];

export type FieldProps<Values, Value> = {
  editor: EditorState<Values>;
  name: NoInfer<FieldName<Values, Value>>;
  label: string;
};

function pickValues(names: string[], values: FormValues, emptyValue: null | undefined): FormValues {
  return Object.fromEntries(names.map((name) => [name, values[name] ?? emptyValue]));
}

/** Creates a form that `schema` validates. `defaultValues` is read on the first render. */
export function useEditor<Values extends FormValues>({
  schema,
  defaultValues = {},
}: {
  schema: EditorSchema<Values>;
  defaultValues?: NoInfer<Partial<Values>>;
}): EditorState<Values> {
  const names = Object.keys(schema.shape);
  const [fieldViews] = useState(() => new Map<string, View>());
  const [fieldRules] = useState(() => new Map<string, FieldRule>());
  const [initialValues] = useState(() => pickValues(names, defaultValues, null));
  const fullSchema = schema.superRefine((values, context) =>
    fieldRules.forEach((validateField, name) => {
      const message = validateField(values[name]);
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }),
  );
  // An issue keeps a message only if the schema declares one. Otherwise its field words it.
  const resolveValues = zodResolver(fullSchema, { error: () => '' });
  const form = useForm<FormValues, unknown, Values>({
    defaultValues: initialValues,
    resolver: (values, context, options) =>
      resolveValues(pickValues(names, values, undefined), context, options),
    shouldFocusError: false,
  });

  function setValue(name: string, value: unknown) {
    form.setValue(name, value ?? null, { shouldDirty: true });
    // A rule can involve several fields, so one change can resolve another field's error.
    if (names.some((fieldName) => form.getFieldState(fieldName).invalid)) void form.trigger();
  }

  function getDefaultValues() {
    return pickValues(names, form.formState.defaultValues ?? {}, undefined) as Partial<Values>;
  }

  function setDefaultValues(values: FormValues) {
    form.resetDefaultValues(pickValues(names, { ...initialValues, ...values }, null));
  }

  function resetValues(values: FormValues) {
    setDefaultValues({ ...getDefaultValues(), ...values });
    for (const [name, value] of Object.entries(values)) setValue(name, value);
  }

  return {
    form,
    schema,
    fieldViews,
    fieldRules,
    setValue,
    setDefaultValues,
    resetValues,
    getDefaultValues,
  };
}

/** Returns a field's current value, which is not yet validated. Unparsable number text is NaN. */
export function useFieldValue<Values, Name extends keyof Values & string>(
  editor: EditorState<Values>,
  name: Name,
): Values[Name] | undefined {
  const value = useWatch({ control: editor.form.control, name: name as string, exact: true });
  return (value ?? undefined) as Values[Name] | undefined;
}

/** Returns the values that count as unedited, which a sync can change while the editor is open. */
export function useDefaultValues<Values>(editor: EditorState<Values>): Partial<Values> {
  const { defaultValues = {} } = useFormState({ control: editor.form.control });
  return pickValues(Object.keys(defaultValues), defaultValues, undefined) as Partial<Values>;
}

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
