import { SPOT_COLORS } from '@domain/records/spots';
import { calculateAutoThemeMode } from '@/ui/hooks/useThemeMode';
import { getDiscColors, getTint, THEMES } from '@/ui/theme';

const MIN_CONTRAST = 4.5;

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

/** Composites `layers`, listed from bottom to top. */
function calculateLuminance(layers) {
  const channels = layers
    .map(parseChannels)
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(color, backgroundLayers) {
  const luminances = [calculateLuminance([color]), calculateLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastNames(colors, getBackgroundLayers) {
  return Object.keys(colors).filter(
    (name) => calculateContrast(colors[name], getBackgroundLayers(colors[name])) < MIN_CONTRAST,
  );
}

describe.each(Object.values(THEMES))('$mode theme', ({ colors }) => {
  const { page, grouped, floating, fill, pressed, divider, onAccent, ...foregrounds } = colors;
  const { text, secondaryText, tertiaryText, ...accents } = foregrounds;

  test.each(Object.entries({ page, grouped, fill }))(
    'all text is readable on %s',
    (_name, background) => {
      expect(findLowContrastNames(foregrounds, () => [background])).toEqual([]);
    },
  );

  test.each(Object.entries({ page, grouped }))(
    'accents are readable on their tint over %s',
    (_name, background) => {
      expect(
        findLowContrastNames({ ...accents, secondaryText }, (color) => [
          background,
          getTint(color),
        ]),
      ).toEqual([]);
    },
  );

  test('onAccent is readable on every accent', () => {
    expect(findLowContrastNames(accents, () => [onAccent])).toEqual([]);
  });

  test.each(['#000000', '#FFFFFF'])('a floating card is readable over a %s map', (mapColor) => {
    expect(
      findLowContrastNames({ text, secondaryText, action: accents.action }, () => [
        mapColor,
        floating,
      ]),
    ).toEqual([]);
  });
});

test.each(SPOT_COLORS)('the glyph of a %s spot is readable', (color) => {
  const { fill, glyph } = getDiscColors(THEMES.day, color);
  expect(calculateContrast(glyph, [fill])).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test('at night, a white spot has the hue of spots', () => {
  expect(getDiscColors(THEMES.night, 'white').fill).toBe(THEMES.night.colors.spots);
});

test('the night theme has only reds and ambers', () => {
  const otherColors = Object.values(THEMES.night.colors).filter((color) => {
    const [red, green, blue] = parseChannels(color);
    return green > 0.75 * red || blue > 0.5 * red;
  });
  expect(otherColors).toEqual([]);
});

test.each([
  ['17:40', true, 'day'],
  ['18:00', true, 'dusk'],
  ['18:30', true, 'night'],
  ['18:30', false, 'dusk'],
])('Tampa Bay at %s in January with isUnderWay %s is %s', (time, isUnderWay, expected) => {
  const timeMs = Date.parse(`2027-01-07T${time}-05:00`);
  expect(calculateAutoThemeMode({ lat: 27.7, lon: -82.6 }, timeMs, isUnderWay)).toBe(expected);
});
