export { SeasonTotalsScreen as default } from '@/catches/components/SeasonTotalsScreen';
