import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { runStepsSync } from '@domain/steps';
import { joinText } from '@domain/text/joinText';
import { useProfile } from '@/store/profile';
import { Icon } from '@/ui/Icon';
import { OptionPicker } from '@/ui/OptionPicker';
import type { Option } from '@/ui/options';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import type { ImportChoices } from '../importing/planImport';
import {
  FORMAT_NAMES,
  getFormatDescriptor,
  listFormatOptions,
  type FormatName,
} from '../tables/columnFormats';
import {
  getRoleDescriptor,
  listRoles,
  type ColumnRole,
  type TableKind,
} from '../tables/columnRoles';
import { formatColumnName, formatColumnSamples, type Table } from '../tables/table';
import {
  chooseFormat,
  chooseRole,
  createTableLayout,
  type TableChoices,
  type TableLayout,
} from '../tables/tableLayout';

const KIND_OPTIONS: Option<TableKind>[] = [
  { value: 'spots', label: 'Spots' },
  { value: 'catches', label: 'Catches' },
];

/** The format that the summary states beside a role. */
const SUMMARY_FORMATS: Partial<Record<ColumnRole, FormatName>> = {
  date: 'dateOrder',
  weight: 'weightUnit',
  length: 'lengthUnit',
  depth: 'depthUnit',
  latSubminutes: 'subminuteUnit',
  lonSubminutes: 'subminuteUnit',
};

type ChoiceRowProps<Value> = {
  title: string;
  subtitle?: string;
  options: Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
};

/** A row that shows the selected option and opens a picker of the others. */
export function ChoiceRow<Value>({ subtitle, ...pickerProps }: ChoiceRowProps<Value>) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { title, options, value } = pickerProps;
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Row
        title={title}
        subtitle={subtitle}
        value={selectedLabel}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <OptionPicker {...pickerProps} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

function formatRole({ formats }: TableLayout, role: ColumnRole): string {
  const formatName = SUMMARY_FORMATS[role];
  const option =
    formatName && listFormatOptions(formatName).find(({ value }) => value === formats[formatName]);
  return joinText([getRoleDescriptor(role).label, option?.label.toLowerCase()], ', ');
}

/** Says what each column that has values was taken for, and names the unused ones. */
export function ColumnSummary({ layout, onEdit }: { layout: TableLayout; onEdit(): void }) {
  const columns = layout.columns
    .filter(({ samples }) => samples.length > 0)
    .map((column) => ({
      index: column.index,
      name: formatColumnName(column),
      role: layout.roles[column.index],
    }));
  const unusedNames = columns.filter(({ role }) => !role).map(({ name }) => name);

  return (
    <Section title="Columns" variant="padded" action={{ label: 'Change', onPress: onEdit }}>
      {columns.map(
        ({ index, name, role }) =>
          role && (
            <View
              key={index}
              accessible
              aria-label={`${name} is read as ${formatRole(layout, role)}`}
              style={styles.mapping}
            >
              <Text variant="caption" style={styles.cell}>
                {name}
              </Text>
              <Icon name="arrow-right" size={16} color="tertiaryText" />
              <Text variant="label" style={styles.cell}>
                {formatRole(layout, role)}
              </Text>
            </View>
          ),
      )}
      <Text variant="caption">
        {unusedNames.length > 0
          ? `Not imported: ${unusedNames.join(', ')}`
          : 'No column is left out.'}
      </Text>
    </Section>
  );
}

type EditorProps = {
  fileName: string;
  tables: Table[];
  initialChoices: ImportChoices;
  onDone(choices: ImportChoices): void;
  onCancel(): void;
};

export function ColumnEditor({ fileName, tables, initialChoices, onDone, onCancel }: EditorProps) {
  const { units } = useProfile();
  const [choices, setChoices] = useState(initialChoices);
  const layout = useMemo(
    () => runStepsSync(createTableLayout(tables, choices, units)),
    [tables, choices, units],
  );
  const { tableIndex, kind, columns, roles, formats } = layout;
  const roleOptions: Option<ColumnRole | undefined>[] = [
    { value: undefined, label: 'Not imported' },
    ...listRoles(kind).map((role) => ({ value: role, label: getRoleDescriptor(role).label })),
  ];
  const formatNames = FORMAT_NAMES.filter((formatName) => formats[formatName]);
  // Back returns to the preview instead of closing the import.
  usePreventRemove(true, onCancel);

  /** Another sheet or kind has other columns, so their roles and formats are detected anew. */
  function selectTable(selection: Pick<TableChoices, 'tableIndex' | 'kind'>) {
    const isUnchanged = selection.tableIndex === tableIndex && (selection.kind ?? kind) === kind;
    if (!isUnchanged) setChoices({ fallbackPosition: choices.fallbackPosition, ...selection });
  }

  return (
    <Sheet
      title="Columns"
      subtitle={fileName}
      left={<HeaderButton label="Cancel" onPress={onCancel} />}
      right={<HeaderButton label="Done" variant="primary" onPress={() => onDone(choices)} />}
      onClose={onCancel}
    >
      <ScrollBody>
        {tables.length > 1 && (
          <Section>
            <ChoiceRow
              title="Sheet"
              options={tables.map(({ sheetName = '' }, index) => ({
                value: index,
                label: sheetName,
              }))}
              value={tableIndex}
              onSelect={(index) => selectTable({ tableIndex: index })}
            />
          </Section>
        )}
        <SegmentedControl
          label="Import as"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(newKind) => selectTable({ tableIndex, kind: newKind })}
        />
        <Section
          title="What each column holds"
          footer="To keep any other column, import it as Notes."
        >
          {columns
            .filter(({ samples }) => samples.length > 0)
            .map((column) => (
              <ChoiceRow
                key={column.index}
                title={formatColumnName(column)}
                subtitle={formatColumnSamples(column)}
                options={roleOptions}
                value={roles[column.index]}
                onSelect={(role) => setChoices(chooseRole(choices, layout, column.index, role))}
              />
            ))}
        </Section>
        {formatNames.length > 0 && (
          <Section title="How values are written">
            {formatNames.map((formatName) => (
              <ChoiceRow<string>
                key={formatName}
                title={getFormatDescriptor(formatName).label}
                options={listFormatOptions(formatName)}
                value={formats[formatName] ?? ''}
                onSelect={(value) => setChoices(chooseFormat(choices, formatName, value))}
              />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  mapping: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  cell: { flex: 1 },
});
