export { PlannerScreen as default } from '@/planner/components/PlannerScreen';
