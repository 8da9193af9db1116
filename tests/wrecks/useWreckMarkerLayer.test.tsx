import { fireEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { findMap, pressButton } from '@tests/support/renderApp';
import { buildWreck, setBundledWrecks } from '@tests/support/wrecks';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { ThemedMap } from '@/map/components/ThemedMap';
import { useMapCamera } from '@/map/hooks/useMapCamera';
import { StoreProvider } from '@/store/StoreContext';
import { UiProvider } from '@/ui/UiProvider';
import { useWreckMarkerLayer } from '@/wrecks/useWreckMarkerLayer';

const GULF_REGION = { lat: 27.5, lon: -83, latSpan: 1.6, lonSpan: 0.9 };
const GULF_WRECK = buildWreck({ id: 'gulf', name: 'Gray Tern' });
const ATLANTIC_WRECK = buildWreck({ id: 'atlantic', name: 'Petrel', lat: 40, lon: -73.5 });

function WreckMap() {
  const camera = useMapCamera(() => GULF_REGION);
  return (
    <ThemedMap camera={camera} accessibilityLabel="Map">
      <ClusteredMarkers {...useWreckMarkerLayer(true)} />
    </ThemedMap>
  );
}

async function renderLayer(wrecks) {
  const device = await signUpInMemory();
  setBundledWrecks(device, wrecks);
  const wrapper = ({ children }) => (
    <StoreProvider store={device.store}>
      <UiProvider mode="day">{children}</UiProvider>
    </StoreProvider>
  );
  renderRouter({ index: WreckMap, wreck: () => null }, { wrapper });
}

test('only the wrecks in view have markers', async () => {
  await renderLayer([GULF_WRECK, ATLANTIC_WRECK]);

  expect(await screen.findByRole('button', { name: 'Gray Tern' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Petrel' })).toBeNull();
});

test('a pan shows the wrecks of the new view', async () => {
  await renderLayer([GULF_WRECK, ATLANTIC_WRECK]);
  fireEvent(await findMap(), 'pan', { ...GULF_REGION, lat: 40, lon: -73.5 });

  expect(await screen.findByRole('button', { name: 'Petrel' })).toBeOnTheScreen();
});

test('neighboring wrecks share one marker', async () => {
  await renderLayer([GULF_WRECK, buildWreck({ id: 'neighbor', lat: 27.501 })]);
  expect(await screen.findByRole('button', { name: '2 wrecks' })).toBeOnTheScreen();
});

test('a marker opens the detail of its wreck', async () => {
  await renderLayer([GULF_WRECK]);
  await pressButton('Gray Tern');

  expect(screen).toHavePathname('/wreck');
  expect(screen).toHaveSearchParams({ id: 'gulf', lat: '27.5', lon: '-83' });
});
