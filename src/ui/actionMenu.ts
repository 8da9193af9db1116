import type { DialogButton, Dialogs } from '@/services/dialogs';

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
