import { router } from 'expo-router';
import type { SignInCredential } from '@/services/auth';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { confirmAction } from '@/ui/dialogs';
import { FormBody } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import { deleteAccount } from '../accountDeletion';
import { ReauthenticationForm } from './ReauthenticationForm';

export function DeleteAccountScreen() {
  const store = useAppStore();

  async function confirmAndDelete(credential: SignInCredential) {
    const isConfirmed = await confirmAction(store.services.dialogs, {
      title: 'Delete your account?',
      message: 'Everything you saved in Saltmark will be erased for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount(store, credential);
  }

  return (
    <Sheet title="Delete Account">
      <FormBody>
        <Banner
          severity="warning"
          title="This can’t be undone"
          message="Your spots, catches, photos, plans, boats, trips, service history, expenses, papers and checklists are erased from this phone and from Saltmark’s server. Your other phones erase their copies when they next connect."
          action={{
            label: 'Export My Data First',
            onPress: () => router.navigate('/import-export'),
          }}
        />
        <ReauthenticationForm
          submitLabel="Delete My Account"
          failureTitle="Couldn’t delete your account"
          submitVariant="destructive"
          onSubmit={confirmAndDelete}
        />
      </FormBody>
    </Sheet>
  );
}
