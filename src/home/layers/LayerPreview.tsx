import Svg, { Path, Rect } from 'react-native-svg';
import { LINE_COLORS } from '@/conditions/layers/lineColors';
import type { OceanLayerId } from '@/conditions/layers/oceanLayers';
import { formatColor, getColorRamp, sampleRamp } from '@/conditions/layers/palettes';
import type { ThemeMode } from '@/ui/theme/themes';
import { useTheme } from '@/ui/theme/useTheme';

/** `shore` and `offshore` are positions on the layer's ramp. */
type Artwork = { shore: number; offshore: number; meander: number; arrowDeg?: number };

const ARTWORKS: Record<OceanLayerId, Artwork> = {
  sst: { shore: 0.05, offshore: 1, meander: 46 },
  waves: { shore: 0.1, offshore: 0.8, meander: 6, arrowDeg: 290 },
  wind: { shore: 0.15, offshore: 0.85, meander: -22, arrowDeg: 135 },
  currents: { shore: 0, offshore: 0.7, meander: 26, arrowDeg: 40 },
  chlorophyll: { shore: 1, offshore: 0, meander: -44 },
  clarity: { shore: 0, offshore: 0.9, meander: 18 },
};

const BASE_MAP_COLORS: Record<ThemeMode, { water: string; land: string }> = {
  day: { water: '#BFDDEE', land: '#F1E9D2' },
  dusk: { water: '#0F2637', land: '#2A333A' },
  night: { water: '#120302', land: '#38100C' },
};

// Paths use a 100 by 100 view box.
const LAND_PATH = 'M0 0H46C44 9 35 10 33 18C31 25 22 19 17 25C12 31 21 35 14 43C10 48 5 49 0 56Z';
const ARROW_PATH = 'M0 7V-7M-4 -2L0 -7L4 -2';
const ARROW_CENTERS = ['78 30', '54 52', '30 76', '82 60', '60 82'];
const BAND_COUNT = 16;

/** Fills everything seaward of a curve that runs parallel to the coast. */
function createBandPath(fraction: number, meander: number): string {
  const offset = 32 + fraction * 140;
  const bend = meander * (0.4 + 0.6 * fraction);
  const curve = `C${offset - 33 + bend} 33 ${offset - 66 - bend} 66 ${offset - 100} 100`;
  return `M${offset} 0${curve}H200V0Z`;
}

function LayerArtwork({ layerId, mode }: { layerId: OceanLayerId; mode: ThemeMode }) {
  const { shore, offshore, meander, arrowDeg } = ARTWORKS[layerId];
  const ramp = getColorRamp(layerId, mode);
  const getFill = (fraction: number) =>
    formatColor(sampleRamp(ramp, shore + (offshore - shore) * fraction));
  const fractions = Array.from({ length: BAND_COUNT }, (_, index) => (index + 1) / BAND_COUNT);

  return (
    <>
      <Rect width={100} height={100} fill={getFill(0)} />
      {fractions.map((fraction) => (
        <Path key={fraction} d={createBandPath(fraction, meander)} fill={getFill(fraction)} />
      ))}
      {arrowDeg !== undefined &&
        ARROW_CENTERS.map((center) => (
          <Path
            key={center}
            d={ARROW_PATH}
            transform={`translate(${center}) rotate(${arrowDeg})`}
            fill="none"
            stroke={LINE_COLORS[mode].light}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
    </>
  );
}

/** Draws a synthetic coast in the colors of `layerId`, or the bare base map. Fills its parent. */
export function LayerPreview({ layerId }: { layerId: OceanLayerId | null }) {
  const { mode } = useTheme();
  const { water, land } = BASE_MAP_COLORS[mode];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Rect width={100} height={100} fill={water} />
      {layerId && <LayerArtwork layerId={layerId} mode={mode} />}
      <Path d={LAND_PATH} fill={land} />
    </Svg>
  );
}
