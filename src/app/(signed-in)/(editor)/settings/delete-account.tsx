import { DeleteAccountScreen } from '@/account/components/DeleteAccountScreen';

export default function DeleteAccountRoute() {
  return <DeleteAccountScreen />;
}
