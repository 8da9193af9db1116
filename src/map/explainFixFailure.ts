import type { LocationRestriction } from '@/services/location';
import type { AppStore } from '@/store/appStore';
import { confirmAction } from '@/ui/dialogs';
import type { FixFailure } from './userLocation';

function formatRestriction(restriction: LocationRestriction, purpose: string) {
  switch (restriction) {
    case 'permissionDenied':
      return {
        title: 'Location is off',
        message: `Saltmark needs your location to ${purpose}. You can allow it in Settings.`,
      };
    case 'servicesDisabled':
      return {
        title: 'Location is off on this phone',
        message: `Saltmark needs your location to ${purpose}. Turn on Location Services in Settings.`,
      };
    case 'approximate':
      return {
        title: 'Precise location is off',
        message: `An approximate position can be miles out. To ${purpose}, turn on Precise Location for Saltmark in Settings.`,
      };
  }
}

/** Offers the setting that lifts `restriction`. `purpose` is a phrase such as "record a trip". */
export async function explainRestriction(
  { services: { dialogs, links } }: AppStore,
  restriction: LocationRestriction,
  purpose: string,
): Promise<void> {
  const shouldOpenSettings = await confirmAction(dialogs, {
    ...formatRestriction(restriction, purpose),
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not Now',
  });
  if (!shouldOpenSettings) return;
  if (restriction === 'servicesDisabled') await links.openLocationSettings();
  else await links.openAppSettings();
}

/** `purpose` is as in `explainRestriction`. */
export async function explainFixFailure(
  store: AppStore,
  failure: FixFailure,
  purpose: string,
): Promise<void> {
  const { dialogs, location } = store.services;
  const restriction = await location.getRestriction();
  if (restriction || failure === 'denied') {
    return explainRestriction(store, restriction ?? 'permissionDenied', purpose);
  }
  await dialogs.showDialog({
    title: 'No GPS position',
    message: 'Give your phone a clear view of the sky, then try again.',
    buttons: [{ label: 'OK', value: null }],
  });
}
