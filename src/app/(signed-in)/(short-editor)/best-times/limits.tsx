export { LimitsScreen as default } from '@/planner/forecast/LimitsScreen';
