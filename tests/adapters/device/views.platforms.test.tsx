import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Share } from 'react-native';
import NativeMapView from 'react-native-maps';
import { createDeviceServices } from '@/adapters/device/createDeviceServices';
import { AndroidDateTimePicker, IosDateTimePicker } from '@/adapters/device/DateTimePickers';
import { GoogleMapView } from '@/adapters/device/map/GoogleMapView';
import {
  GoogleImageOverlay,
  GoogleMarker,
  GooglePolyline,
} from '@/adapters/device/map/GoogleOverlays';
import { NativeSignInButton } from '@/adapters/device/NativeSignInButton';
import { createRegion, getViewCenter } from '@/map/regions';

jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return createElement('MapView', this.props);
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Overlay: 'Overlay',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-google-signin/google-signin', () => {
  const { createElement } = jest.requireActual('react');
  const GoogleSigninButton = (props) => createElement('GoogleSigninButton', props);
  GoogleSigninButton.Size = { Wide: 1 };
  return { GoogleSigninButton };
});

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  AppleAuthenticationButtonStyle: { WHITE: 0, BLACK: 2 },
  AppleAuthenticationButtonType: { SIGN_IN: 0 },
}));

jest.mock('expo-network', () => ({
  NetworkStateType: {},
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({}),
}));

jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

const POSITION = { lat: 27, lon: -83 };
const COORDINATE = { latitude: 27, longitude: -83 };
const REGION = { ...POSITION, latSpan: 2, lonSpan: 1 };

