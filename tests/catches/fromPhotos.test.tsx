import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { readPhotoMetadata } from '@dev/preview/standIns/browserPickers';
import { parseExifTags } from '@domain/photoMetadata';
import { countPhotoFiles, JPEG } from '@tests/photos/photoDevice';
import { buildCatchFields } from '@tests/support/recordFields';
import { fillField, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { sortNewestFirst } from '@/catches/catchTimes';
import { getRecords, saveRecord } from '@/store/records';
import { createTapCounter, saveEditor } from './catchScreenActions';

const PHOTO_VALUES = {
  caughtAt: Date.parse('2026-06-13T07:42:10-04:00'),
  lat: expect.closeTo(27.602, 5),
  lon: expect.closeTo(-83.09, 5),
};

let device;
let photoMetadata;

const getCatches = () => sortNewestFirst(getRecords(device.store, 'catches')).reverse();
const buildTimeOnlyMetadata = (minute) =>
  parseExifTags({ DateTimeOriginal: `2026:06:13 07:${minute}:00` });

function queuePhotos(...metadata) {
  device.services.photoPicker.queuedResults.push({
    status: 'picked',
    jpegs: metadata.map(() => JPEG),
    metadata,
  });
}

beforeAll(async () => {
  const jpeg = readFileSync(`${__dirname}/fixtures/photo-with-time-and-position.jpg`);
  photoMetadata = await readPhotoMetadata(new Uint8Array(jpeg));
});

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: Date.parse('2026-06-20T18:00-04:00') });
  device.services.network.setState('offline');
});

describe('Add from Photos', () => {
  async function choosePhotos(...metadata) {
    queuePhotos(...metadata);
    await renderApp(device, '/catches/from-photos');
    await pressButton('Choose Photos');
  }

  // The worst case: no photo has a position, and only the first has the first species.
  test('ten fish take at most 30 taps from the map', async () => {
    const species = [
      'Redfish',
      ...Array(3).fill(['Snook', 'Spotted Seatrout', 'Gag Grouper']).flat(),
    ];
    const systemPickerTapCount = species.length + 1;
    const taps = createTapCounter();
    queuePhotos(...species.map((_, index) => buildTimeOnlyMetadata(10 + index)));
    await renderApp(device);

    for (const name of ['Menu', /^Catch Log/, 'Add from Photos', 'Choose Photos'])
      await taps.pressButton(name);
    for (const [index, name] of species.entries()) await taps.pressButton(name, index);
    for (const name of ['Map', 'Done', 'Save']) await taps.pressButton(name);
    await screen.findByText('10 catches added');

    expect(getCatches()).toMatchObject(
      species.map((name, index) => ({
        species: name,
        caughtAt: Date.parse(`2026-06-13T07:${10 + index}-04:00`),
        photoIds: [expect.any(String)],
      })),
    );
    expect(taps.count + systemPickerTapCount).toBeLessThanOrEqual(30);
  });

  test('a catch gets the time and position of its photo', async () => {
    await choosePhotos(photoMetadata);
    await pressButton('Snook');
    await pressButton('Save');
    await waitFor(() => expect(getCatches()).toMatchObject([PHOTO_VALUES]));
  });

  test('a time with no offset is local to the location that is picked', async () => {
    await choosePhotos(buildTimeOnlyMetadata(42));
    await pressButton('Map');
    await fillField('Coordinates', '21.2, -157.9');
    await pressButton('Done');
    await pressButton('Wahoo');
    await pressButton('Save');
    await waitFor(() =>
      expect(getCatches()).toMatchObject([{ caughtAt: Date.parse('2026-06-13T07:42-10:00') }]),
    );
  });

  test('a photo with no date is not saved with an invented one', async () => {
    await choosePhotos({ position: photoMetadata.position });
    await pressButton('Snook');
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Set the time/);
    expect(getCatches()).toEqual([]);
  });

  test('a photo that was added before is skipped', async () => {
    await saveRecord(
      device.store,
      'catches',
      'catch-1',
      buildCatchFields({ caughtAt: PHOTO_VALUES.caughtAt }),
    );
    await choosePhotos(photoMetadata);
    await screen.findByText('Already in your log');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a save that failed can be repeated', async () => {
    await choosePhotos(photoMetadata);
    await pressButton('Snook');
    device.services.documentFiles.isFull = true;
    await pressButton('Save');
    await screen.findByText(/storage is full/);
    device.services.documentFiles.isFull = false;
    await pressButton('Save');
    await screen.findByText('1 catch added');
    expect(getCatches()).toMatchObject([{ species: 'Snook', photoIds: [expect.any(String)] }]);
  });

  test('discarding leaves no file', async () => {
    await choosePhotos(photoMetadata);
    await screen.findByText('Which species?');
    await pressButton('Cancel');
    await pressDialogButton('Discard');
    await waitFor(() => expect(countPhotoFiles(device).local).toBe(0));
  });
});

describe('a photo from the library', () => {
  async function addPhoto(url) {
    queuePhotos(photoMetadata);
    await renderApp(device, url);
    await pressButton('Library');
  }

  test('gives a new catch its time and position', async () => {
    await addPhoto('/catches/edit');
    await screen.findByText('The time and location are from the photo.');
    await pressButton('Redfish');
    await saveEditor();
    expect(getCatches()).toMatchObject([PHOTO_VALUES]);
  });

  describe('of a saved catch', () => {
    const fields = buildCatchFields();

    beforeEach(async () => {
      await saveRecord(device.store, 'catches', 'catch-1', fields);
      await addPhoto('/catches/edit?id=catch-1');
      await screen.findByText(/taken on Jun 13, 2026 at 7:42\sam/);
    });

    test('does not move it', async () => {
      await saveEditor();
      expect(getCatches()).toMatchObject([{ caughtAt: fields.caughtAt, lat: fields.lat }]);
    });

    test('moves it when the user accepts the offer', async () => {
      await pressButton('Use Its Time and Location');
      await saveEditor();
      expect(getCatches()).toMatchObject([PHOTO_VALUES]);
    });
  });
});
