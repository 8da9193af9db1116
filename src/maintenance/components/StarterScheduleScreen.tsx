import { useState } from 'react';
import type { Boat } from '@domain/records/collections';
import { useEngines, useServiceSchedule } from '@/boats/boatRecords';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Editor } from '@/ui/forms/Editor';
import { useEditor } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { addServiceItems, getEngineChoice } from '../serviceActions';
import { formatIntervals } from '../serviceText';
import { listMissingStarterItems } from '../starterSchedule';
import { commonTaskFields, EnginesSection, LastDoneSection, SwitchList } from './TaskSections';

const formSchema = commonTaskFields.refine(({ engineNumbers }) => engineNumbers?.length !== 0, {
  path: ['engineNumbers'],
});

function StarterScheduleEditor({ boat }: { boat: Boat }) {
  const store = useAppStore();
  const engines = useEngines(boat);
  const editor = useEditor({
    schema: formSchema,
    defaultValues: { engineNumbers: getEngineChoice(engines) },
  });
  const schedule = useServiceSchedule(boat.id);
  const [items] = useState(() => listMissingStarterItems(schedule));
  const [selectedTasks, setSelectedTasks] = useState(() => items.map(({ task }) => task));
  const selectedItems = items.filter(({ task }) => selectedTasks.includes(task));

  return (
    <Editor
      editor={editor}
      title="Starter Schedule"
      subtitle={boat.name}
      hasOtherChanges={selectedItems.length < items.length}
      onSave={(values) =>
        addServiceItems(
          store,
          boat.id,
          selectedItems.map((item) => ({ ...item, ...values })),
        )
      }
    >
      <Banner message="Typical intervals for a four-stroke outboard. Check them against your engine’s manual; you can edit each task afterward." />
      <EnginesSection
        editor={editor}
        engines={engines}
        footer="Each engine gets every task below."
      />
      <LastDoneSection
        editor={editor}
        engines={engines}
        footer="Applies to every task below. Leave it empty to set each one later."
      />
      <SwitchList
        title="Tasks"
        rows={items.map((item) => ({
          id: item.task,
          title: item.task,
          subtitle: formatIntervals(item),
        }))}
        selectedIds={selectedTasks}
        onChange={setSelectedTasks}
      />
    </Editor>
  );
}

export function StarterScheduleScreen({ boatId }: { boatId: string }) {
  const boat = useRetainedValue(useRecord('boats', boatId));
  return boat ? <StarterScheduleEditor boat={boat} /> : <MissingRecord recordType="boat" />;
}
