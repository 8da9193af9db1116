import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COVERAGE_TEXT, isPositionCovered } from '@domain/conditions/coverage';
import type { Bounds } from '@domain/geo';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { closeScreen } from '@/ui/navigation/presentation';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN } from '@/ui/theme';
import { createArea, suggestAreaName } from '../areaActions';
import {
  calculateWidthNm,
  getAreaCenter,
  hasFineDepths,
  isAreaTooLarge,
  MAX_AREA_WIDTH_NM,
  MAX_FINE_DEPTH_WIDTH_NM,
} from '../areaBounds';
import { BASE_MAP_NOTE, formatFileSize, formatWidth } from '../areaText';
import { estimateSizeBytes, listAreaKeys } from '../download/areaPlan';
import { getAreas } from '../offlineAreas';

/** Undefined for an area that is too large to save. */
function useEstimatedSizeBytes(bounds: Bounds): number | undefined {
  const spots = useRecords('spots');
  const nowMs = useNow();
  if (isAreaTooLarge(bounds)) return undefined;
  return estimateSizeBytes(listAreaKeys(bounds, spots, nowMs));
}

/** The name, extent and estimated size of the framed area, above its Download button. */
export function NewAreaPanel({ bounds }: { bounds: Bounds }) {
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const { units } = useUnits();
  // The panel stays on screen during the closing animation, when the new area already exists.
  const [existingAreas] = useState(() => getAreas(store));
  const [isSaved, setIsSaved] = useState(false);
  const sizeBytes = useEstimatedSizeBytes(bounds);
  const isTooLarge = sizeBytes === undefined;
  const width = `${formatWidth(calculateWidthNm(bounds), units)} across`;
  const depthNote = hasFineDepths(bounds)
    ? 'Includes close-up depths.'
    : `Zoom in to ${formatWidth(MAX_FINE_DEPTH_WIDTH_NM, units)} for close-up depths.`;
  const contents = isPositionCovered(getAreaCenter(bounds))
    ? `Every layer, forecasts, tides and notices. ${depthNote}`
    : COVERAGE_TEXT;

  const save = useAction('Couldn’t save the area', async () => {
    await createArea(store, bounds);
    setIsSaved(true);
    closeScreen();
  });

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
    >
      <Text variant="title" numberOfLines={1} color={isTooLarge ? 'danger' : 'text'}>
        {isTooLarge ? 'Too large to save' : suggestAreaName(bounds, existingAreas)}
      </Text>
      <Text aria-live="polite">
        {isTooLarge
          ? `${width} · Zoom in to ${formatWidth(MAX_AREA_WIDTH_NM, units)}`
          : `${width} · About ${formatFileSize(sizeBytes)}`}
      </Text>
      <Text variant="caption">{`${contents} ${BASE_MAP_NOTE}`}</Text>
      <Button
        label="Download"
        icon="download"
        isDisabled={isTooLarge || isSaved}
        isPending={save.isPending}
        onPress={save.runAction}
        style={styles.button}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '50%' },
  content: { padding: SCREEN_MARGIN, gap: 4 },
  button: { marginTop: 8 },
});
