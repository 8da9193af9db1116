import { ChecklistListScreen } from '@/checklists/components/ChecklistListScreen';

export default function ChecklistListRoute() {
  return <ChecklistListScreen />;
}
