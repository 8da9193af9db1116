import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { RefObject } from 'react';
import { useServices } from '@/services/ServicesContext';
import { confirmAction } from '../dialogs';

type EditorStatus = {
  hasUnsavedChanges: boolean;
  isWriting: boolean;
  /** A ref, because the editor closes itself before its next render. */
  isFinishedRef: RefObject<boolean>;
};

/** Intercepts Cancel, a swipe and the Android back button. Exit is refused during a write. */
export function useExitGuard({ hasUnsavedChanges, isWriting, isFinishedRef }: EditorStatus): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();

  function confirmDiscard() {
    return confirmAction(dialogs, {
      title: 'Discard changes?',
      message: 'What you entered hasn’t been saved.',
      cancelLabel: 'Keep Editing',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges || isWriting, async ({ data }) => {
    const canExit = isFinishedRef.current || (!isWriting && (await confirmDiscard()));
    if (canExit) navigation.dispatch(data.action);
  });
}
