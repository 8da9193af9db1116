import { OCEAN_LAYER_IDS } from '@/conditions/layers/oceanLayers';
import { getColorRamp } from '@/conditions/layers/palettes';

/** Returns CIE L*, from 0 to 100. */
function calculateLightness(color) {
  const [red, green, blue] = color.map((channel) => ((channel / 255 + 0.055) / 1.055) ** 2.4);
  return 116 * Math.cbrt(0.2126 * red + 0.7152 * green + 0.0722 * blue) - 16;
}

test.each(OCEAN_LAYER_IDS)('the lightness of the %s ramp changes evenly', (layerId) => {
  const lightnesses = getColorRamp(layerId, 'day').map(calculateLightness);
  const meanStep = (lightnesses.at(-1) - lightnesses[0]) / (lightnesses.length - 1);

  const ratios = lightnesses
    .slice(1)
    .map((value, index) => (value - lightnesses[index]) / meanStep);

  expect(Math.min(...ratios)).toBeGreaterThan(0.7);
  expect(Math.max(...ratios)).toBeLessThan(1.3);
});

test('night colors are dim reds and ambers', () => {
  for (const color of getColorRamp('sst', 'night')) {
    const [red, green, blue] = color;
    expect(calculateLightness(color)).toBeLessThan(50);
    expect(green).toBeLessThan(red * 0.6);
    expect(blue).toBeLessThan(red * 0.25);
  }
});
