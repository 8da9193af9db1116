import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SECOND_MS } from '@domain/durations';
import { METERS_PER_NM } from '@domain/geo';
import type { Boat, Trip } from '@domain/records/collections';
import { formatCoordinates } from '@domain/text/coordinateText';
import { explainFixFailure } from '@/map/explainFixFailure';
import { useLocationPermission, useUserFix } from '@/map/hooks/useUserLocation';
import { getUserLocationState, requestUserFix } from '@/map/userLocation';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { Chip, Chips } from '@/ui/Chips';
import { confirmAction } from '@/ui/dialogs';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { CARD_RADIUS, PRESSED_OPACITY, useTheme } from '@/ui/theme';
import { useToast } from '@/ui/Toast';
import { buildMaydayScript } from '../maydayScript';
import { locateBoat, markManOverboard } from '../navigationActions';
import { useDestination } from '../navigationState';
import { formatFixAge, formatRangeParts, formatReading } from '../readings';
import { InstrumentText, WarningBand } from './InstrumentParts';

// With a recent position to fall back on, Man Overboard waits no longer for a new fix.
const FALLBACK_TIMEOUT_MS = 3 * SECOND_MS;

function MissingPosition() {
  const store = useAppStore();
  const isGranted = useLocationPermission() === 'granted';
  const locate = useAction('Couldn’t find your position', async () => {
    const { status } = await requestUserFix(store, FALLBACK_TIMEOUT_MS);
    if (status !== 'located') await explainFixFailure(store, status, 'show your position');
  });
  return (
    <Banner
      severity="warning"
      title={isGranted ? 'Searching for GPS' : 'Location is off'}
      message="Don’t wait to call. Read the position from your plotter, or give a bearing and distance from a landmark."
      action={{
        label: isGranted ? 'Check Location' : 'Turn On Location',
        onPress: locate.runAction,
      }}
    />
  );
}

function PositionCard() {
  const { fix, isFixStale, liveFix } = useUserFix();
  const { units } = useUnits();
  const { colors } = useTheme();
  const nowMs = useNow(SECOND_MS);
  if (!fix) return <MissingPosition />;

  const error = fix.accuracyM && formatRangeParts(fix.accuracyM / METERS_PER_NM, units);
  const age = `${isFixStale ? 'Last fix' : 'GPS fix'} ${formatFixAge(fix.timeMs, nowMs)}`;
  const status = error ? `${age} · within ${formatReading(error)}` : age;
  return (
    <View accessible style={[styles.positionCard, { backgroundColor: colors.grouped }]}>
      <View style={styles.position}>
        <InstrumentText variant="instrumentLabel" color="secondaryText">
          {isFixStale ? 'Last known position' : 'Your position'}
        </InstrumentText>
        {formatCoordinates(fix)
          .split(', ')
          .map((text, index) => (
            <InstrumentText key={index} variant="instrument">
              {text}
            </InstrumentText>
          ))}
        {liveFix && <InstrumentText variant="caption">{status}</InstrumentText>}
      </View>
      {!liveFix && <WarningBand icon="alert" message={status} />}
    </View>
  );
}

function ManOverboardButton() {
  const store = useAppStore();
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  const showToast = useToast();
  const isMarked = useDestination()?.manOverboardAt !== undefined;

  function confirmNewMark() {
    return confirmAction(store.services.dialogs, {
      title: 'A man overboard position is already marked',
      message: 'A new mark leads you here instead. The first one stays in Saved Spots.',
      confirmLabel: 'Mark Here',
      cancelLabel: 'Keep the First',
      isDestructive: true,
    });
  }

  const mark = useAction('Couldn’t mark the position', async () => {
    const recentPosition = getUserLocationState(store).position;
    const result = await locateBoat(store, recentPosition ? FALLBACK_TIMEOUT_MS : undefined);
    const position = result.status === 'located' ? result.fix : recentPosition;
    if (!position) return explainFixFailure(store, 'unavailable', 'mark the position');
    if (!isMarked || (await confirmNewMark())) {
      markManOverboard(store, position);
      playHaptic('warning');
      if (result.status !== 'located') showToast({ message: 'Marked your last known position' });
    }
    router.dismissTo('/');
  });

  return (
    <Pressable
      role="button"
      aria-label="Man Overboard"
      aria-busy={mark.isPending}
      onPress={() => mark.runAction()}
      style={({ pressed }) => [
        styles.manOverboard,
        { backgroundColor: colors.danger },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      {mark.isPending ? (
        <ActivityIndicator size="large" color={colors.onAccent} />
      ) : (
        <Icon name="lifebuoy" size={36} color="onAccent" />
      )}
      <View style={styles.fill}>
        <Text variant="value" color="onAccent">
          Man Overboard
        </Text>
        <Text variant="caption" color="onAccent">
          Marks here and leads you back
        </Text>
      </View>
    </Pressable>
  );
}

function MaydayLines({ boat }: { boat?: Boat }) {
  const { fix, isFixStale } = useUserFix();
  const destination = useDestination();
  const nowMs = useNow(10 * SECOND_MS);
  const timeMs = destination?.manOverboardAt;
  const manOverboard = destination && timeMs !== undefined ? { ...destination, timeMs } : undefined;

  return buildMaydayScript({ boat, fix, isFixStale, manOverboard, nowMs }).map(
    ({ speech, prompt }, index) => (
      <View key={index} accessible style={styles.scriptLine}>
        <Text variant="label" color="tertiaryText">
          {index + 1}
        </Text>
        <Text variant="title" style={styles.fill}>
          {speech}
          {!!speech && !!prompt && ' '}
          {!!prompt && <Text color="action" style={styles.prompt}>{`[${prompt}]`}</Text>}
        </Text>
      </View>
    ),
  );
}

function findLatestTrip(trips: readonly Trip[]): Trip | undefined {
  const activeTrip = trips.find(({ state }) => state === 'active');
  return activeTrip ?? [...trips].sort((first, second) => second.startAt - first.startAt)[0];
}

function MaydaySection() {
  const boats = useRecords('boats');
  const trips = useRecords('trips');
  const latestBoatId = findLatestTrip(trips)?.boatId;
  const [selectedBoatId, setSelectedBoatId] = useState<string>();
  const boat = boats.find(({ id }) => id === (selectedBoatId ?? latestBoatId)) ?? boats[0];

  return (
    <Section
      title="Call Mayday on VHF 16"
      variant="plain"
      footer="Release the button and listen. Repeat until someone answers. With no radio, try 911."
    >
      <Text variant="caption" style={styles.instructions}>
        If life or the boat is in danger: life jackets on, hold the radio’s red DISTRESS button if
        it has one, then say on channel 16:
      </Text>
      {boats.length > 1 && (
        <Chips>
          {boats.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === boat?.id}
              onPress={() => setSelectedBoatId(id)}
            />
          ))}
        </Chips>
      )}
      <Section variant="padded">
        <MaydayLines boat={boat} />
      </Section>
    </Section>
  );
}

export function EmergencyScreen() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Sheet title="Emergency" subtitle="Saltmark doesn’t call anyone. Use your radio.">
      <ScrollBody contentContainerStyle={styles.body}>
        <PositionCard />
        <ManOverboardButton />
        <MaydaySection />
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12 },
  fill: { flex: 1 },
  positionCard: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  position: { alignItems: 'center', padding: 10 },
  manOverboard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: 14,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  instructions: { paddingHorizontal: 4, marginTop: -4 },
  scriptLine: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  prompt: { fontWeight: '400' },
});
