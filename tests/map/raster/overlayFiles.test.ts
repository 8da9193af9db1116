import { signUpInMemory } from '@dev/devices/memoryDevice';
import { writeOverlayFile } from '@/map/raster/overlayFiles';

test('only the latest overlay files are kept', async () => {
  const { store, services } = await signUpInMemory();
  let uri;

  for (let index = 0; index < 30; index++)
    uri = await writeOverlayFile(store, Uint8Array.of(index));

  expect(await services.cacheFiles.listFiles('users/user-1/overlays')).toHaveLength(8);
  expect(await services.cacheFiles.readUri(uri)).toEqual(Uint8Array.of(29));
});

test('the first write removes the files of the previous launch', async () => {
  const { store, services } = await signUpInMemory();
  await services.cacheFiles.writeBytes('users/user-1/overlays/previous.png', Uint8Array.of(1));

  await writeOverlayFile(store, Uint8Array.of(2));

  expect(await services.cacheFiles.hasFile('users/user-1/overlays/previous.png')).toBe(false);
});
