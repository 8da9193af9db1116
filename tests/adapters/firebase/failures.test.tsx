import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { LOOPBACK_HOST } from '@dev/emulatorSettings';
import { HOUR_MS } from '@domain/durations';
import { getUploadStates, JPEG, saveCatchWithPhotos } from '@tests/photos/photoDevice';
import { createFirestoreMediaStore } from '@/adapters/firebase/firestoreMediaStore';
import { startPhotoSync } from '@/photos/startPhotoSync';
import { MAX_PHOTO_SIZE_BYTES } from '@/services/photoPicker';

// A phone preset runs this file, so that it loads the React Native builds of the SDKs.

let handleRequest;
const server = createServer((_request, response) => handleRequest(response));

function createClient() {
  const app = initializeApp({ projectId: 'demo-failures' }, randomUUID());
  const currentUser = { uid: 'user-1', getIdToken: async () => 'token' };
  const auth = { authStateReady: async () => {}, currentUser };
  const client = { auth, firestore: getFirestore(app), functions: getFunctions(app) };
  connectFirestoreEmulator(client.firestore, LOOPBACK_HOST, server.address().port);
  connectFunctionsEmulator(client.functions, LOOPBACK_HOST, server.address().port);
  return client;
}

function createMediaStore(readUri = async () => JPEG) {
  return createFirestoreMediaStore(createClient(), readUri);
}

beforeAll(async () => {
  setLogLevel('silent');
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

const INTERNAL_ERROR = JSON.stringify({ error: { status: 'INTERNAL', message: 'INTERNAL' } });

describe.each([
  ['Firestore', () => createMediaStore().url('a.jpg')],
  ['a function', () => createMediaStore().put('file:///user-1/a.jpg', 'catch', 'catch-1')],
])('a request to %s', (_service, sendRequest) => {
  test.each([
    ['HTTP 500', 'serverError', (response) => response.writeHead(500).end(INTERNAL_ERROR)],
    ['an HTML error page', 'serverError', (response) => response.writeHead(502).end('<html>')],
    ['HTTP 403', 'rejected', (response) => response.writeHead(403).end('{}')],
    ['a lost connection', 'unavailable', (response) => response.destroy()],
    [
      'a connection lost during the response',
      'unavailable',
      (response) =>
        response.writeHead(200, { 'Content-Length': 100 }).write('{', () => response.destroy()),
    ],
  ])('reports %s as %s', async (_name, expectedKind, respond) => {
    handleRequest = respond;
    await expect(sendRequest()).rejects.toMatchObject({ kind: expectedKind });
  });
});

describe('with the fetch of a phone', () => {
  const failRequest = (message) => () => Promise.reject(new Error(`fetch failed: ${message}`));
  const failBody = (status, error) => async () => ({
    ok: status === 200,
    status,
    json: () => Promise.reject(error),
  });
  // Android resolves an interrupted body with the part that arrived, which Hermes then parses.
  const failParsing = (status, message) =>
    failBody(status, new SyntaxError(`JSON Parse error: ${message}`));

  test.each([
    ['no route on Android', 'unavailable', failRequest('Unable to resolve host')],
    [
      'no route on iOS',
      'unavailable',
      failRequest('The Internet connection appears to be offline.'),
    ],
    [
      'an interrupted body on iOS',
      'unavailable',
      failBody(200, new Error('La conexión se perdió.')),
    ],
    ['a body that ends in a value', 'unavailable', failParsing(200, 'Unexpected end of input')],
    [
      'a body that ends before a key',
      'unavailable',
      failParsing(200, 'Expect a string key in JSON object'),
    ],
    ['an HTML error page', 'serverError', failParsing(502, 'Unexpected character: <')],
  ])('%s is reported as %s', async (_name, expectedKind, fetchResponse) => {
    jest.spyOn(globalThis, 'fetch').mockImplementation(fetchResponse);
    await expect(createMediaStore().url('a.jpg')).rejects.toMatchObject({ kind: expectedKind });
  });
});

test('at 20 kbit/s three photos upload, moving at most twice their size', async () => {
  jest.useFakeTimers();
  const device = await signUpInMemory();
  const { network, documentFiles, cacheFiles } = device.services;
  device.services.mediaStore = createMediaStore((uri) =>
    documentFiles.readUri(uri).catch(() => cacheFiles.readUri(uri)),
  );
  network.setBandwidth(20_000);
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, { body }) => {
    await network.transferPayload(body);
    return { ok: true, status: 200, json: async () => ({ result: { isReserved: true } }) };
  });
  const stopPhotoSync = startPhotoSync(device.store);

  await saveCatchWithPhotos(device, ['a', 'b', 'c'], new Uint8Array(MAX_PHOTO_SIZE_BYTES));
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  stopPhotoSync();

  expect(getUploadStates(device)).toEqual([]);
  expect(network.traffic.byteCount / (3 * MAX_PHOTO_SIZE_BYTES)).toBeCloseTo(1.36, 1);
});
