import { SafetyAgreementScreen } from '@/account/components/SafetyScreens';

export default function DisclaimerRoute() {
  return <SafetyAgreementScreen />;
}
