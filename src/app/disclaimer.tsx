import { DisclaimerScreen } from '@/account/components/DisclaimerScreen';

export default function DisclaimerRoute() {
  return <DisclaimerScreen />;
}
