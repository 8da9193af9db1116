import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionPicker } from '../OptionPicker';
import type { Option } from '../options';
import { Row, SwitchRow, type RowProps } from '../Row';
import { SegmentedControl } from '../SegmentedControl';
import { FieldFrame, StackedField } from './FieldFrame';
import { formatTextRule } from './TextField';
import { useField, type Field, type FieldProps } from './useEditor';

type SwitchFieldProps<Values> = FieldProps<Values, boolean> &
  Pick<RowProps, 'subtitle' | 'icon' | 'iconColor'>;

export function SwitchField<Values>({
  editor,
  name,
  label,
  ...rowProps
}: SwitchFieldProps<Values>) {
  const field: Field<boolean> = useField(editor, name);
  return (
    <FieldFrame editor={editor} name={name} invalidMessage={`${label} is required`}>
      <SwitchRow
        {...rowProps}
        title={label}
        isOn={field.value ?? false}
        onChange={field.setValue}
      />
    </FieldFrame>
  );
}

type OptionFieldProps<Values> = FieldProps<Values, string> & { options: readonly Option<string>[] };

/** In an optional field, pressing the selected segment clears it. */
export function SegmentedField<Values>({ editor, name, label, options }: OptionFieldProps<Values>) {
  const field: Field<string> = useField(editor, name);
  const selectValue = (value: string) =>
    field.setValue(field.isOptional && value === field.value ? undefined : value);

  return (
    <FieldFrame editor={editor} name={name} invalidMessage={`${label} is required`}>
      <StackedField label={label}>
        <View style={styles.segments}>
          <SegmentedControl
            label={label}
            options={options}
            value={field.value}
            onChange={selectValue}
          />
        </View>
      </StackedField>
    </FieldFrame>
  );
}

type SelectFieldProps<Values> = OptionFieldProps<Values> & { allowsCustomText?: boolean };

const EMPTY_OPTION: Option<string | undefined> = { value: undefined, label: 'None' };

export function SelectField<Values>({
  editor,
  name,
  label,
  options,
  allowsCustomText,
}: SelectFieldProps<Values>) {
  const field: Field<string> = useField(editor, name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const allOptions = field.isOptional ? [EMPTY_OPTION, ...options] : options;
  const selectedOption = allOptions.find(({ value }) => value === field.value);
  const customText = allowsCustomText ? field.value : undefined;

  return (
    <FieldFrame editor={editor} name={name} invalidMessage={formatTextRule(label, field)}>
      <Row
        title={label}
        value={selectedOption?.label ?? customText ?? 'Choose'}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          title={label}
          options={allOptions}
          value={field.value}
          onSelect={field.setValue}
          onClose={() => setIsPickerOpen(false)}
          createCustomValue={allowsCustomText ? (text) => text : undefined}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  segments: { paddingTop: 8, paddingBottom: 12 },
});
