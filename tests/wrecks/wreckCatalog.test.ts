import { createMemoryDevice } from '@dev/devices/memoryDevice';
import { buildWreck } from '@tests/support/wrecks';
import { getWrecks } from '@/wrecks/wreckCatalog';

test('the wrecks of all files are combined', () => {
  const { store, services } = createMemoryDevice();
  const files = ['first', 'second'].map((id) => ({ wrecks: [buildWreck({ id })] }));
  jest.spyOn(services.bundledData, 'loadWreckFiles').mockReturnValue(files);

  expect(getWrecks(store).map((wreck) => wreck.id)).toEqual(['first', 'second']);
});

test('the files are loaded once', () => {
  const { store } = createMemoryDevice();
  expect(getWrecks(store)).toBe(getWrecks(store));
});
