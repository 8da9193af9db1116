import { SafetyScreen } from '@/account/components/SafetyScreens';

export default function SafetyRoute() {
  return <SafetyScreen />;
}
