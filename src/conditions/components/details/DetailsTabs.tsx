import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tile } from '@domain/conditions/payloads';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { formatDateTime } from '@domain/time/timeText';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Separator } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN, useTheme } from '@/ui/theme';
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

/** Sources and limits, at the end of a tab's content. */
export function DetailsNotes({ notes }: { notes: OptionalText[] }) {
  if (!notes.some(Boolean)) return null;
  return (
    <Text variant="caption" style={styles.notes}>
      {joinText(notes, '\n')}
    </Text>
  );
}

const TABS = [
  { id: 'forecast', icon: 'table-clock', label: '3-hour', title: '3-hour forecast' },
  { id: 'water', icon: 'thermometer-water', label: 'Water', title: 'Water' },
  { id: 'currents', icon: 'swap-horizontal', label: 'Currents', title: 'Currents' },
  { id: 'sunMoon', icon: 'theme-light-dark', label: 'Sun and moon', title: 'Sun and moon' },
  { id: 'buoys', icon: 'access-point', label: 'Buoys', title: 'Buoys and tide gauge' },
] as const;

type TabId = (typeof TABS)[number]['id'];

type ButtonProps = (typeof TABS)[number] & { isExpanded: boolean; onChange(id?: TabId): void };

function TabButton({ id, icon, label, title, isExpanded, onChange }: ButtonProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-expanded={isExpanded}
      onPress={() => onChange(isExpanded ? undefined : id)}
      style={({ pressed }) => [
        styles.tab,
        isExpanded && { backgroundColor: colors.fill, borderColor: colors.action },
        pressed && { backgroundColor: colors.pressed },
      ]}
    >
      <Icon name={icon} size={22} color="action" />
      <Text variant="axis" color="action" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Has a button for each of `contents` that is set. At most one is expanded, and at first none. */
export function DetailsTabs(contents: Partial<Record<TabId, ReactNode>>) {
  const [expandedId, setExpandedId] = useState<TabId>();
  const content = expandedId && contents[expandedId];
  return (
    <>
      <View style={styles.tabs}>
        {TABS.filter(({ id }) => contents[id]).map((tab) => (
          <TabButton
            key={tab.id}
            {...tab}
            isExpanded={tab.id === expandedId}
            onChange={setExpandedId}
          />
        ))}
      </View>
      {!!content && <Separator />}
      {content}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingTop: 8,
    paddingBottom: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  label: { fontWeight: '600' },
  notes: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
});
