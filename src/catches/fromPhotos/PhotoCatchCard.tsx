import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createPhotoTime, type PhotoTime } from '@domain/photoMetadata';
import { formatCoordinates } from '@domain/text/coordinateText';
import { joinText } from '@domain/text/joinText';
import { formatDateTime } from '@domain/time/timeText';
import { getZoneLabel } from '@domain/time/timeZones';
import { PhotoThumbnail } from '@/photos/components/PhotoThumbnail';
import { PhotoViewer } from '@/photos/components/PhotoViewer';
import { useRecord } from '@/store/useRecords';
import { IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chips';
import { DateAndTimePickers } from '@/ui/DatePicker';
import { useNow, usePhoneTimeZone } from '@/ui/hooks/useNow';
import { KeypadKey } from '@/ui/KeypadKey';
import { Pressable } from '@/ui/Pressable';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { PRESSED_OPACITY } from '@/ui/theme';
import type { CatchLocation } from '../catchSpots';
import { LocationChips } from '../components/LocationChips';
import { OtherSpeciesKey } from '../components/SpeciesInputs';
import { getDraftTime, type PhotoCatch } from './photoCatches';

const THUMBNAIL_SIZE = 80;

type Props = {
  draft: PhotoCatch;
  isDuplicate: boolean;
  speciesNames: string[];
  onSpeciesChange(species: string): void;
  onLocationChange(location: CatchLocation): void;
  onTimeChange(time: PhotoTime): void;
  onRemove(): void;
};

function SpeciesKeys({ draft, speciesNames, onSpeciesChange }: Props) {
  return (
    <View style={styles.species}>
      {speciesNames.map((name) => (
        <KeypadKey
          key={name}
          variant="words"
          label={name}
          isSelected={name === draft.species}
          selectedColor="catches"
          style={styles.speciesKey}
          onPress={() => onSpeciesChange(name)}
        />
      ))}
      <OtherSpeciesKey style={styles.speciesKey} onSelect={onSpeciesChange} />
    </View>
  );
}

/** Shows what a photo supplied, and asks for the rest. */
export function PhotoCatchCard(props: Props) {
  const { draft, isDuplicate, onLocationChange, onTimeChange, onRemove } = props;
  const { photo, species, location } = draft;
  const nowMs = useNow();
  const phoneTimeZone = usePhoneTimeZone();
  const { caughtAt, timeZone } = getDraftTime(draft, phoneTimeZone);
  const spotName = useRecord('spots', location?.spotId)?.name;
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const hasTime = caughtAt !== undefined;
  const isTimeEditable = hasTime && (draft.time !== photo.metadata.time || caughtAt > nowMs);
  const setTimeMs = (timeMs: number) => onTimeChange(createPhotoTime(timeMs, timeZone));

  return (
    <Section variant="padded">
      <View style={styles.summary}>
        <Pressable
          role="button"
          aria-label="View photo"
          onPress={() => setIsViewerOpen(true)}
          style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
        >
          <PhotoThumbnail photoId={photo.id} size={THUMBNAIL_SIZE} />
        </Pressable>
        <View style={styles.texts}>
          <Text variant="headline" style={styles.title}>
            {isDuplicate ? 'Already in your log' : (species ?? 'Which species?')}
          </Text>
          <Text variant="caption" color={hasTime ? undefined : 'warning'}>
            {hasTime
              ? joinText(
                  [
                    formatDateTime(caughtAt, timeZone, nowMs),
                    getZoneLabel(caughtAt, timeZone, phoneTimeZone),
                  ],
                  ' ',
                )
              : 'No date in this photo'}
          </Text>
          <Text variant="caption" color={location ? undefined : 'warning'}>
            {location ? (spotName ?? formatCoordinates(location)) : 'No position in this photo'}
          </Text>
        </View>
        <View style={styles.remove}>
          <IconButton icon="close" label="Remove photo" color="secondaryText" onPress={onRemove} />
        </View>
      </View>
      {!isDuplicate && (
        <View style={styles.questions}>
          <SpeciesKeys {...props} />
          {!photo.metadata.position && (
            <LocationChips location={location} onPick={onLocationChange} />
          )}
          <View style={styles.time}>
            {!hasTime && (
              <Chip icon="clock-outline" label="Set Time" onPress={() => setTimeMs(nowMs)} />
            )}
            {isTimeEditable && (
              <DateAndTimePickers
                label="Caught"
                timeMs={caughtAt}
                timeZone={timeZone}
                maxTimeMs={nowMs}
                onChange={setTimeMs}
              />
            )}
          </View>
        </View>
      )}
      {isViewerOpen && <PhotoViewer photoIds={[photo.id]} onClose={() => setIsViewerOpen(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
  title: { paddingRight: 28 },
  remove: { position: 'absolute', top: -12, right: -12 },
  questions: { marginVertical: -4 },
  species: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  speciesKey: { width: '33.33%' },
  time: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
