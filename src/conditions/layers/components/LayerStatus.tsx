import { useMemo } from 'react';
import { useSnapshot } from 'valtio';
import { COVERAGE_TEXT, isPositionCovered } from '@domain/conditions/coverage';
import { useAppStore } from '@/store/StoreContext';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { ProgressBar } from '@/ui/ProgressBar';
import { RetryButton } from '../../components/UpdateStatus';
import type { LayerView } from '../hooks/useLayerView';
import { formatEmptyTiles, formatFailure } from '../layerNotice';
import { getLayerState } from '../layerState';
import { isPartlyLoaded } from '../viewTiles';
import { PanelText } from './PanelText';

function LoadingProgress({ view: { layer, request } }: { view: LayerView }) {
  const finishedCount = request.states.filter(({ status }) => status !== 'loading').length;
  // The request counts as a step, so that the bar never looks stalled at zero.
  const fraction = (finishedCount + 1) / (request.states.length + 1);
  return <ProgressBar fraction={fraction} label={`Loading ${layer.name}`} />;
}

function useHint({ layer, region, scene, step, request, breaks }: LayerView): string | undefined {
  const emptyText = useMemo(() => formatEmptyTiles(scene), [scene]);
  const hasTiles = scene.tiles.length > 0;

  if (request.status === 'loading') return hasTiles ? undefined : 'Loading…';
  if (!hasTiles && !isPositionCovered(region)) return COVERAGE_TEXT;
  if (!hasTiles) {
    const isSkippedDay = step?.kind === 'pastImage' && request.status === 'ready';
    return isSkippedDay ? 'No image for this day' : undefined;
  }
  if (emptyText) return emptyText;
  return isPartlyLoaded(layer.tileLayer, region) ? 'Zoom in to fill the map' : breaks.hint;
}

/** Shows progress, or says why the layer is not complete and current. */
export function LayerStatus({ view }: { view: LayerView }) {
  const nowMs = useCorrectedNow();
  const { hasDrawingFailed } = useSnapshot(getLayerState(useAppStore()));
  const hint = useHint(view);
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
