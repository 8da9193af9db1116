import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';

type Props = {
  title: string;
  footer?: string;
  tasks: { id: string; title: string; subtitle: string }[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
};

export function TaskSwitches({ title, footer, tasks, selectedIds, onChange }: Props) {
  const action =
    selectedIds.length < tasks.length
      ? { label: 'Select All', onPress: () => onChange(tasks.map(({ id }) => id)) }
      : { label: 'Select None', onPress: () => onChange([]) };

  function setSelected(id: string, isSelected: boolean) {
    onChange(isSelected ? [...selectedIds, id] : selectedIds.filter((otherId) => otherId !== id));
  }

  return (
    <Section title={title} footer={footer} action={tasks.length > 1 ? action : undefined}>
      {tasks.map(({ id, ...texts }) => (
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
