import { PaperListScreen } from '@/papers/components/PaperListScreen';

export default function PaperListRoute() {
  return <PaperListScreen />;
}
