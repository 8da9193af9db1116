import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import type { LocalDate } from '@domain/time/localDates';
import { GoToButton } from '@/navigation/components/GoToButton';
import { Button, ButtonRow } from '@/ui/Button';
import { MIN_TARGET_SIZE } from '@/ui/theme';

type Props = Position & { spotId?: string; name: string; date?: LocalDate };

const PLANNING_ACTIONS = [
  { label: 'Plan trip', pathname: '/plans/edit' },
  { label: 'Best times', pathname: '/best-times' },
  { label: 'Plan a run', pathname: '/runs/edit' },
] as const;

/** The planning screens open on `date`. Without one, Best Times ranks the whole week. */
export function SpotActions({ name, date, ...params }: Props) {
  return (
    <View style={styles.rows}>
      <ButtonRow>
        <Button
          label="Log catch here"
          onPress={() => router.navigate({ pathname: '/catches/edit', params })}
        />
        <GoToButton name={name} {...params} />
      </ButtonRow>
      <ButtonRow>
        {PLANNING_ACTIONS.map(({ label, pathname }) => (
          <Button
            key={pathname}
            label={label}
            variant="secondary"
            style={styles.planningButton}
            onPress={() => router.navigate({ pathname, params: { ...params, date } })}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  planningButton: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 6 },
});
