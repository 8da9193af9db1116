import { useUploadCounts } from '@/photos/hooks/useUploadState';
import { useAppStore } from '@/store/StoreContext';
import { confirmAction } from '@/ui/confirmations';
import { useAction } from '@/ui/hooks/useAction';
import { Row } from '@/ui/Row';
import { signOut } from '../signOut';
import { describeSignOut } from '../syncStatusText';

export function SignOutRow() {
  const store = useAppStore();
  const uploadCounts = useUploadCounts();

  const confirmSignOut = useAction('Couldn’t sign out', async () => {
    const isConfirmed = await confirmAction(store.services.dialogs, {
      title: 'Sign out?',
      message: describeSignOut(store.syncStatus, uploadCounts),
      confirmLabel: 'Sign Out',
    });
    if (isConfirmed) await signOut(store);
  });

  return (
    <Row
      title="Sign out"
      titleColor="action"
      isDisabled={confirmSignOut.isPending}
      onPress={confirmSignOut.run}
    />
  );
}
