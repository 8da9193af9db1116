import { NewAreaScreen } from '@/offline-areas/components/NewAreaScreen';

export default function NewAreaRoute() {
  return <NewAreaScreen />;
}
