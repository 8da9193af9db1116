import { CatchLogScreen } from '@/catches/components/CatchLogScreen';

export default function CatchLogRoute() {
  return <CatchLogScreen />;
}
