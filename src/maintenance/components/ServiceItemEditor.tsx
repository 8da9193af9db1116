import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { expandSharedValue, separateSharedValue } from '@domain/boats/engines';
import { selectTaskEngines } from '@domain/maintenance/serviceSchedule';
import type { Boat, ServiceItem } from '@domain/records/collections';
import { useEngines, useServiceSchedule } from '@/boats/boatRecords';
import { saveChangedFields } from '@/store/editorSaves';
import { deleteRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Chip, Chips } from '@/ui/Chips';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { TextField } from '@/ui/forms/TextField';
import { useEditor, useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { Section } from '@/ui/Section';
import { SCREEN_MARGIN } from '@/ui/theme';
import {
  addServiceItems,
  getEngineChoice,
  itemFormSchema,
  type ItemValues,
} from '../serviceActions';
import { formatDayInterval } from '../serviceText';
import { STARTER_TASKS } from '../starterSchedule';
import { EnginesSection, LastDoneSection } from './TaskSections';

const PRESET_DAY_COUNTS = [90, 180, 365, 730, 1095];

function IntervalSection({ editor }: { editor: EditorState<ItemValues> }) {
  const intervalDays = useFieldValue(editor, 'intervalDays');
  return (
    <Section title="Interval" footer="With both, whichever comes first applies.">
      <NumberField
        editor={editor}
        name="intervalHours"
        label="Hours between"
        quantity="engineHours"
      />
      <View>
        <NumberField editor={editor} name="intervalDays" label="Days between" suffix="days" />
        <View style={styles.presets}>
          <Chips>
            {PRESET_DAY_COUNTS.map((dayCount) => (
              <Chip
                key={dayCount}
                label={formatDayInterval(dayCount)}
                isSelected={dayCount === intervalDays}
                onPress={() => editor.setValue('intervalDays', dayCount)}
              />
            ))}
          </Chips>
        </View>
      </View>
    </Section>
  );
}

/** A new task has no `item`. */
function ItemEditor({ boat, item }: { boat: Boat; item?: ServiceItem }) {
  const store = useAppStore();
  const engines = useEngines(boat);
  const editor = useEditor({
    schema: itemFormSchema,
    defaultValues: {
      ...item,
      ...expandSharedValue('lastDoneHours', engines, item ?? {}),
      engineNumbers: getEngineChoice(engines, item && selectTaskEngines(item, engines)),
    },
  });
  const engineCount = useFieldValue(editor, 'engineNumbers')?.length || 1;
  const loggedEntries = useServiceSchedule(boat.id).filter(
    (entry) => entry.item === item && entry.due.cycleId !== item.id,
  );
  const unloggedEngines = engines.filter(({ number }) =>
    loggedEntries.every(({ engine }) => engine?.number !== number),
  );

  function saveValues(values: ItemValues, initialValues: Partial<ItemValues>) {
    if (!item) return addServiceItems(store, boat.id, [values]);
    const edit = separateSharedValue('lastDoneHours', item, { values, initialValues });
    return saveChangedFields(store, 'serviceItems', item, edit);
  }

  return (
    <Editor
      editor={editor}
      title={item ? 'Edit Task' : 'New Task'}
      subtitle={boat.name}
      record={item && { collection: 'serviceItems', id: item.id }}
      onSave={saveValues}
      deletion={
        item && {
          label: 'Delete Task',
          recordName: item.task,
          message: 'Its service history, with its costs and receipts, is deleted too.',
          onDelete: () => deleteRecord(store, 'serviceItems', item.id),
          // Also closes the item's detail, which is under the editor.
          onDeleted: () => router.dismiss(2),
        }
      }
    >
      <Section>
        <TextField
          editor={editor}
          name="task"
          label="Task"
          suggestions={item ? undefined : STARTER_TASKS}
        />
      </Section>
      <EnginesSection
        editor={editor}
        engines={engines}
        footer="Each engine has its own status and reminders. For a hull or trailer task, select none."
      />
      <IntervalSection editor={editor} />
      {loggedEntries.length < engineCount && (
        <LastDoneSection
          editor={editor}
          engines={unloggedEngines}
          item={item}
          footer="The interval counts from here until you log a service."
        />
      )}
    </Editor>
  );
}

/** Edits the task `id`, or adds one to the boat `boatId`. */
export function ServiceItemEditorScreen({ id, boatId }: { id?: string; boatId?: string }) {
  const item = useRetainedValue(useRecord('serviceItems', id));
  const boat = useRetainedValue(useRecord('boats', id ? item?.boatId : boatId));
  return boat ? (
    <ItemEditor boat={boat} item={item} />
  ) : (
    <MissingRecord recordType={id ? 'service task' : 'boat'} />
  );
}

const styles = StyleSheet.create({
  presets: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
