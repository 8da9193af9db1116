import type { z } from 'zod';
import type { Boat } from '@domain/records/collections';
import { serviceItemFields } from '@domain/records/maintenance';
import { useEngineHours } from '@/boats/hooks/useEngineHours';
import { DateField } from '@/ui/forms/DateFields';
import { NumberField } from '@/ui/forms/NumberField';
import type { EditorState } from '@/ui/forms/useEditor';
import { useToday } from '@/ui/hooks/useToday';
import { Section } from '@/ui/Section';

export const lastDoneSchema = serviceItemFields.pick({ lastDoneAt: true, lastDoneHours: true });

type Props = { editor: EditorState<z.infer<typeof lastDoneSchema>>; boat: Boat; footer: string };

export function LastDoneSection({ editor, boat, footer }: Props) {
  const today = useToday();
  const engineHours = useEngineHours(boat);

  function setDoneToday() {
    editor.setValue('lastDoneAt', today);
    editor.setValue('lastDoneHours', engineHours);
  }

  return (
    <Section
      title="Last done"
      footer={footer}
      action={{ label: 'Just Done', onPress: setDoneToday }}
    >
      <DateField editor={editor} name="lastDoneAt" label="Date" maxDate={today} />
      <NumberField
        editor={editor}
        name="lastDoneHours"
        label="Engine hours"
        quantity="engineHours"
      />
    </Section>
  );
}
