import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { APP_SETTINGS_URL } from '@dev/fakes/fakeSystem';
import {
  countPhotoFiles,
  getUploadStates,
  JPEG,
  saveCatchWithPhotos,
} from '@tests/photos/photoDevice';
import {
  buildCatchConditionsFields,
  buildCatchFields,
  buildSpotFields,
} from '@tests/support/recordFields';
import { fillField, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { getCatchConditions, getSnapshotId } from '@/catches/snapshots/snapshotLookup';
import { readPhotoJpeg } from '@/photos/loadPhoto';
import { setUploadAttempts } from '@/photos/photoQueue';
import { RemoteError } from '@/services/RemoteError';
import { updateProfile } from '@/store/profile';
import { getRecords, saveRecord } from '@/store/records';
import { enterRedfish, saveEditor, takePhoto, waitForEditorToClose } from './catchScreenActions';

const SPOT_POSITION = { lat: 27.5, lon: -82.9 };

let device;

const getCatches = () => getRecords(device.store, 'catches');
const saveSpot = () =>
  saveRecord(device.store, 'spots', 'spot-1', buildSpotFields({ name: 'Ledge', ...SPOT_POSITION }));

async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function openRedfishEditor(weightText = '') {
  await renderApp(device, '/catches');
  await enterRedfish(weightText);
}

beforeEach(async () => {
  device = await signUpInMemory();
  device.services.network.setState('offline');
});

describe('fields', () => {
  test('3,5 kg is 3.5 kg after saving, reopening and saving', async () => {
    await updateProfile(device.store, { units: 'metric' });
    await openRedfishEditor('3,5');
    await saveEditor();
    await pressButton(/Redfish/);
    await fillField('Notes', 'Reopened');
    await saveEditor();
    expect(screen.getByText('3.5 kg')).toBeOnTheScreen();
    expect(getCatches()[0].weightLb).toBeCloseTo(7.716179, 6);
  });

  test('the ambiguous weight 1,200 is refused with a message', async () => {
    await openRedfishEditor('1,200');
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/1,200/);
    expect(getCatches()).toEqual([]);
  });

  test('pounds, ounces and a fraction of an inch need only digits and the extra keys', async () => {
    await openRedfishEditor('8');
    fireEvent(screen.getByLabelText('Weight'), 'focus');
    await pressButton('lb');
    await fillField('Weight', `${screen.getByLabelText('Weight').props.value}4`);
    await pressButton('oz');
    fireEvent(screen.getByLabelText('Length'), 'focus');
    await fillField('Length', '27');
    await pressButton('⅜');
    await saveEditor();
    expect(getCatches()).toMatchObject([{ weightLb: 8.25, lengthIn: 27.375 }]);
  });

  test('the species is required', async () => {
    await renderApp(device, '/catches/edit');
    await pressButton('Save');
    expect(await screen.findByText('Species is required')).toBeOnTheScreen();
  });

  test('every field is saved, including a species that is not listed', async () => {
    await renderApp(device, '/catches/edit?lat=27.5&lon=-82.9&spotId=spot-1');
    await pressButton(/^Species/);
    await fillField('Search', 'Peacock Bass');
    await selectOption('Use “Peacock Bass”');
    await fillField('Length', '21.5');
    fireEvent(screen.getByRole('switch', { name: 'Personal best' }), 'valueChange', true);
    await pressButton('Live shrimp');
    await fillField('Technique', 'Free-lining');
    await selectOption('Released');
    await fillField('Notes', 'Under the dock');
    await saveEditor();
    expect(getCatches()).toMatchObject([
      {
        species: 'Peacock Bass',
        lengthIn: 21.5,
        isPersonalBest: true,
        bait: 'Live shrimp',
        technique: 'Free-lining',
        disposition: 'released',
        notes: 'Under the dock',
        spotId: 'spot-1',
        ...SPOT_POSITION,
      },
    ]);
  });

  test('a double tap on Save creates one catch', async () => {
    await openRedfishEditor();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitForEditorToClose();
    expect(getCatches()).toHaveLength(1);
  });

  test('a failed save is shown, and repeating it loses nothing', async () => {
    await openRedfishEditor('8.2');
    await takePhoto(device);
    device.services.documentFiles.isFull = true;
    await pressButton('Save');
    await screen.findByText(/storage is full/);
    device.services.documentFiles.isFull = false;
    await saveEditor();
    expect(getCatches()).toMatchObject([{ weightLb: 8.2 }]);
    expect(await screen.findByTestId('photo')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('the automatic fix is not an unsaved change', async () => {
    await renderApp(device, '/catches/edit');
    await screen.findByText(/27° 36\.000′ N/);
    await pressButton('Cancel');
    await waitForEditorToClose();
    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  });

  test('with permission denied, the location must be picked on the map', async () => {
    device.services.location.setPermission('denied');
    await renderApp(device, '/catches/edit');
    await screen.findByText('Location is off. Pick it on the map.');
    await pressButton('Redfish');
    await pressButton('Save');
    await screen.findByText('Location is required');
    await pressButton('Map');
    await fillField('Coordinates', '27.5, -82.9');
    await pressButton('Done');
    await saveEditor();
    expect(getCatches()).toMatchObject([SPOT_POSITION]);
  });

  test('a late fix does not replace the saved spot that the user chose', async () => {
    let resolveFix;
    jest
      .spyOn(device.services.location, 'getCurrentFix')
      .mockReturnValue(new Promise((resolve) => (resolveFix = resolve)));
    await saveSpot();
    await renderApp(device, '/catches/edit');
    await pressButton('Saved Spot');
    await selectOption('Ledge');
    resolveFix({ lat: 27.6, lon: -82.8, timeMs: Date.now() });
    await pressButton('Redfish');
    await saveEditor();
    expect(getCatches()).toMatchObject([{ ...SPOT_POSITION, spotId: 'spot-1' }]);
  });
});

describe('an old catch with recorded weather, 40 m from its spot', () => {
  const POSITION = { lat: 27.50036, lon: -82.9 };
  const WEATHER = { sstF: 81, waveHeightFt: 2, windKt: 9 };

  const getConditions = () => getCatchConditions(device.store, getCatches()[0]);

  async function moveFarAndSave(dialogButtonName) {
    await pressButton('Map');
    await fillField('Coordinates', '27.9, -83.1');
    await pressButton('Done');
    await pressButton('Save');
    await pressDialogButton(dialogButtonName);
  }

  beforeEach(async () => {
    const fields = buildCatchFields({
      ...POSITION,
      spotId: 'spot-1',
      weightLb: 82,
      isPersonalBest: true,
      notes: 'At the Ledge',
    });
    const snapshot = buildCatchConditionsFields({ ...POSITION, ...WEATHER });
    await saveSpot();
    await saveRecord(device.store, 'catches', 'catch-1', fields);
    await saveRecord(device.store, 'catchConditions', getSnapshotId(snapshot), snapshot);
    await renderApp(device, '/catches/edit?id=catch-1');
  });

  test('keeps the weather without a question when it moves to the spot', async () => {
    await pressButton('Saved Spot');
    await selectOption('Ledge');
    await screen.findByLabelText('Water, 81.0 °F');
    await saveEditor();
    await waitFor(() => expect(getConditions()).toMatchObject({ ...SPOT_POSITION, ...WEATHER }));
  });

  test('keeps the weather after a long move if the user says so', async () => {
    await moveFarAndSave('Keep');
    await waitFor(() => expect(getConditions()).toMatchObject({ lat: 27.9, ...WEATHER }));
  });

  test('is not moved if the question is cancelled', async () => {
    await moveFarAndSave('Cancel');
    await screen.findByRole('button', { name: 'Save', disabled: false });
    expect(getCatches()).toMatchObject([POSITION]);
  });

  test('takes corrected conditions', async () => {
    await pressButton('Edit Values');
    await fillField('Water', '78.5');
    await pressButton('SW');
    await saveEditor();
    expect(getConditions()).toMatchObject({ ...WEATHER, sstF: 78.5, windFromDeg: 225 });
  });

  test('says why each blank is blank', async () => {
    await screen.findByLabelText('Depth, not available, Waiting for a signal');
    expect(
      screen.getByLabelText('Pressure, not available, Too long ago to look up'),
    ).toBeOnTheScreen();
  });

  test('hides its position and spot until they are tapped', async () => {
    await screen.findByRole('heading', { name: 'Redfish' });
    expect(screen.queryByText(/27° 30|Ledge/)).not.toBeOnTheScreen();
    await pressButton(/^Location/);
    expect(screen.getByText(/Ledge\s27° 30/)).toBeOnTheScreen();
  });

  test('has a card with only its badge, species, size and date', async () => {
    await pressButton('Share');
    expect(await screen.findByTestId('catch-card')).toHaveTextContent(
      /^PERSONAL BESTRedfish82 lbJun \d+, 2026Saltmark$/,
    );
  });

  test('shares the card as a picture', async () => {
    await pressButton('Share');
    await pressButton('Share Picture');
    await waitFor(() =>
      expect(device.services.sharing.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]),
    );
  });

  test('reports a card that could not be captured', async () => {
    jest.spyOn(device.services.viewCapture, 'captureJpeg').mockRejectedValue(new Error('No view'));
    await pressButton('Share');
    await pressButton('Share Picture');
    expect(await screen.findByText('Couldn’t share the picture')).toBeOnTheScreen();
  });

  test('offers to remove its badge when a corrected weight is not the best', async () => {
    await saveRecord(device.store, 'catches', 'catch-2', buildCatchFields({ weightLb: 10 }));
    await fillField('Weight', '8.2');
    await pressButton('Save');
    await pressDialogButton('Remove Badge');
    await waitForEditorToClose();
    expect(getCatches()[0]).toMatchObject({ weightLb: 8.2, isPersonalBest: false });
  });
});

test('a new catch states its depth', async () => {
  device.services.network.setState('online');
  await renderApp(device, '/catches/edit?lat=27.5&lon=-83.1');
  expect(await screen.findByLabelText(/^Depth, about \d+ ft/)).toBeOnTheScreen();
});

describe('photos', () => {
  test('a denied library explains how to enable it', async () => {
    device.services.photoPicker.queuedResults.push({ status: 'denied' });
    await renderApp(device, '/catches/edit');
    await pressButton('Library');
    await screen.findByText('Photo access is off');
    await pressButton('Open Settings');
    expect(device.services.links.openedUrls).toEqual([APP_SETTINGS_URL]);
  });

  test('going back asks first, and discarding leaves no file', async () => {
    await renderApp(device, '/catches');
    await pressButton('Add Catch');
    await takePhoto(device);
    router.back();
    await pressDialogButton('Discard');
    await waitFor(() => expect(countPhotoFiles(device).local).toBe(0));
  });

  test('no photo can be added after the fifth', async () => {
    device.services.photoPicker.queuedResults.push({
      status: 'picked',
      jpegs: Array(5).fill(JPEG),
    });
    await renderApp(device, '/catches/edit');
    await pressButton('Library');
    await screen.findByRole('button', { name: 'View photo 5' });
    expect(screen.queryByRole('button', { name: 'Camera' })).not.toBeOnTheScreen();
  });

  test('Save waits for a photo that is being prepared', async () => {
    let resolvePick;
    device.services.photoPicker.pickPhotos = () =>
      new Promise((resolve) => (resolvePick = resolve));
    await openRedfishEditor();
    await pressButton('Library');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Save', disabled: true });
    resolvePick({ status: 'picked', jpegs: [JPEG] });
    await waitForEditorToClose();
    expect(await readPhotoJpeg(device.store, getCatches()[0].photoIds[0])).toEqual(JPEG);
  });

  test('the editor explains that the photo backup is full', async () => {
    const error = new RemoteError('quotaExceeded', 'Simulated failure');
    jest.spyOn(device.services.mediaStore, 'put').mockRejectedValue(error);
    device.services.network.setState('online');
    await saveCatchWithPhotos(device);
    await renderApp(device, '/catches/edit?id=catch-1');
    expect(await screen.findByText(/Your photo backup is full/)).toBeOnTheScreen();
  });

  test('Sync Now retries every failed upload', async () => {
    const photoIds = ['photo-1', 'photo-2'];
    await saveCatchWithPhotos(device, photoIds);
    await setUploadAttempts(device.store, photoIds, { attemptCount: 5, isOverQuota: false });
    device.services.network.setState('online');
    await renderApp(device, '/settings/sync');
    await screen.findByText('Couldn’t upload 2 photos');
    await pressButton('Sync Now');
    await screen.findByText('Up to date');
    expect(countPhotoFiles(device).remote).toBe(2);
  });

  describe('of a saved catch', () => {
    beforeEach(async () => {
      await saveCatchWithPhotos(device, ['photo-1', 'photo-2']);
      await renderApp(device, '/catches/edit?id=catch-1');
    });

    test('the viewer steps through them', async () => {
      await pressButton('View photo 1');
      await pressButton('Next photo');
      expect(await screen.findByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
    });

    test('saving applies a removal', async () => {
      await pressButton('Remove photo 1');
      await saveEditor();
      expect(getCatches()[0].photoIds).toEqual(['photo-2']);
      await waitFor(() => expect(countPhotoFiles(device).local).toBe(1));
    });

    test('a failed upload can be retried', async () => {
      await setUploadAttempts(device.store, ['photo-1'], { attemptCount: 5, isOverQuota: false });
      await pressButton('Retry Upload');
      await waitFor(() => expect(getUploadStates(device)).toEqual(['pending', 'pending']));
    });
  });
});
