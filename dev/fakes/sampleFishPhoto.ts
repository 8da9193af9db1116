import { encode } from 'jpeg-js';
import { clampNumber, interpolateLinear } from '@domain/numbers';

type Color = readonly number[];

export type FishAppearance = {
  backColor: Color;
  /** Half of the body's height, as a fraction of its length. */
  halfHeight: number;
  hasSpots?: boolean;
};

const BELLY_COLOR = [244, 240, 230];
const PUPIL_COLOR = [18, 20, 24];
const IRIS_COLOR = [232, 200, 110];
const HORIZON_Y = 0.3;

const SCENES = [
  { sky: [74, 144, 214], horizon: [214, 232, 244], sea: [14, 104, 128] },
  { sky: [86, 96, 150], horizon: [255, 190, 120], sea: [28, 56, 88] },
  { sky: [132, 186, 226], horizon: [236, 242, 240], sea: [38, 140, 128] },
] as const;

function mixColors(from: Color, to: Color, fraction: number): Color {
  if (fraction <= 0) return from;
  return from.map((value, index) =>
    interpolateLinear(value, to[index]!, clampNumber(fraction, 0, 1)),
  );
}

function getSceneColor(
  x: number,
  y: number,
  { sky, horizon, sea }: (typeof SCENES)[number],
): Color {
  if (y < HORIZON_Y) return mixColors(sky, horizon, y / HORIZON_Y);
  const distance = 1 / (y - HORIZON_Y + 0.08);
  const ripple = Math.sin(distance * 22 + 2 * Math.sin((x - 0.5) * distance * 9));
  return mixColors(sea, horizon, 0.03 * distance + 0.05 * ripple);
}

/** `along` is 0 at the snout and 1 at the base of the tail. `across` is positive toward the belly. */
function getFishColor(
  along: number,
  across: number,
  fish: FishAppearance,
  background: Color,
): Color {
  const { backColor, halfHeight, hasSpots } = fish;
  if (along < 0 || along > 1.2) return background;
  const edgeSharpness = 400;
  const profile = Math.sin(Math.PI * Math.min(along, 1) ** 0.68);
  const bodyEdge = along > 1 ? 0.04 - (along - 1) : halfHeight * profile + 0.04 * along;

  const getFinHeight = (start: number, end: number) =>
    along > start && along < end ? Math.sin(Math.PI * ((along - start) / (end - start)) ** 0.6) : 0;
  const finHeight =
    across < 0
      ? 0.08 * getFinHeight(0.3, 0.52) + 0.05 * getFinHeight(0.52, 0.88)
      : 0.06 * getFinHeight(0.68, 0.84);
  const isInFork = along > 1.13 + 0.5 * Math.abs(across);
  const finEdge = along > 0.97 ? 0.04 + 0.55 * (along - 0.97) : bodyEdge + finHeight;
  const finColor = mixColors(
    backColor,
    PUPIL_COLOR,
    0.25 + 0.1 * Math.sin(200 * (along > 0.97 ? across : along)),
  );
  const withFins = isInFork
    ? background
    : mixColors(background, finColor, (finEdge - Math.abs(across)) * edgeSharpness);
  if (Math.abs(across) >= bodyEdge) return withFins;

  const scales = 0.05 * Math.sin(along * 210) * Math.sin(across * 210);
  const spots = Math.sin(along * 90 + 2 * Math.sin(across * 70)) * Math.sin(across * 110);
  const gillDistance = Math.abs(Math.hypot(along - 0.1, across) - 0.15);
  const eyeDistance = Math.hypot(along - 0.09, across + 0.02);
  let color = mixColors(backColor, BELLY_COLOR, 0.35 + 0.65 * (across / bodyEdge) + scales);
  if (hasSpots && along > 0.28 && across < 0.02)
    color = mixColors(color, PUPIL_COLOR, (spots - 0.8) * 4);
  color = mixColors(color, PUPIL_COLOR, 0.35 - gillDistance * 80);
  color = mixColors(color, IRIS_COLOR, (0.019 - eyeDistance) * edgeSharpness);
  color = mixColors(color, PUPIL_COLOR, (0.012 - eyeDistance) * edgeSharpness);
  return mixColors(withFins, color, (bodyEdge - Math.abs(across)) * edgeSharpness);
}

/** Returns a 4:3 JPEG of `fish` against the sea. `sceneIndex` selects the light and the angle. */
export function drawFishPhoto(fish: FishAppearance, sceneIndex: number, width: number): Uint8Array {
  const height = (width * 3) / 4;
  const scene = SCENES[sceneIndex % SCENES.length]!;
  const angle = sceneIndex % 2 === 0 ? 0.22 : -0.14;
  const bodyLength = 0.68;
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const x = (index % width) / width;
    const y = Math.floor(index / width) / width;
    const along = ((x - 0.5) * Math.cos(angle) + (y - 0.39) * Math.sin(angle)) / bodyLength + 0.6;
    const across = ((y - 0.39) * Math.cos(angle) - (x - 0.5) * Math.sin(angle)) / bodyLength;
    data.set(getFishColor(along, across, fish, getSceneColor(x, y, scene)), index * 4);
  }
  return new Uint8Array(encode({ data, width, height }, 80).data);
}
