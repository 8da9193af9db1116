import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Catch } from '@domain/records/collections';
import { PhotoViewer } from '@/photos/components/PhotoViewer';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { useUnits } from '@/ui/hooks/useUnits';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { CARD_RADIUS, PRESSED_OPACITY, SCREEN_MARGIN, useTheme } from '@/ui/theme';
import type { CatchValues } from '../../catchActions';
import { formatCatchSize } from '../../catchText';
import { CatchImage } from '../CatchImage';
import { ShareCatchSheet } from './ShareCatchSheet';

type Props = { editor: EditorState<CatchValues>; original: Catch; photoIds: readonly string[] };

/** Shows the fish, with the form's present values and nothing that reveals where it was caught. */
export function CatchHeader({ editor, original, photoIds }: Props) {
  const { colors } = useTheme();
  const { units } = useUnits();
  const [openModal, setOpenModal] = useState<'photo' | 'share'>();
  const closeModal = () => setOpenModal(undefined);
  const [photoId] = photoIds;
  const catchRecord = {
    ...original,
    species: useFieldValue(editor, 'species') ?? original.species,
    caughtAt: useFieldValue(editor, 'caughtAt') ?? original.caughtAt,
    weightLb: useFieldValue(editor, 'weightLb'),
    lengthIn: useFieldValue(editor, 'lengthIn'),
    disposition: useFieldValue(editor, 'disposition'),
    isPersonalBest: useFieldValue(editor, 'isPersonalBest') ?? false,
  };
  const sizeText = formatCatchSize(catchRecord, units);

  return (
    <View style={[styles.card, { backgroundColor: colors.grouped }]}>
      {photoId ? (
        <Pressable
          role="button"
          aria-label={`View photo of ${catchRecord.species}`}
          onPress={() => setOpenModal('photo')}
          style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
        >
          <CatchImage photoId={photoId} variant="original" style={styles.photo} />
        </Pressable>
      ) : (
        <CatchImage variant="original" style={styles.artwork} />
      )}
      <View style={styles.caption}>
        <View style={styles.texts}>
          <Text role="heading" variant="value">
            {catchRecord.species}
          </Text>
          {sizeText !== '' && (
            <Text variant="title" color="catches">
              {sizeText}
            </Text>
          )}
          {catchRecord.isPersonalBest && (
            <Badge label="Personal best" icon="trophy" color="personalBests" />
          )}
        </View>
        <Button
          variant="secondary"
          icon="export-variant"
          label="Share"
          onPress={() => setOpenModal('share')}
        />
      </View>
      {openModal === 'photo' && <PhotoViewer photoIds={photoIds} onClose={closeModal} />}
      {openModal === 'share' && (
        <ShareCatchSheet catchRecord={catchRecord} photoIds={photoIds} onClose={closeModal} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  photo: { aspectRatio: 4 / 3 },
  artwork: { aspectRatio: 2.1 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    padding: SCREEN_MARGIN,
  },
  texts: { flexGrow: 1, flexBasis: 170, gap: 4 },
});
