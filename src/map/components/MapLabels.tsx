import { memo, useCallback } from 'react';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';
import { groupItems } from '@domain/arrays';
import { useServices } from '@/services/ServicesContext';
import { useSteps } from '@/ui/hooks/useSteps';
import { useTheme } from '@/ui/theme';
import { useLabelObstacles, useReservedBoxes } from '../hooks/useLabelSpace';
import { useMapRegion } from '../hooks/useMapRegion';
import { estimateTextSize, getTextBox, placeLabels, type TextLabel } from '../labelLayout';

/** `color` defaults to that of the theme's text. */
type StyledLabel = TextLabel & Pick<TextProps, 'fontStyle'> & { color?: string };

type HaloTextProps = Pick<TextProps, 'x' | 'y' | 'textAnchor' | 'fontSize' | 'fontStyle'> & {
  text: string;
  color: string;
  haloColor: string;
};

const PLACEMENT_OPTIONS = {
  place: { fontSize: 12, spacing: 18, repeatDistance: Infinity },
  value: { fontSize: 13, spacing: 0, repeatDistance: 0 },
  contour: { fontSize: 11, spacing: 12, repeatDistance: 190 },
};

const HALO_WIDTH = 3;

// Below every marker.
const LABEL_Z_INDEX = -1;

/** Outlined text that is readable on any color. A child of an Svg. */
export function HaloText({ text, color, haloColor, ...textProps }: HaloTextProps) {
  return (
    <>
      <SvgText
        {...textProps}
        fontWeight="600"
        fill="none"
        stroke={haloColor}
        strokeWidth={HALO_WIDTH}
        strokeOpacity={0.85}
        strokeLinejoin="round"
      >
        {text}
      </SvgText>
      <SvgText {...textProps} fontWeight="600" fill={color}>
        {text}
      </SvgText>
    </>
  );
}

/** One line of text, centered on `position`. */
const MapLabel = memo(function MapLabel(props: StyledLabel & { fontSize: number }) {
  const { Marker } = useServices().map;
  const { colors } = useTheme();
  const { position, text, rotationDeg, fontSize, fontStyle } = props;
  const color = props.color ?? colors.text;
  const { width, height } = estimateTextSize(text, fontSize);
  const style = { fontSize, fontStyle, color, haloColor: colors.onAccent };
  return (
    <Marker
      position={position}
      rotationDeg={rotationDeg}
      zIndex={LABEL_Z_INDEX}
      accessibilityLabel={text}
      contentKey={`${text} ${color}`}
    >
      <Svg width={width} height={height}>
        <HaloText {...style} text={text} x={width / 2} y={1.15 * fontSize} textAnchor="middle" />
      </Svg>
    </Marker>
  );
});

type Props = {
  kind: keyof typeof PLACEMENT_OPTIONS;
  /** Lists the most important first. It must keep its identity until its result changes. */
  listCandidates(): readonly StyledLabel[];
};

/** Prints the candidates that cover no marker and no other label. A child of ThemedMap. */
export function MapLabels({ kind, listCandidates }: Props) {
  const options = PLACEMENT_OPTIONS[kind];
  const { fontSize } = options;
  const region = useMapRegion();
  const obstacles = useLabelObstacles(kind);
  const labels = useSteps(
    useCallback(
      () => placeLabels(listCandidates(), region, obstacles, options),
      [listCandidates, region, obstacles, options],
    ),
  );
  const boxes = (labels ?? []).map((label) => getTextBox(label, fontSize));
  useReservedBoxes(kind, boxes);

  // These keys move a native marker that has the right text, instead of rasterizing another.
  return [...groupItems(labels ?? [], ({ text }) => text)].flatMap(([text, sameLabels]) =>
    sameLabels.map((label, index) => (
      <MapLabel key={`${text} ${index}`} {...label} fontSize={fontSize} />
    )),
  );
}
