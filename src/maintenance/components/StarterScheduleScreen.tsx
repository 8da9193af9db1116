import { useState } from 'react';
import type { Boat } from '@domain/records/collections';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Editor } from '@/ui/forms/Editor';
import { useEditor } from '@/ui/forms/useEditor';
import { MissingRecord } from '@/ui/navigation/MissingRecord';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { addServiceItems } from '../serviceActions';
import { formatIntervals } from '../serviceText';
import { STARTER_ITEMS } from '../starterSchedule';
import { LastDoneSection, lastDoneSchema } from './LastDoneSection';

function StarterScheduleEditor({ boat }: { boat: Boat }) {
  const store = useAppStore();
  const editor = useEditor({ schema: lastDoneSchema });
  const [excludedTasks, setExcludedTasks] = useState<string[]>([]);
  const includedItems = STARTER_ITEMS.filter(({ task }) => !excludedTasks.includes(task));

  function setIncluded(task: string, isIncluded: boolean) {
    setExcludedTasks((tasks) =>
      isIncluded ? tasks.filter((other) => other !== task) : [...tasks, task],
    );
  }

  return (
    <Editor
      editor={editor}
      title="Starter Schedule"
      subtitle={boat.name}
      saveLabel="Add"
      hasOtherChanges={excludedTasks.length > 0}
      onSave={(lastDone) =>
        addServiceItems(
          store,
          boat.id,
          includedItems.map((item) => ({ ...item, ...lastDone })),
        )
      }
    >
      <Banner message="Typical intervals for a four-stroke outboard. Check them against your engine’s manual; you can edit each task afterward." />
      <LastDoneSection
        editor={editor}
        boat={boat}
        footer="Applies to every task below. Leave it empty to set each one later."
      />
      <Section title="Tasks">
        {STARTER_ITEMS.map((item) => (
          <SwitchRow
            key={item.task}
            title={item.task}
            subtitle={formatIntervals(item)}
            isOn={includedItems.includes(item)}
            onChange={(isOn) => setIncluded(item.task, isOn)}
          />
        ))}
      </Section>
    </Editor>
  );
}

export function StarterScheduleScreen({ boatId }: { boatId: string }) {
  const boat = useRecord('boats', boatId);
  return boat ? <StarterScheduleEditor boat={boat} /> : <MissingRecord recordType="boat" />;
}
