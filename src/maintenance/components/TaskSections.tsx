import type { z } from 'zod';
import type { EngineLog } from '@domain/boats/engineLog';
import { getEngineFieldName } from '@domain/boats/engines';
import type { ServiceItem } from '@domain/records/collections';
import { serviceItemFields } from '@domain/records/maintenance';
import { formatHoursLabel } from '@/boats/boatText';
import { DateField } from '@/ui/forms/DateFields';
import { FieldFrame } from '@/ui/forms/FieldFrame';
import { NumberField } from '@/ui/forms/NumberField';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useToday } from '@/ui/hooks/useNow';
import { SwitchRow } from '@/ui/Row';
import { Section } from '@/ui/Section';

type SwitchListProps<Id> = {
  title: string;
  footer?: string;
  rows: { id: Id; title: string; subtitle?: string }[];
  selectedIds: Id[];
  onChange(selectedIds: Id[]): void;
};

export function SwitchList<Id extends string | number>({
  title,
  footer,
  rows,
  selectedIds,
  onChange,
}: SwitchListProps<Id>) {
  const action = rows.every(({ id }) => selectedIds.includes(id))
    ? { label: 'Select None', onPress: () => onChange([]) }
    : { label: 'Select All', onPress: () => onChange(rows.map(({ id }) => id)) };

  function setSelected(id: Id, isSelected: boolean) {
    onChange(isSelected ? [...selectedIds, id] : selectedIds.filter((otherId) => otherId !== id));
  }

  return (
    <Section title={title} footer={footer} action={rows.length > 1 ? action : undefined}>
      {rows.map(({ id, ...texts }) => (
        <SwitchRow
          key={id}
          {...texts}
          isOn={selectedIds.includes(id)}
          onChange={(isOn) => setSelected(id, isOn)}
        />
      ))}
    </Section>
  );
}

/** The values that the tasks of a starter schedule have in common. */
export const commonTaskFields = serviceItemFields.omit({
  boatId: true,
  task: true,
  intervalHours: true,
  intervalDays: true,
});

type Props = {
  editor: EditorState<z.infer<typeof commonTaskFields>>;
  engines: readonly EngineLog[];
  footer: string;
};

/** Renders nothing for a boat with one engine. */
export function EnginesSection({ editor, engines, footer }: Props) {
  const engineNumbers = useFieldValue(editor, 'engineNumbers') ?? [];
  if (engines.length === 1) return null;
  return (
    <FieldFrame editor={editor} name="engineNumbers" invalidMessage="Choose an engine">
      <SwitchList<number>
        title="Engines"
        footer={footer}
        rows={engines.map(({ number, name = '' }) => ({ id: number, title: name }))}
        selectedIds={engineNumbers}
        onChange={(numbers) => editor.setValue('engineNumbers', numbers)}
      />
    </FieldFrame>
  );
}

export function LastDoneSection({ editor, engines, footer, item }: Props & { item?: ServiceItem }) {
  const today = useToday();
  const engineNumbers = useFieldValue(editor, 'engineNumbers');
  const fields = engines
    .filter(({ name, number }) => !name || engineNumbers?.includes(number))
    .map((engine) => ({ engine, name: getEngineFieldName('lastDoneHours', engine, item) }));

  function setDoneToday() {
    editor.setValue('lastDoneAt', today);
    for (const { engine, name } of fields) editor.setValue(name, engine.meterHours);
  }

  return (
    <Section
      title="Last done"
      footer={footer}
      action={{ label: 'Just Done', onPress: setDoneToday }}
    >
      <DateField editor={editor} name="lastDoneAt" label="Date" maxDate={today} />
      {fields.map(({ engine, name }) => (
        <NumberField
          key={name}
          editor={editor}
          name={name}
          label={formatHoursLabel(engine)}
          quantity="engineHours"
        />
      ))}
    </Section>
  );
}
