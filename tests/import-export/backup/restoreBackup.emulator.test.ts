import { addEmulatorDevice, signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { loadFixtureFile } from '../importFile';
import { readAccountData, restoreFile, syncDevice } from './backupDevice';

test('the rules accept every record and photo of another account’s backup', async () => {
  const first = await signUpOnEmulator();
  await syncDevice(first);
  await restoreFile(first, loadFixtureFile('backup-v1.zip'));
  await syncDevice(first);
  const second = await addEmulatorDevice(first);
  await syncDevice(second);

  expect(await readAccountData(second)).toEqual(await readAccountData(first));
});
