import { z } from 'zod';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, setLocalState, useLocalState } from '@/store/localState';
import { isAccountNewState, lastSyncedAtState } from '@/store/sync/syncProgress';

const isSetupClosedState = defineLocalState({
  name: 'isSetupClosed',
  scope: 'user',
  schema: z.boolean(),
  defaultValue: false,
});

export function closeSetup(store: AppStore): Promise<void> {
  return setLocalState(store, isSetupClosedState, true);
}

/** True on the phone that created the account, from its first sync until `closeSetup`. */
export function useIsSetupOffered(): boolean {
  const isAccountNew = useLocalState(isAccountNewState);
  const hasSynced = useLocalState(lastSyncedAtState) !== null;
  const isClosed = useLocalState(isSetupClosedState);
  return isAccountNew && hasSynced && !isClosed;
}
