import { proxy, ref } from 'valtio';
import type { Dialog, Dialogs } from '@/services/dialogs';

type OpenDialog = Dialog<unknown> & { close(value: unknown): void };

export type FakeDialogs = Dialogs & { state: { openDialogs: OpenDialog[] } };

/** `FakeDialogHost` renders the open dialogs. */
export function createFakeDialogs(): FakeDialogs {
  const state = proxy({ openDialogs: [] as OpenDialog[] });
  return {
    state,
    showDialog: <Value>(dialog: Dialog<Value>) =>
      new Promise<Value | null>((resolve) => {
        const openDialog = ref({
          ...dialog,
          close(value: unknown) {
            state.openDialogs = state.openDialogs.filter((other) => other !== openDialog);
            resolve(value as Value | null);
          },
        });
        state.openDialogs.push(openDialog);
      }),
  };
}
