import { OCEAN_LAYER_IDS, OCEAN_LAYERS } from '@/conditions/layers/oceanLayers';
import { getColorRamp } from '@/conditions/layers/palettes';
import { parseHexColor, sampleRamp } from '@/map/raster/palette';
import { BASE_MAP_COLORS } from '@/services/mapView';

const getRamp = (layerId, mode) => getColorRamp(OCEAN_LAYERS[layerId].colors, mode);

/** Returns CIE L*, from 0 to 100, a* and b*. */
function convertToLab(color) {
  const [red, green, blue] = color.map((channel) => ((channel / 255 + 0.055) / 1.055) ** 2.4);
  const [x, y, z] = [
    (0.4124 * red + 0.3576 * green + 0.1805 * blue) / 0.9505,
    0.2126 * red + 0.7152 * green + 0.0722 * blue,
    (0.0193 * red + 0.1192 * green + 0.9505 * blue) / 1.089,
  ].map((value) => (value > 0.008856 ? Math.cbrt(value) : 7.787 * value + 16 / 116));
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

const calculateLightness = (color) => convertToLab(color)[0];

/** About 2 is the smallest difference that can be seen. */
function calculateColorDifference(first, second) {
  const secondLab = convertToLab(second);
  return Math.hypot(...convertToLab(first).map((value, index) => value - secondLab[index]));
}

test.each(OCEAN_LAYER_IDS)('the lightness of the %s ramp changes evenly', (layerId) => {
  const lightnesses = getRamp(layerId, 'day').map(calculateLightness);
  const meanStep = (lightnesses.at(-1) - lightnesses[0]) / (lightnesses.length - 1);

  const ratios = lightnesses
    .slice(1)
    .map((value, index) => (value - lightnesses[index]) / meanStep);

  expect(Math.min(...ratios)).toBeGreaterThan(0.7);
  expect(Math.max(...ratios)).toBeLessThan(1.3);
});

test('night colors are dim reds and ambers', () => {
  for (const color of getRamp('sst', 'night')) {
    const [red, green, blue] = color;
    expect(calculateLightness(color)).toBeLessThan(50);
    expect(green).toBeLessThan(red * 0.6);
    expect(blue).toBeLessThan(red * 0.25);
  }
});

test.each(OCEAN_LAYER_IDS)('at night no color of %s resembles the land', (layerId) => {
  const land = parseHexColor(BASE_MAP_COLORS.night.land);
  const differences = getRamp(layerId, 'night').map((color) =>
    calculateColorDifference(color, land),
  );
  expect(Math.min(...differences)).toBeGreaterThan(15);
});

test('at night a wind of 25 kt is far brighter than one of 10 kt', () => {
  const getLightness = (windKt) =>
    calculateLightness(sampleRamp(getRamp('wind', 'night'), windKt / 30));
  expect(getLightness(25) - getLightness(10)).toBeGreaterThan(25);
});
