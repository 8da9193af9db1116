import { memo, useCallback } from 'react';
import type { Position } from '@domain/geo';
import type { Steps } from '@domain/steps';
import { MapLabels } from '@/map/components/MapLabels';
import { sampleRamp, type Rgb } from '@/map/raster/palette';
import type { MapRegion } from '@/services/mapView';
import { useServices } from '@/services/ServicesContext';
import { useSteps } from '@/ui/hooks/useSteps';
import { useUnits } from '@/ui/hooks/useUnits';
import { useTheme, type ThemeMode } from '@/ui/theme';
import { traceContours, type ContourLine } from '../depth/contours';
import { createFieldSampler } from '../layerCells';
import type { LayerScene } from '../layerTypes';
import { getColorRamp, getLineColor, getScaleFraction } from '../palettes';
import type { LoadedTile } from '../viewTiles';

type Props = {
  tiles: LoadedTile[];
  region: MapRegion;
  /** The layer under the lines, unless it is too transparent to matter. */
  scene?: LayerScene;
  /** The color of a line where no layer is under it. */
  defaultColor: string;
};

type ColoredLine = { points: Position[]; color?: string };

const LINE_WIDTH = 1;

// A hex alpha that keeps contours fainter than temperature breaks.
const LINE_ALPHA = '99';

const COLOR_SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

/** Returns a function that gives the median color of `scene` along a line. */
function createBackgroundSampler({ layer, tiles, scale, timeMs }: LayerScene, mode: ThemeMode) {
  const sampleField = createFieldSampler(layer.field, tiles, timeMs);
  const ramp = getColorRamp(layer.colors, mode);
  return (points: Position[]): Rgb | undefined => {
    const values = COLOR_SAMPLE_FRACTIONS.map((fraction) =>
      sampleField(points[Math.floor(fraction * points.length)]!),
    ).filter(Number.isFinite);
    const median = values.sort((first, second) => first - second)[Math.floor(values.length / 2)];
    return median === undefined ? undefined : sampleRamp(ramp, getScaleFraction(scale, median));
  };
}

function* colorLines(
  lines: ContourLine[],
  scene: LayerScene | undefined,
  mode: ThemeMode,
): Steps<ColoredLine[]> {
  const sampleBackground = scene && createBackgroundSampler(scene, mode);
  const coloredLines: ColoredLine[] = [];
  for (const { points } of lines) {
    const background = sampleBackground?.(points);
    coloredLines.push({ points, color: background && getLineColor(background, mode) });
    yield coloredLines.length / lines.length;
  }
  return coloredLines;
}

const ContourPolyline = memo(function ContourPolyline({ points, color }: Required<ColoredLine>) {
  const { Polyline } = useServices().map;
  return <Polyline points={points} color={color + LINE_ALPHA} width={LINE_WIDTH} zIndex={-1} />;
});

export function DepthContours({ tiles, region, scene, defaultColor }: Props) {
  const { mode } = useTheme();
  const { units } = useUnits();
  const contours = useSteps(
    useCallback(() => traceContours(tiles, region, units), [tiles, region, units]),
  );
  const lines = useSteps(
    useCallback(() => colorLines(contours?.lines ?? [], scene, mode), [contours, scene, mode]),
  );
  const listLabelCandidates = useCallback(() => contours?.labelCandidates ?? [], [contours]);

  // Index keys reuse the native lines after a pan.
  return (
    <>
      {lines?.map(({ points, color = defaultColor }, index) => (
        <ContourPolyline key={index} points={points} color={color} />
      ))}
      <MapLabels kind="contour" listCandidates={listLabelCandidates} />
    </>
  );
}
