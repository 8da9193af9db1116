import { usePreventRemove } from 'expo-router/react-navigation';
import { HeaderButton } from '@/ui/HeaderBar';
import { ProgressBar } from '@/ui/ProgressBar';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

type Props = { label: string; fraction: number; onStop(): void };

export function ImportProgress({ label, fraction, onStop }: Props) {
  // A swipe or Back stops the task but keeps the sheet, so that a partial import is reported.
  usePreventRemove(true, onStop);

  return (
    <Sheet title="Import" right={<HeaderButton label="Stop" onPress={onStop} />} onClose={onStop}>
      <ScrollBody>
        <Section variant="padded">
          <Text variant="headline">{label}…</Text>
          <ProgressBar fraction={fraction} label={label} color="spots" />
          <Text variant="caption">{Math.round(fraction * 100)}%</Text>
        </Section>
      </ScrollBody>
    </Sheet>
  );
}
