import { Image } from 'expo-image';
import { useRef, useState, type Ref } from 'react';
import { StyleSheet, Text as NativeText, View, type TextProps } from 'react-native';
import { clampNumber } from '@domain/numbers';
import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatDate } from '@domain/time/timeText';
import { usePhotoFile } from '@/photos/hooks/usePhotoFile';
import type { AppStore } from '@/store/appStore';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { Chip, Chips } from '@/ui/Chips';
import { useAction } from '@/ui/hooks/useAction';
import { useUnits } from '@/ui/hooks/useUnits';
import { ScrollBody } from '@/ui/ScrollBody';
import { HeaderButton, ModalSheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { CARD_RADIUS } from '@/ui/theme';
import { formatCatchSize } from '../../catchText';
import { getCatchDate } from '../../catchTimes';
import { FishArtwork } from '../CatchImage';

// The colors of the app's icon. A shared picture does not follow the theme.
const CARD_COLORS = {
  navy: '#0A2A43',
  sea: '#0B4F82',
  aqua: '#5CCBE8',
  cream: '#F7F3E8',
  amber: '#FFAA33',
};

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;
const ARTWORK_ASPECT_RATIO = 4 / 3;

async function shareView(store: AppStore, view: View): Promise<void> {
  const { viewCapture, cacheFiles, sharing } = store.services;
  const scope = getSessionScope(store);
  const jpeg = await viewCapture.captureJpeg(view);
  assertSessionOpen(scope);
  const path = `${scope.directory}/exports/saltmark-catch.jpg`;
  await cacheFiles.writeBytes(path, jpeg);
  await sharing.shareFile(cacheFiles.getUri(path), 'image/jpeg');
}

/** The picture must not depend on the phone's text size. */
function CardText(props: TextProps) {
  return <NativeText allowFontScaling={false} {...props} />;
}

type CardProps = { ref: Ref<View>; catchRecord: Catch; photoUri?: string };

function CatchCard({ ref, catchRecord, photoUri }: CardProps) {
  const { species, disposition, isPersonalBest } = catchRecord;
  const sizeText = formatCatchSize(catchRecord, useUnits().units);
  // The card takes the photo's shape, because a fixed crop would cut off a head or a tail.
  const [aspectRatio, setAspectRatio] = useState(ARTWORK_ASPECT_RATIO);

  return (
    <View ref={ref} testID="catch-card" collapsable={false} style={styles.card}>
      <View style={[styles.picture, { aspectRatio }]}>
        {photoUri ? (
          <Image
            source={{ uri: photoUri }}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
            onLoad={({ source: { width, height } }) =>
              setAspectRatio(clampNumber(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO))
            }
          />
        ) : (
          <FishArtwork color={CARD_COLORS.aqua} markingColor={CARD_COLORS.navy} />
        )}
      </View>
      <View style={styles.caption}>
        {isPersonalBest && <CardText style={styles.trophy}>PERSONAL BEST</CardText>}
        <CardText style={styles.species}>{species}</CardText>
        {sizeText !== '' && <CardText style={styles.size}>{sizeText}</CardText>}
        <View style={styles.footer}>
          <CardText style={styles.date}>
            {joinText([
              formatDate(getCatchDate(catchRecord)),
              disposition === 'released' && 'Released',
            ])}
          </CardText>
          <Image source={require('@assets/brand/icon.png')} style={styles.icon} />
          <CardText style={styles.appName}>Saltmark</CardText>
        </View>
      </View>
    </View>
  );
}

type Props = { catchRecord: Catch; photoIds: readonly string[]; onClose(): void };

/** Previews the picture card of a catch, and shares exactly that view. Mount it to open it. */
export function ShareCatchSheet({ catchRecord, photoIds, onClose }: Props) {
  const store = useAppStore();
  const cardRef = useRef<View>(null);
  const [photoId, setPhotoId] = useState(photoIds[0]);
  const { file, retryLoad } = usePhotoFile(photoId, 'original');
  const photoUri = file.status === 'ready' ? file.uri : undefined;
  const isLoading = file.status === 'loading';
  const share = useAction('Couldn’t share the picture', async () => {
    if (cardRef.current) await shareView(store, cardRef.current);
  });

  return (
    <ModalSheet
      title="Share Catch"
      left={<HeaderButton label="Done" onPress={onClose} />}
      right={
        <HeaderButton
          variant="primary"
          label="Share"
          accessibilityLabel="Share Picture"
          isDisabled={isLoading || share.isPending}
          onPress={share.runAction}
        />
      }
      toolbar={
        photoIds.length > 0 && (
          <Chips>
            {photoIds.map((id, index) => (
              <Chip
                key={id}
                label={`Photo ${index + 1}`}
                isSelected={id === photoId}
                onPress={() => setPhotoId(id)}
              />
            ))}
            <Chip label="No photo" isSelected={!photoId} onPress={() => setPhotoId(undefined)} />
          </Chips>
        )
      }
      onClose={onClose}
    >
      <ScrollBody>
        <View style={styles.preview}>
          <CatchCard key={photoId} ref={cardRef} catchRecord={catchRecord} photoUri={photoUri} />
        </View>
        {photoId !== undefined && !photoUri && (
          <Banner
            message={
              isLoading
                ? 'Loading the photo…'
                : 'This photo isn’t on this phone yet, so the picture has a drawing instead.'
            }
            action={
              file.status === 'failed' ? { label: 'Try Again', onPress: retryLoad } : undefined
            }
          />
        )}
        <Text variant="caption" align="center">
          Only this picture is shared. It has no position, spot name or notes.
        </Text>
      </ScrollBody>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  card: { backgroundColor: CARD_COLORS.navy },
  picture: { backgroundColor: CARD_COLORS.sea },
  caption: { padding: 20, paddingBottom: 16, gap: 2 },
  trophy: { color: CARD_COLORS.amber, fontSize: 13, fontWeight: '800', letterSpacing: 1.6 },
  species: { color: CARD_COLORS.cream, fontSize: 30, fontWeight: '800' },
  size: { color: CARD_COLORS.aqua, fontSize: 24, fontWeight: '700' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 14 },
  date: { flex: 1, color: CARD_COLORS.cream, fontSize: 14, opacity: 0.8 },
  icon: { width: 22, height: 22, borderRadius: 5 },
  appName: { color: CARD_COLORS.cream, fontSize: 14, fontWeight: '700' },
});
