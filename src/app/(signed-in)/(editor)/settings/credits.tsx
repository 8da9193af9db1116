import { CreditsScreen } from '@/account/components/CreditsScreen';

export default function CreditsRoute() {
  return <CreditsScreen />;
}
