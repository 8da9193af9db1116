import type { AppStore } from '@/store/appStore';
import { confirmAction } from '@/ui/confirmations';
import type { FixFailure } from './userLocation';

/** `purpose` completes the sentence "Saltmark needs your location to …". */
export async function explainFixFailure(
  store: AppStore,
  failure: FixFailure,
  purpose: string,
): Promise<void> {
  const { dialogs, links } = store.services;

  if (failure === 'unavailable') {
    await dialogs.showDialog({
      title: 'No GPS position',
      message:
        'Check that precise location is turned on and your phone has a clear view of the sky, then try again.',
      buttons: [{ label: 'OK', value: null }],
    });
    return;
  }

  const shouldOpenSettings = await confirmAction(dialogs, {
    title: 'Location is off',
    message: `Saltmark needs your location to ${purpose}. You can allow it in Settings.`,
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not Now',
  });
  if (shouldOpenSettings) await links.openAppSettings();
}
