import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DirectionArrow } from '@/conditions/components/DirectionArrow';
import { AdjustableLegend, RangeSliders } from '@/conditions/layers/components/AdjustableLegend';
import { LayerStatus } from '@/conditions/layers/components/LayerStatus';
import { Legend } from '@/conditions/layers/components/Legend';
import { PanelText } from '@/conditions/layers/components/PanelText';
import { StepLabel, TimeSlider } from '@/conditions/layers/components/TimeSlider';
import type { LayerView } from '@/conditions/layers/hooks/useLayerView';
import { useViewTiles } from '@/conditions/layers/hooks/useViewTiles';
import { formatContourFailure } from '@/conditions/layers/layerNotice';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { useLocalState } from '@/store/localState';
import { FloatingCard } from '@/ui/Floating';
import { layerSelectionState } from './layerSelection';
import { useSelectedLayerView } from './LayerViewContext';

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
