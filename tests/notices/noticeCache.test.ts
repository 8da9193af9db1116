import { restartDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { findNoticesFile, getDistrictStates, refreshNotices } from '@/notices/noticeCache';
import { RemoteError } from '@/services/RemoteError';

let device;
let readPayload;

const getContent = () => getDistrictStates(device.store)[7].content;

beforeEach(async () => {
  device = await signUpInMemory();
  readPayload = jest.spyOn(device.services.remoteNotices, 'readPayload');
});

test('a refresh reports the size of the file that it wrote', async () => {
  const outcome = await refreshNotices(device.store, 7);

  const { sizeBytes } = await findNoticesFile(device.store, 7);
  expect(outcome).toEqual({ status: 'ready', sizeBytes });
});

test('concurrent refreshes share one read', async () => {
  await Promise.all([refreshNotices(device.store, 7), refreshNotices(device.store, 7)]);

  expect(readPayload).toHaveBeenCalledTimes(1);
});

test('offline with no cached copy, a refresh reports no bytes and sends no request', async () => {
  device.services.network.setState('offline');

  expect(await refreshNotices(device.store, 7)).toEqual({ status: 'offline', sizeBytes: 0 });
  expect(readPayload).not.toHaveBeenCalled();
});

test.each([
  ['a timeout', 'offline', () => Promise.reject(new RemoteError('unavailable', 'Timeout'))],
  ['a refusal', 'failed', () => Promise.reject(new RemoteError('rejected', 'Denied'))],
  ['a missing document', 'failed', async () => null],
  ['an undecodable payload', 'failed', async () => new Uint8Array([1, 2, 3])],
])('%s is reported as %s and keeps the cached copy', async (_description, status, readFailure) => {
  const { sizeBytes } = await refreshNotices(device.store, 7);
  const cachedContent = getContent();
  await restartDevice(device);
  readPayload.mockImplementation(readFailure);

  expect(await refreshNotices(device.store, 7)).toEqual({ status, sizeBytes });
  expect(getContent()).toEqual(cachedContent);
  expect(await findNoticesFile(device.store, 7)).toMatchObject({ sizeBytes });
});

test('with full storage the download is still shown', async () => {
  device.services.documentFiles.isFull = true;

  expect(await refreshNotices(device.store, 7)).toEqual({ status: 'storageFull', sizeBytes: 0 });
  expect(getContent().feeds).toHaveLength(2);
});

test('a corrupt file is replaced', async () => {
  await device.services.documentFiles.writeBytes('notices/district-7.bin', new Uint8Array([1]));

  expect(await refreshNotices(device.store, 7)).toMatchObject({ status: 'ready' });
});