describe('map view', () => {
  function renderMap(props = {}) {
    render(
      <GoogleMapView accessibilityLabel="Map" initialRegion={REGION} themeMode="day" {...props} />,
    );
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
    return screen.getByLabelText('Map').props;
  }

  test('raises the logo without moving the center of the padded area', () => {
    expect(renderMap({ bottomInset: 420 }).mapPadding).toMatchObject({ top: 420, bottom: 420 });
  });

  test.each([928, 88])('reports the frame’s region when %i points are unpadded', (height) => {
    const onRegionChange = jest.fn();
    // At 0.001° per point. The native view's center is 64 points above the frame's.
    renderMap({ onRegionChange }).onRegionChangeComplete({
      latitude: 0.064,
      longitude: -83,
      latitudeDelta: height / 1000,
      longitudeDelta: 0.4,
    });

    expect(onRegionChange).toHaveBeenCalledWith({
      lat: expect.closeTo(0, 4),
      lon: -83,
      latSpan: expect.closeTo(0.8, 4),
      lonSpan: 0.4,
    });
  });

  test('centers the frame, and so a crosshair, on the requested position', () => {
    const onRegionChange = jest.fn();
    const map = renderMap({ initialRegion: createRegion(POSITION, 5), onRegionChange });
    map.onRegionChangeComplete(map.initialRegion);

    expect(getViewCenter(onRegionChange.mock.lastCall[0]).lat).toBeCloseTo(POSITION.lat, 8);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('when isGesture is %s, reports %i gestures', (isGesture, expectedCount) => {
    const onGesture = jest.fn();
    const map = renderMap({ onGesture });
    map.onRegionChange(map.initialRegion, { isGesture });

    expect(onGesture).toHaveBeenCalledTimes(expectedCount);
  });

  test('uses Google with rotation and tilt off', () => {
    expect(renderMap()).toMatchObject({
      provider: 'google',
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  test('sets a maximum zoom above the minimum, which iOS requires', () => {
    const { minZoomLevel, maxZoomLevel } = renderMap();

    expect(maxZoomLevel).toBeGreaterThan(minZoomLevel);
  });

  test.each(['onPress', 'onPoiClick'])('reports %s as a press', (eventName) => {
    const onPress = jest.fn();
    renderMap({ onPress })[eventName]({ nativeEvent: { coordinate: COORDINATE } });

    expect(onPress).toHaveBeenCalledWith(POSITION);
  });

  test('treats a press on a marker without an action as a press on the map', () => {
    const onPress = jest.fn();
    const label = <GoogleMarker position={POSITION} accessibilityLabel="30 ft" contentKey="" />;
    renderMap({ onPress, children: label });

    screen.UNSAFE_getByType('Marker').props.onPress();

    expect(onPress).toHaveBeenCalledWith(POSITION);
  });

  test('ignores a press that bubbles from a marker', () => {
    const onPress = jest.fn();
    renderMap({ onPress }).onPress({
      nativeEvent: { coordinate: COORDINATE, action: 'marker-press' },
    });

    expect(onPress).not.toHaveBeenCalled();
  });

  test.each([
    ['Android', { longitude: -179, longitudeDelta: -356 }],
    ['iOS', { longitude: 181, longitudeDelta: 4 }],
  ])('normalizes the %s region across the antimeridian', (_platform, longitudes) => {
    const onRegionChange = jest.fn();
    renderMap({ onRegionChange }).onRegionChangeComplete({
      latitude: 52,
      latitudeDelta: 5,
      ...longitudes,
    });

    expect(onRegionChange.mock.lastCall[0]).toMatchObject({ lon: -179, lonSpan: 4 });
  });

  test('delays a camera command until the map is ready', () => {
    const animateToRegion = jest.spyOn(NativeMapView.prototype, 'animateToRegion');
    const ref = createRef();
    const { onMapReady, initialRegion } = renderMap({ ref });

    ref.current.animateToRegion(REGION);
    expect(animateToRegion).not.toHaveBeenCalled();
    onMapReady();
    expect(animateToRegion.mock.lastCall[0]).toEqual(initialRegion);
  });
});

describe('marker', () => {
  const createMarker = (contentKey) => (
    <GoogleMarker position={POSITION} accessibilityLabel="Reef" contentKey={contentKey} />
  );

  beforeEach(() => {
    jest.useFakeTimers();
    render(createMarker('day'));
    act(() => jest.runOnlyPendingTimers());
  });
  afterEach(() => jest.useRealTimers());

  test('stops redrawing after it is drawn', () => {
    expect(screen.root).toHaveProp('tracksViewChanges', false);
  });

  test('redraws when contentKey changes', () => {
    screen.rerender(createMarker('night'));

    expect(screen.root).toHaveProp('tracksViewChanges', true);
  });
});

test('an overlay lists its northeast corner first', () => {
  render(
    <GoogleImageOverlay
      uri="file:///a.png"
      bounds={{ south: 26, west: -84, north: 28, east: -82 }}
    />,
  );

  expect(screen.root).toHaveProp('bounds', [
    [28, -82],
    [26, -84],
  ]);
});

test('a polyline converts its points', () => {
  render(<GooglePolyline points={[POSITION]} color="#FF0000" width={3} />);

  expect(screen.root).toHaveProp('coordinates', [COORDINATE]);
});

describe('date and time pickers', () => {
  const TIME_MS = Date.UTC(2027, 0, 9, 2);

  function renderPicker(Picker, props = {}) {
    const onChange = jest.fn();
    render(
      <Picker
        mode="date"
        timeMs={TIME_MS}
        timeZone="America/New_York"
        accessibilityLabel="Date"
        appearance={{}}
        onChange={onChange}
        {...props}
      />,
    );
    return onChange;
  }

  test('createDeviceServices selects the picker of the platform', () => {
    const expectedPicker = { ios: IosDateTimePicker, android: AndroidDateTimePicker }[Platform.OS];

    expect(createDeviceServices().DateTimePicker).toBe(expectedPicker);
  });

  test('iOS reports the chosen time in milliseconds', () => {
    const onChange = renderPicker(IosDateTimePicker);
    fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, new Date(1000));

    expect(onChange).toHaveBeenCalledWith(1000);
  });

  test('Android shows the date in the given time zone', () => {
    renderPicker(AndroidDateTimePicker);

    expect(screen.getByText('Jan 8, 2027')).toBeOnTheScreen();
  });

  test('Android reports the time chosen in its dialog', () => {
    const onChange = renderPicker(AndroidDateTimePicker, { mode: 'time' });
    fireEvent.press(screen.getByRole('button', { name: 'Date' }));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(TIME_MS + 60_000));

    expect(onChange).toHaveBeenCalledWith(TIME_MS + 60_000);
  });
});

test.each([
  ['apple', 'AppleAuthenticationButton'],
  ['google', 'GoogleSigninButton'],
])('%s sign-in reports a press of %s', (provider, nativeType) => {
  const onPress = jest.fn();
  render(<NativeSignInButton provider={provider} isDark={false} onPress={onPress} />);
  screen.UNSAFE_getByType(nativeType).props.onPress();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  [Share.sharedAction, true],
  [Share.dismissedAction, false],
])('the share sheet’s %s resolves shareText to %s', async (action, expected) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });

  expect(await createDeviceServices().sharing.shareText('Float plan', 'Text')).toBe(expected);
});
