import { router } from 'expo-router';
import { capitalizeText } from '@domain/text/capitalizeText';
import { saveChangedSettings, useProfile } from '@/store/profile';
import { useAppStore } from '@/store/StoreContext';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { useEditor } from '@/ui/forms/useEditor';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { formatLimits } from './forecastText';
import { LIMITED_VARIABLES, limitsSchema } from '@/conditions/calculations/limits';

/** States the limits by which a screen judges the forecast, and opens their editor. */
export function LimitsRow() {
  const profile = useProfile();
  return (
    <Row
      title="Your limits"
      subtitle={capitalizeText(formatLimits(profile, profile.units))}
      hasChevron
      onPress={() => router.navigate('/best-times/limits')}
    />
  );
}

export function LimitsScreen() {
  const store = useAppStore();
  const editor = useEditor({ schema: limitsSchema, defaultValues: useProfile() });
  return (
    <Editor
      editor={editor}
      title="Your Limits"
      onSave={(values, initialValues) => saveChangedSettings(store, { values, initialValues })}
    >
      <Section footer="The most that you, your crew and your boat want to fish in. Nothing is suggested if the forecast goes over one of these at any moment. In sheltered water, only wind and gusts count.">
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
