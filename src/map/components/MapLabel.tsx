import { memo } from 'react';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';
import type { Position } from '@domain/geo';
import { useServices } from '@/services/ServicesContext';

export type LabelStyle = Pick<TextProps, 'fontStyle'> & {
  fontSize: number;
  color: string;
  haloColor: string;
};

type HaloTextProps = LabelStyle & Pick<TextProps, 'x' | 'y' | 'textAnchor'> & { text: string };

type MapLabelProps = LabelStyle & { position: Position; text: string; rotationDeg?: number };

const HALO_WIDTH = 3;

// An SVG needs a size before its text is laid out. This exceeds the mean width of a character.
const CHARACTER_WIDTH_IN_EMS = 0.62;

// Below every marker.
const LABEL_Z_INDEX = -1;

function estimateLabelWidth(text: string, fontSize: number): number {
  return Math.ceil((text.length + 1) * fontSize * CHARACTER_WIDTH_IN_EMS);
}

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

/** One line of text, centered on `position`. A child of ThemedMap. */
export const MapLabel = memo(function MapLabel(props: MapLabelProps) {
  const { position, text, rotationDeg, ...style } = props;
  const { Marker } = useServices().map;
  const { fontSize, color } = style;
  const width = estimateLabelWidth(text, fontSize);
  return (
    <Marker
      position={position}
      rotationDeg={rotationDeg}
      zIndex={LABEL_Z_INDEX}
      accessibilityLabel={text}
      contentKey={`${text} ${color}`}
    >
      <Svg width={width} height={1.6 * fontSize}>
        <HaloText {...style} text={text} x={width / 2} y={1.15 * fontSize} textAnchor="middle" />
      </Svg>
    </Marker>
  );
});
