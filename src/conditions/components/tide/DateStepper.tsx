import { StyleSheet, View } from 'react-native';
import { addDays, type LocalDate } from '@domain/time/localDates';
import { DatePicker } from '@/ui/DatePicker';
import { IconButton } from '@/ui/IconButton';

type Props = { date: LocalDate; onChange(date: LocalDate): void };

export function DateStepper({ date, onChange }: Props) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous day"
        onPress={() => onChange(addDays(date, -1))}
      />
      <DatePicker label="Tide date" date={date} onChange={onChange} />
      <IconButton
        icon="chevron-right"
        label="Next day"
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: 4 },
});
