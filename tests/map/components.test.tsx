import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { FakeDialogHost } from '@dev/fakes/FakeDialogHost';
import { INITIAL_POSITION } from '@dev/fakes/fakeLocation';
import { APP_SETTINGS_URL } from '@dev/fakes/fakeSystem';
import { createCamera } from '@/map/camera';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { CoordinatesRow } from '@/map/components/CoordinatesRow';
import { LocationPicker } from '@/map/components/LocationPicker';
import { LocateButton } from '@/map/components/MapControls';
import { MapPreview } from '@/map/components/MapPreview';
import { ThemedMap } from '@/map/components/ThemedMap';
import { createRegion } from '@/map/regions';
import { createSheetListeners, getSheetState } from '@/map/sheetOffset';
import { StoreProvider } from '@/store/StoreContext';
import { UiProvider } from '@/ui/UiProvider';

const POSITION = { lat: 27.5, lon: -82.8 };

let device;
beforeEach(async () => {
  device = await signUpInMemory();
});

async function renderOnDevice(element) {
  render(
    <StoreProvider store={device.store}>
      <UiProvider mode="day">{element}</UiProvider>
      <FakeDialogHost dialogs={device.services.dialogs} />
    </StoreProvider>,
  );
  await act(async () => {});
}

function pressButton(name) {
  return act(async () => void fireEvent.press(screen.getByRole('button', { name })));
}

test('each of twelve items at one position can be opened', async () => {
  const items = Array.from({ length: 12 }, (_, index) => ({ ...POSITION, id: `${index}` }));
  const onPressItem = jest.fn();
  await renderOnDevice(
    <ThemedMap camera={createCamera(createRegion(POSITION, 1))} accessibilityLabel="Map">
      <ClusteredMarkers
        items={items}
        icon="fish"
        color="catches"
        pluralName="catches"
        getItemAppearance={({ id }) => ({ label: `Redfish ${id}` })}
        onPressItem={onPressItem}
      />
    </ThemedMap>,
  );
  await pressButton('12 catches');
  await pressButton('Redfish 11');

  expect(onPressItem).toHaveBeenCalledWith(items[11]);
});

describe('LocationPicker', () => {
  const onPick = jest.fn();

  beforeEach(() => {
    onPick.mockClear();
    return renderOnDevice(
      <LocationPicker initialPosition={POSITION} onPick={onPick} onClose={jest.fn()} />,
    );
  });

  test('returns the initial position unchanged when the camera stops slightly off it', async () => {
    fireEvent(screen.getByTestId('map'), 'pan', createRegion({ ...POSITION, lon: -82.8001 }, 0.08));
    await pressButton('Done');

    expect(onPick).toHaveBeenCalledWith(POSITION);
  });

  test('returns the center after a pan', async () => {
    fireEvent(screen.getByTestId('map'), 'pan', createRegion({ lat: 28, lon: -83 }, 5));
    await pressButton('Done');

    expect(onPick).toHaveBeenCalledWith({ lat: expect.closeTo(28, 6), lon: -83 });
  });

  test('shows the coordinates during a pan', () => {
    fireEvent(screen.getByTestId('map'), 'cameraMove', createRegion({ lat: 28.5, lon: -83.25 }, 1));

    expect(screen.getByText('28° 30.000′ N, 83° 15.000′ W')).toBeOnTheScreen();
  });

  test.each(['24 30 N 81 45 W', '24 30.0 81 45.0 W', '24 30.0 81 45.0'])(
    'returns "%s", typed but not submitted',
    async (text) => {
      fireEvent.changeText(screen.getByLabelText('Coordinates'), text);
      await pressButton('Done');

      expect(onPick).toHaveBeenCalledWith({ lat: 24.5, lon: -81.75 });
    },
  );

  test.each([
    ['the reef', /Enter a latitude and a longitude/],
    ['9 30.0 84 30.0', /Add E or W to the longitude/],
  ])('explains why "%s" is not a position', async (text, expectedMessage) => {
    fireEvent.changeText(screen.getByLabelText('Coordinates'), text);
    await pressButton('Done');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(onPick).not.toHaveBeenCalled();
  });

  test('returns the phone’s position after My position', async () => {
    await pressButton('My position');
    await pressButton('Done');

    expect(onPick).toHaveBeenCalledWith(INITIAL_POSITION);
  });
});

test('LocateButton offers Settings when location is denied', async () => {
  device.services.location.setPermission('denied');
  await renderOnDevice(<LocateButton camera={createCamera(createRegion(POSITION, 1))} />);
  await pressButton('My position');
  await pressButton('Open Settings');

  expect(device.services.links.openedUrls).toEqual([APP_SETTINGS_URL]);
});

test('CoordinatesRow copies its coordinates', async () => {
  await renderOnDevice(<CoordinatesRow position={POSITION} />);
  await pressButton(/^Copy coordinates/);

  expect(device.services.clipboard.copiedTexts).toEqual(['27° 30.000′ N, 82° 48.000′ W']);
});

test('CoordinatesRow shows the range and bearing from the phone', async () => {
  await renderOnDevice(<CoordinatesRow position={POSITION} />);

  expect(screen.getByText(/^6 nm · 18[5-9]°M$/)).toBeOnTheScreen();
});

test('MapPreview centers on its position', async () => {
  await renderOnDevice(<MapPreview accessibilityLabel="Preview" positions={[POSITION]} />);
  const { region } = screen.getByTestId('map', { includeHiddenElements: true }).props;

  expect(region).toMatchObject({ lat: expect.closeTo(POSITION.lat), lon: POSITION.lon });
});

describe('sheet offset', () => {
  const getListeners = (name) => createSheetListeners(device.store, { key: name, name });

  test('returns to the detent of a sheet that regains the focus', () => {
    getListeners('(detail)/conditions').sheetDetentChange({ data: { index: 0 } });
    getListeners('(list)/menu').focus();
    getListeners('(detail)/conditions').focus();

    expect(getSheetState(device.store).heightFraction).toBe(0.3);
  });

  test('is zero when the map has the focus', () => {
    getListeners('(list)/menu').focus();
    getListeners('index').focus();

    expect(getSheetState(device.store).heightFraction).toBe(0);
  });
});
