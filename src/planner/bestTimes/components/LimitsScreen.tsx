import { saveChangedSettings, useProfile } from '@/store/profile';
import { useAppStore } from '@/store/StoreContext';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { useEditor } from '@/ui/forms/useEditor';
import { Section } from '@/ui/Section';
import { LIMITED_VARIABLES, limitsSchema } from '../limits';

export function LimitsScreen() {
  const store = useAppStore();
  const editor = useEditor({ schema: limitsSchema, defaultValues: useProfile() });
  return (
    <Editor
      editor={editor}
      title="Your Limits"
      onSave={(values, initialValues) => saveChangedSettings(store, { values, initialValues })}
    >
      <Section footer="The most that you, your crew and your boat want to fish in. No window is suggested if the forecast goes over one of these at any moment.">
        {LIMITED_VARIABLES.map(({ limitName, label, quantity }) => (
          <NumberField
            key={limitName}
            editor={editor}
            name={limitName}
            label={label}
            quantity={quantity}
          />
        ))}
      </Section>
    </Editor>
  );
}
