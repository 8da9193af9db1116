import { StyleSheet } from 'react-native';
import { clampNumber } from '@domain/numbers';
import { Text } from '../Text';
import type { ChartPoint } from './chartGeometry';
import {
  LABEL_HEIGHT,
  moveLabelOffLine,
  positionLabel,
  removeOverlappingLabels,
  type ChartLabel,
} from './chartLabels';
import type { ChartTick } from './PlotBackground';
import { LABEL_SPACE, type Plot } from './plotLayout';

// Extra width on each side, so that a label wider than its estimate is not truncated.
const WIDTH_MARGIN = 8;

export type ChartMarker = ChartPoint & { label?: string; isLabelBelow?: boolean };

type Props = {
  plot: Plot;
  xTicks: readonly ChartTick[];
  markers: readonly ChartMarker[];
  nowX?: number;
};

function createLabels({ plot, xTicks, markers, nowX }: Props): ChartLabel[] {
  const { chartWidth, left, top, bottom, scaleX, scaleY } = plot;
  const positionAbove = (text: string, x: number, offsetY: number) =>
    positionLabel(text, scaleX(x), offsetY - LABEL_SPACE, chartWidth);
  const positionBelow = (text: string, x: number, offsetY: number) =>
    positionLabel(text, scaleX(x), offsetY + LABEL_SPACE - LABEL_HEIGHT, chartWidth);

  const yLabels = plot.yTicks.map(({ y, label }) =>
    positionLabel(label, left, scaleY(y) - LABEL_HEIGHT / 2, left),
  );
  const xLabels = xTicks.map(({ x, label }) => positionBelow(label, x, bottom));
  const markerLabels = markers.flatMap(({ x, y, label, isLabelBelow }): ChartLabel[] => {
    if (!label) return [];
    const centeredBox = (isLabelBelow ? positionBelow : positionAbove)(label, x, scaleY(y));
    const box = nowX === undefined ? centeredBox : moveLabelOffLine(centeredBox, scaleX(nowX));
    return [{ ...box, left: clampNumber(box.left, left, chartWidth - box.width), color: 'text' }];
  });
  const labels = [
    ...yLabels,
    ...removeOverlappingLabels(xLabels),
    ...removeOverlappingLabels(markerLabels),
  ];
  if (nowX !== undefined) labels.push({ ...positionAbove('Now', nowX, top), color: 'danger' });
  return labels;
}

/** Native text over the drawing, which unlike SVG text has the system font and tabular digits. */
export function PlotLabels(props: Props) {
  return createLabels(props).map(({ text, left, top, width, color }, index) => (
    <Text
      key={index}
      variant="axis"
      color={color}
      align="center"
      numberOfLines={1}
      allowFontScaling={false}
      style={[
        styles.label,
        color && styles.emphasized,
        { top, left: left - WIDTH_MARGIN, width: width + 2 * WIDTH_MARGIN },
      ]}
    >
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute', lineHeight: LABEL_HEIGHT },
  emphasized: { fontWeight: '600' },
});
