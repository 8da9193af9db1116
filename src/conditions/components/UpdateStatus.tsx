import { StyleSheet, View } from 'react-native';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import type { ConditionsRequest, ConditionsStatus } from '../cache/conditionsState';

type Props = {
  /** Names the part in the label of its retry button. */
  subject: string;
  data: ConditionsRequest;
  nowMs: number;
  notes?: OptionalText[];
};

const STATUS_TEXTS: Record<ConditionsStatus, string | undefined> = {
  loading: 'Refreshing…',
  offline: 'Offline',
  failed: 'Couldn’t update',
  ready: undefined,
};

/** Also offered offline, because a phone can report no connection while it has one. */
export function RetryButton({ subject, data }: Pick<Props, 'subject' | 'data'>) {
  if (data.status === 'loading' || data.status === 'ready') return null;
  return (
    <Button
      variant="plain"
      label="Try Again"
      accessibilityLabel={`Try Again: ${subject}`}
      onPress={data.retry}
    />
  );
}

/** States the age of the oldest entry, and why it is not newer. */
export function UpdateStatus({ subject, data, nowMs, notes = [] }: Props) {
  const fetchTimesMs = data.states.flatMap(({ entry }) => entry?.fetchedAt ?? []);
  const age = fetchTimesMs.length > 0 && `Updated ${formatAge(Math.min(...fetchTimesMs), nowMs)}`;
  const isStale = data.status === 'offline' || data.status === 'failed';
  return (
    <View style={styles.row}>
      <Text variant="caption" color={isStale ? 'warning' : undefined} style={styles.text}>
        {joinText([STATUS_TEXTS[data.status], age, ...notes])}
      </Text>
      <RetryButton subject={subject} data={data} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4 },
  text: { flex: 1 },
});
