export { SafetyOverviewScreen as default } from '@/home/menu/SafetyOverviewScreen';
