import type { DialogButton, Dialogs } from '@/services/dialogs';

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export async function confirmAction(
  dialogs: Dialogs,
  { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }: Confirmation,
): Promise<boolean> {
  const isConfirmed = await dialogs.showDialog({
    title,
    message,
    buttons: [
      { label: cancelLabel, value: false, style: 'cancel' },
      { label: confirmLabel, value: true, style: isDestructive ? 'destructive' : undefined },
    ],
  });
  return isConfirmed === true;
}

export function confirmDeletion(
  dialogs: Dialogs,
  recordName: string,
  message = 'This can’t be undone.',
): Promise<boolean> {
  const title = `Delete “${recordName}”?`;
  return confirmAction(dialogs, { title, message, confirmLabel: 'Delete', isDestructive: true });
}

type MenuAction = { label: string; isDestructive?: boolean; onPress(): unknown };

/** Offers the actions of a long press. An Android dialog fits two actions beside Cancel. */
export async function showActionMenu(
  dialogs: Dialogs,
  title: string,
  actions: [MenuAction] | [MenuAction, MenuAction],
): Promise<void> {
  const buttons = actions.map((action): DialogButton<MenuAction | null> => ({
    label: action.label,
    value: action,
    style: action.isDestructive ? 'destructive' : undefined,
  }));
  const selectedAction = await dialogs.showDialog({
    title,
    buttons: [{ label: 'Cancel', value: null, style: 'cancel' }, ...buttons],
  });
  await selectedAction?.onPress();
}
