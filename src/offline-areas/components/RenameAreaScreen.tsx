import { useAppStore } from '@/store/StoreContext';
import { Editor } from '@/ui/forms/Editor';
import { TextField } from '@/ui/forms/TextField';
import { useEditor } from '@/ui/forms/useEditor';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { Section } from '@/ui/Section';
import { renameArea } from '../areaActions';
import { areaSchema, useArea, type OfflineArea } from '../offlineAreas';

const formSchema = areaSchema.pick({ name: true });

function AreaNameEditor({ area }: { area: OfflineArea }) {
  const store = useAppStore();
  const editor = useEditor({ schema: formSchema, defaultValues: { name: area.name } });
  return (
    <Editor
      editor={editor}
      title="Rename Area"
      onSave={({ name }) => renameArea(store, area.id, name)}
    >
      <Section>
        <TextField
          editor={editor}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoFocus
          selectTextOnFocus
        />
      </Section>
    </Editor>
  );
}

export function RenameAreaScreen({ id }: { id: string }) {
  const area = useArea(id);
  return area ? <AreaNameEditor area={area} /> : <MissingRecord recordType="area" />;
}
