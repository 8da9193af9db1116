export { ChecklistListScreen as default } from '@/checklists/components/ChecklistListScreen';
