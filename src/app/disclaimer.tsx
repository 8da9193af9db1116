import { SafetyAgreementScreen } from '@/account/components/SafetyAgreementScreen';

export default function DisclaimerRoute() {
  return <SafetyAgreementScreen />;
}
