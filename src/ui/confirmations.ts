import type { Dialogs } from '@/services/dialogs';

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
