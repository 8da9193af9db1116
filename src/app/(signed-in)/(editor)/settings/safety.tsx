import { SafetyScreen } from '@/account/components/SafetyScreen';

export default function SafetyRoute() {
  return <SafetyScreen />;
}
