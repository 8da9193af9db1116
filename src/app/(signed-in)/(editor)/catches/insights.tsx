export { InsightsScreen as default } from '@/catches/insights/components/InsightsScreen';
