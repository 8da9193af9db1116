import type { ComponentType, ReactNode, Ref } from 'react';
import type { Bounds, Position } from '@domain/geo';

/** The visible area: its center, and its full height and width in degrees. */
export type MapRegion = Position & { latSpan: number; lonSpan: number };

/** A command that arrives before the map is ready runs once it is. */
export type MapViewHandle = { animateToRegion(region: MapRegion): void };

export const BASE_MAP_TYPES = ['standard', 'satellite'] as const;
export type BaseMapType = (typeof BASE_MAP_TYPES)[number];

export type BaseMapColors = Record<
  'water' | 'land' | 'offlineLand' | 'road' | 'border' | 'label' | 'waterLabel',
  string
>;

/** The style of the provider's map, and of the bundled coastline that replaces it offline. */
export const BASE_MAP_COLORS: Record<MapViewProps['themeMode'], BaseMapColors> = {
  day: {
    water: '#BFDDEE',
    land: '#F1E9D2',
    // Stronger, because it is translucent and has no roads.
    offlineLand: '#EBDBA8',
    road: '#DDD2B4',
    border: '#B3A888',
    label: '#44545F',
    waterLabel: '#1D5478',
  },
  dusk: {
    water: '#0F2637',
    land: '#3A4248',
    offlineLand: '#475158',
    road: '#4A545C',
    border: '#66747F',
    label: '#AEBDC8',
    waterLabel: '#84B4D8',
  },
  night: {
    water: '#050000',
    // Brown, because a dim red is also the low end of every night layer.
    land: '#33220A',
    offlineLand: '#4A310C',
    road: '#45300F',
    border: '#634416',
    label: '#FF7A66',
    waterLabel: '#EE5D4B',
  },
};

export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  initialRegion: MapRegion;
  themeMode: 'day' | 'dusk' | 'night';
  /** Defaults to `standard`. */
  baseMap?: BaseMapType;
  showsUserLocation?: boolean;
  /** Disables pan and zoom, for a map inside a scroll view. */
  isStatic?: boolean;
  /** The covered height at the bottom, in points. The provider's logo is drawn above it. */
  bottomInset?: number;
  onPress?(position: Position): void;
  onLongPress?(position: Position): void;
  /** Called after the first layout and whenever the camera stops. */
  onRegionChange?(region: MapRegion): void;
  /** Called on every frame of a pan, zoom or animation. */
  onCameraMove?(region: MapRegion): void;
  /** Called during a pan or zoom that the user makes. */
  onGesture?(): void;
  children?: ReactNode;
};

export type MapMarkerProps = {
  position: Position;
  /** Google's markers do not expose it, so whatever a marker opens must also be in a list. */
  accessibilityLabel: string;
  /** The point of the content that lies on `position`. Defaults to `center`. */
  anchor?: 'center' | 'bottom';
  zIndex?: number;
  /** Clockwise around the anchor. Changing it does not redraw the bitmap. */
  rotationDeg?: number;
  /** Native markers are bitmaps of `children`, redrawn only when this value changes. */
  contentKey: string;
  /** Without it, a tap on the marker is a tap on the map. */
  onPress?(): void;
  children: ReactNode;
};

/** The image's rows are evenly spaced in Mercator. `bounds` must not cross the antimeridian. */
export type MapImageOverlayProps = { uri: string; bounds: Bounds };

export type MapPolylineProps = {
  points: readonly Position[];
  color: string;
  width: number;
  /** Orders polylines among themselves, from -1 upward. */
  zIndex?: number;
};

export type MapComponents = {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  ImageOverlay: ComponentType<MapImageOverlayProps>;
  Polyline: ComponentType<MapPolylineProps>;
};
