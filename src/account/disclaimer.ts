import { z } from 'zod';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, setLocalState, useLocalState } from '@/store/localState';
import { getAppVersion } from './appVersion';

const acceptedVersionState = defineLocalState({
  name: 'disclaimerAcceptedVersion',
  scope: 'device',
  schema: z.string().nullable(),
  defaultValue: null,
});

function hasSameMajorVersion(first: string, second: string): boolean {
  return first.split('.')[0] === second.split('.')[0];
}

/** An acceptance lasts until the app's major version changes. */
export function useIsDisclaimerAccepted(): boolean {
  const acceptedVersion = useLocalState(acceptedVersionState);
  return acceptedVersion !== null && hasSameMajorVersion(acceptedVersion, getAppVersion());
}

export function acceptDisclaimer(store: AppStore): Promise<void> {
  return setLocalState(store, acceptedVersionState, getAppVersion());
}
