import { StyleSheet, View } from 'react-native';
import { Chip, Chips } from '@/ui/Chips';
import { NumberField } from '@/ui/forms/NumberField';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { Section } from '@/ui/Section';
import { SCREEN_MARGIN } from '@/ui/theme/metrics';
import type { ItemValues } from '../serviceActions';
import { formatDayInterval } from '../serviceText';

const PRESET_DAY_COUNTS = [90, 180, 365, 730, 1095];

export function IntervalSection({ editor }: { editor: EditorState<ItemValues> }) {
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

const styles = StyleSheet.create({
  presets: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
