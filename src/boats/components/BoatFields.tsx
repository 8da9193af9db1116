import { PhotosField } from '@/photos/components/PhotosField';
import type { PhotoEditor } from '@/photos/hooks/usePhotoEditor';
import { NumberField } from '@/ui/forms/NumberField';
import { TextField } from '@/ui/forms/TextField';
import type { EditorState } from '@/ui/forms/useEditor';
import { Section } from '@/ui/Section';
import type { BoatValues } from '../boatActions';

export function BoatFields({
  editor,
  photos,
}: {
  editor: EditorState<BoatValues>;
  photos: PhotoEditor;
}) {
  const nameProps = { editor, autoCapitalize: 'words', autoCorrect: false } as const;
  const codeProps = { editor, autoCapitalize: 'characters', autoCorrect: false } as const;
  return (
    <>
      <Section footer="Enter what the hour meter reads, or 0 if there isn’t one. Your trips add to it from there.">
        <TextField {...nameProps} name="name" label="Name" />
        <NumberField
          editor={editor}
          name="fuelCapacityGal"
          label="Fuel capacity"
          quantity="volume"
        />
        <NumberField
          editor={editor}
          name="engineHours"
          label="Engine hours"
          quantity="engineHours"
        />
      </Section>
      <PhotosField photos={photos} />
      <Section title="Hull">
        <TextField {...nameProps} name="make" label="Make" />
        <TextField {...nameProps} name="model" label="Model" />
        <NumberField editor={editor} name="year" label="Year" />
        <NumberField editor={editor} name="lengthFt" label="Length" quantity="boatLength" />
        <TextField {...codeProps} name="hullId" label="Hull ID" />
        <TextField {...codeProps} name="registration" label="Registration" />
      </Section>
      <Section title="Engines">
        <TextField {...nameProps} name="engineMake" label="Engine make" />
        <TextField {...nameProps} name="engineModel" label="Engine model" />
        <NumberField editor={editor} name="engineHp" label="Power per engine" suffix="hp" />
        <NumberField editor={editor} name="engineCount" label="Engine count" />
      </Section>
    </>
  );
}
