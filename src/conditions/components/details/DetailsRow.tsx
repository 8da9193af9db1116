import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tile } from '@domain/conditions/payloads';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { formatDateTime } from '@domain/time/timeText';
import { Icon, type IconName } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, useTheme } from '@/ui/theme';
import type { ConditionsState, ConditionsStatus } from '../../cache/conditionsState';
import type { LocationTime } from '../../calculations/locationTime';

const MISSING_DATA_REASONS: Record<Exclude<ConditionsStatus, 'ready'>, string> = {
  loading: 'Loading…',
  offline: 'Not available offline',
  failed: 'Couldn’t load',
};

/** `emptyText` applies when the data is up to date and has nothing to show. */
export function formatMissingReason(status: ConditionsStatus, emptyText: string): string {
  return status === 'ready' ? emptyText : MISSING_DATA_REASONS[status];
}

/** Says why a tile of the ocean model has no value at `timeMs`. */
export function formatModelGap(
  { entry, status }: ConditionsState<Tile>,
  timeMs: number,
  { timeZone, nowMs }: LocationTime,
): string {
  if (!entry) return formatMissingReason(status, 'No forecast here');
  const { timesMs } = entry.payload;
  const endMs = timesMs.at(-1)!;
  if (timeMs > endMs) return `Forecast ends ${formatDateTime(endMs, timeZone, nowMs)}`;
  return timeMs < timesMs[0]! ? 'No forecast for a past time' : 'No forecast this close to land';
}

type Props = {
  icon: IconName;
  title: string;
  /** Shown while the row is collapsed. */
  summary?: string;
  /** Sources and limits, shown after `children`. */
  notes?: OptionalText[];
  children: ReactNode;
};

/** A row of a `Section` that expands to `children`. */
export function DetailsRow({ icon, title, summary, notes = [], children }: Props) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Pressable
        role="button"
        aria-label={joinText([title, !isExpanded && summary], ': ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [
          styles.header,
          isExpanded && { backgroundColor: colors.fill },
          pressed && { backgroundColor: colors.pressed },
        ]}
      >
        <Icon name={icon} size={22} color="action" />
        <View style={styles.texts}>
          <Text variant="rowTitle">{title}</Text>
          {!isExpanded && !!summary && (
            <Text variant="caption" numberOfLines={2}>
              {summary}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="tertiaryText" />
      </Pressable>
      {isExpanded && children}
      {isExpanded && notes.some(Boolean) && (
        <Text variant="caption" style={styles.notes}>
          {joinText(notes, '\n')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 10,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  // A summary that does not fit beside the title goes under it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  notes: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
});
