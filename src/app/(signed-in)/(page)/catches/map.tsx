import { CatchMapScreen } from '@/catches/components/CatchMapScreen';

export default function CatchMapRoute() {
  return <CatchMapScreen />;
}
