import { PersonalBestsScreen } from '@/catches/components/PersonalBestsScreen';

export default function PersonalBestsRoute() {
  return <PersonalBestsScreen />;
}
