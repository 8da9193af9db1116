import { createElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { PROVIDER_NAMES, type SignInButtonProps } from '@/services/auth';
import type { DateTimePickerProps } from '@/services/dialogs';
import type { MapComponents, MapRegion, MapViewProps } from '@/services/mapView';
import type { ViewCapture } from '@/services/files';

// These render a host element that carries their props, for tests to inspect and invoke. They name
// the element instead of importing it, so that a fake device also loads in plain Node.
const HOST_VIEW = 'View';

function FakeMapView({ ref, onRegionChange, ...props }: MapViewProps) {
  const [region, setRegion] = useState(props.initialRegion);
  const reportRegion = useEffectEvent(() => onRegionChange?.(region));
  useEffect(() => void reportRegion(), [region]);
  useImperativeHandle(ref, () => ({ animateToRegion: setRegion }));

  function panMap(nextRegion: MapRegion) {
    props.onGesture?.();
    setRegion(nextRegion);
  }

  return createElement(HOST_VIEW, { ...props, testID: 'map', region, onPan: panMap });
}

export const fakeMap: MapComponents = {
  MapView: FakeMapView,
  Marker: (props) =>
    createElement(HOST_VIEW, {
      ...props,
      testID: 'map-marker',
      accessible: true,
      role: props.onPress ? 'button' : 'img',
    }),
  ImageOverlay: (props) => createElement(HOST_VIEW, { ...props, testID: 'map-overlay' }),
  Polyline: (props) => createElement(HOST_VIEW, { ...props, testID: 'map-polyline' }),
};

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return createElement(HOST_VIEW, props);
}

export function FakeSignInButton({ provider, onPress }: SignInButtonProps) {
  const accessibilityLabel = `Sign in with ${PROVIDER_NAMES[provider]}`;
  return createElement(HOST_VIEW, {
    accessible: true,
    role: 'button',
    accessibilityLabel,
    onPress,
  });
}

/** A capture has only the start and end markers of a JPEG. */
export function createFakeViewCapture(): ViewCapture {
  return { captureJpeg: async () => Uint8Array.of(0xff, 0xd8, 0xff, 0xd9) };
}
