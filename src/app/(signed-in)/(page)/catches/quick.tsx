import { QuickCatchScreen } from '@/catches/components/QuickCatchScreen';

export default function QuickCatchRoute() {
  return <QuickCatchScreen />;
}
