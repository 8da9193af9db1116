export { SpotChoiceScreen as default } from '@/planner/bestTimes/components/SpotChoiceScreen';
