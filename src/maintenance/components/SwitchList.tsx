import { SwitchRow } from '@/ui/Row';
import { Section } from '@/ui/Section';

type Props<Id> = {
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
}: Props<Id>) {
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
