import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Catch } from '@domain/records/collections';
import { PhotoThumbnail } from '@/photos/components/PhotoThumbnail';
import type { PhotoVariant } from '@/photos/photoPaths';
import { isRecordDeleted } from '@/store/records';
import { useStoreValue } from '@/store/useStoreValue';
import { getTint, useTheme } from '@/ui/theme';

const WAVE_PATHS = [
  'M0 196c50-22 90-22 140 0s90 22 140 0 80-20 120-4V300H0Z',
  'M0 238c40-16 80-18 130 2s100 18 150-2 80-14 120 2V300H0Z',
];
const BODY_PATH =
  'M62 152C94 110 158 94 215 104c35 6 63 24 83 36 14-12 28-26 46-34-6 18-9 32-10 44 1 12 4 26 10 44-18-8-32-22-46-34-26 14-58 30-102 34-50 4-100-8-134-42Z';
const FINS_PATH =
  'M148 108c10-22 30-36 48-38 2 12 8 22 16 28 20-8 44 2 58 28ZM232 184c10 14 22 22 34 24 0-12 4-24 10-40ZM148 190c6 14 16 24 30 28-2-10 0-18 4-28Z';
const MARKINGS_PATH =
  'M128 122c14 18 14 40 0 58M64 152l24 5M152 160c14-2 26 4 34 14M156 134c46-8 92 4 134 16';

/** The drawing that stands for a catch with no photo. It fills its parent. */
export function FishArtwork({ color, markingColor }: { color: string; markingColor: string }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 300"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <G fill={color}>
        {WAVE_PATHS.map((path) => (
          <Path key={path} d={path} opacity={0.12} />
        ))}
        <G transform="rotate(8 200 150)">
          <Path d={FINS_PATH} opacity={0.55} />
          <Path d={BODY_PATH} />
          <Path
            d={MARKINGS_PATH}
            fill="none"
            stroke={markingColor}
            strokeWidth={3}
            strokeLinecap="round"
            opacity={0.6}
          />
          <Circle cx={98} cy={140} r={5.5} fill={markingColor} />
        </G>
      </G>
    </Svg>
  );
}

export function useLeadPhotoId({ photoIds }: Catch): string | undefined {
  return useStoreValue('photos', (store) =>
    photoIds.find((id) => !isRecordDeleted(store, 'photos', id)),
  );
}

type Props = { photoId?: string; variant: PhotoVariant; style: StyleProp<ViewStyle> };

/** A photo, or the drawing if there is none. `style` sets its size. */
export function CatchImage({ photoId, variant, style }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[{ backgroundColor: getTint(colors.catches) }, style]}>
      {photoId ? (
        <PhotoThumbnail photoId={photoId} variant={variant} style={styles.photo} />
      ) : (
        <FishArtwork color={colors.catches} markingColor={colors.grouped} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: '100%', height: '100%', borderRadius: 0 },
});
