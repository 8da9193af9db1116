import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { COVERAGE_TEXT, isPositionCovered } from '@domain/conditions/coverage';
import { DirectionArrow } from '@/conditions/components/DirectionArrow';
import { RetryButton } from '@/conditions/components/UpdateStatus';
import { AdjustableLegend, Legend, RangeSliders } from '@/conditions/layers/components/Legend';
import { PanelText } from '@/conditions/layers/components/PanelText';
import { StepLabel, TimeSlider } from '@/conditions/layers/components/TimeSlider';
import type { LayerView } from '@/conditions/layers/hooks/useLayerView';
import { useViewTiles } from '@/conditions/layers/hooks/useViewTiles';
import {
  formatContourFailure,
  formatEmptyTiles,
  formatFailure,
} from '@/conditions/layers/layerNotice';
import { getLayerState } from '@/conditions/layers/layerState';
import { isPartlyLoaded } from '@/conditions/layers/viewTiles';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { FloatingCard } from '@/ui/Floating';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { ProgressBar } from '@/ui/ProgressBar';
import { layerSelectionState, useSelectedLayerView } from './layerSelection';

function LoadingProgress({ view: { layer, request } }: { view: LayerView }) {
  const finishedCount = request.states.filter(({ status }) => status !== 'loading').length;
  // The request counts as a step, so that the bar never looks stalled at zero.
  const fraction = (finishedCount + 1) / (request.states.length + 1);
  return <ProgressBar fraction={fraction} label={`Loading ${layer.name}`} />;
}

function formatHint({
  layer,
  region,
  scene,
  step,
  request,
  breaks,
}: LayerView): string | undefined {
  const hasTiles = scene.tiles.length > 0;

  if (request.status === 'loading') return hasTiles ? undefined : 'Loading…';
  if (!hasTiles && !isPositionCovered(region)) return COVERAGE_TEXT;
  if (!hasTiles) {
    const isSkippedDay = step?.kind === 'pastImage' && request.status === 'ready';
    return isSkippedDay ? 'No image for this day' : undefined;
  }
  const emptyText = formatEmptyTiles(scene);
  if (emptyText) return emptyText;
  return isPartlyLoaded(layer.tileLayer, region) ? 'Zoom in to fill the map' : breaks.hint;
}

/** Shows progress, or says why the layer is not complete and current. */
function LayerStatus({ view }: { view: LayerView }) {
  const nowMs = useCorrectedNow();
  const { hasDrawingFailed } = useSnapshot(getLayerState(useAppStore()));
  const hint = formatHint(view);
  const failure = hasDrawingFailed
    ? 'Couldn’t draw this layer. Check your phone’s free storage.'
    : formatFailure(view.layer, view, nowMs);
  // This state lasts all day offshore, where the button would only cover the map.
  const isUsableOffline = view.request.status === 'offline' && view.tiles.length > 0;

  return (
    <>
      {failure && (
        <PanelText role="alert" variant="caption" color="warning">
          {failure}
        </PanelText>
      )}
      {hint && <PanelText variant="caption">{hint}</PanelText>}
      {view.request.status === 'loading' && <LoadingProgress view={view} />}
      {!isUsableOffline && <RetryButton subject={view.layer.name} data={view.request} />}
    </>
  );
}

type Props = { showsControls: boolean };

function LayerControls({ view, showsControls }: Props & { view: LayerView }) {
  const [isRangeOpen, setIsRangeOpen] = useState(false);
  const { layer, region, timeline, step, tiles, currentStations } = view;
  const rangeControl = showsControls && tiles.length > 0 ? layer.rangeControl : undefined;
  // A small phone has no room for both the range and the time.
  const showsRange = rangeControl !== undefined && isRangeOpen;
  const showsTime = showsControls && !showsRange && timeline.length > 1;

  return (
    <>
      {rangeControl ? (
        <AdjustableLegend
          view={view}
          control={rangeControl}
          isExpanded={isRangeOpen}
          onToggle={() => setIsRangeOpen(!isRangeOpen)}
        />
      ) : (
        <Legend view={view} />
      )}
      {currentStations.length > 0 && (
        <View style={styles.stationKey}>
          <DirectionArrow towardDeg={45} size={14} />
          <PanelText variant="axis">Predicted tidal current</PanelText>
        </View>
      )}
      <LayerStatus view={view} />
      {!showsTime && step && <StepLabel step={step} position={region} />}
      {showsRange && <RangeSliders view={view} control={rangeControl} />}
      {showsTime && step && <TimeSlider timeline={timeline} step={step} position={region} />}
    </>
  );
}

export function LayerPanel({ showsControls }: Props) {
  const view = useSelectedLayerView();
  const { showsContours } = useLocalState(layerSelectionState);
  // The Depth layer reports on the same tiles itself.
  const hasSeparateContours = showsContours && view?.layer.tileLayer !== 'depth';
  const depths = useViewTiles(hasSeparateContours ? 'depth' : undefined, useMapRegion());
  const contourFailure = formatContourFailure(depths);
  if (!view && !contourFailure) return null;

  // The panel is opaque, because arrows and lines would show through its small text.
  return (
    <FloatingCard isOpaque style={styles.panel}>
      {contourFailure && (
        <PanelText role="alert" variant="caption" color="warning">
          {contourFailure}
        </PanelText>
      )}
      {view && <LayerControls key={view.layer.name} view={view} showsControls={showsControls} />}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: 18,
    paddingHorizontal: 12,
    paddingVertical: 10,
    gap: 4,
  },
  stationKey: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
