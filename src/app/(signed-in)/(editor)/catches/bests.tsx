export { PersonalBestsScreen as default } from '@/catches/components/PersonalBestsScreen';
