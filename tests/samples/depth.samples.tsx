import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fromArrayBuffer } from 'geotiff';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { readOverlayColor } from '@tests/support/layerTiles';
import { findMap, renderApp } from '@tests/support/renderApp';
import { createDepthProvider } from '@functions/providers/ncei/createDepthProvider';
import { updateLayerSelection } from '@/home/layers/layerSelection';
import { createRegion } from '@/map/regions';
import { readSampleBytes } from './readSample';
import { OCRACOKE_EXPORT_PATH } from './recordedDepths';

// Each is the center of a cell of the export.
const OCEAN = { lat: 35.12042, lon: -75.82042 };
const OCRACOKE_ISLAND = { lat: 35.18458, lon: -75.78042 };

async function readExportedDepthFt({ lat, lon }) {
  const tiff = await fromArrayBuffer(readSampleBytes(OCRACOKE_EXPORT_PATH).buffer);
  const [elevationsM] = await (await tiff.getImage()).readRasters();
  const index = Math.floor((35.375 - lat) * 1200) * 660 + Math.floor((lon + 76.175) * 1200);
  return Math.round(-elevationsM[index] / 0.3048);
}

async function readDrawnAlpha({ services }, position) {
  const { uri, bounds } = screen.getAllByTestId('map-overlay').at(-1).props;
  return readOverlayColor([{ png: await services.cacheFiles.readUri(uri), bounds }], position)[3];
}

describe('the Ocracoke export, through the production adapter to the map', () => {
  let device;

  beforeEach(async () => {
    const httpClient = { getBytes: async () => readSampleBytes(OCRACOKE_EXPORT_PATH) };
    device = await signUpInMemory({
      providers: { depth: createDepthProvider(httpClient, Date.now) },
    });
    await updateLayerSelection(device.store, { oceanLayer: null });
    await renderApp(device);
    const map = await findMap();
    await act(async () => fireEvent(map, 'pan', createRegion(OCEAN, 0.12)));
    await updateLayerSelection(device.store, { oceanLayer: 'depth', showsCrosshair: true });
  });

  test('gives the crosshair the depth in the file', async () => {
    const name = new RegExp(`Depth about ${await readExportedDepthFt(OCEAN)} ft`);
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('colors the ocean and not the island', async () => {
    await waitFor(async () => expect(await readDrawnAlpha(device, OCEAN)).toBeGreaterThan(0));

    expect(await readExportedDepthFt(OCRACOKE_ISLAND)).toBeLessThan(0);
    expect(await readDrawnAlpha(device, OCRACOKE_ISLAND)).toBe(0);
  });

  test('labels contours in feet', async () => {
    expect(await screen.findAllByLabelText('30 ft')).not.toHaveLength(0);
  });
});
