import { SyncScreen } from '@/account/components/SyncScreen';

export default function SyncRoute() {
  return <SyncScreen />;
}
