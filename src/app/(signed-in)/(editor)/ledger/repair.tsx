import { BoatEntryScreen } from '@/boats/components/BoatEntryScreen';
import { RepairEditor } from '@/ledger/components/ExpenseEditor';

export default function RepairEditorRoute() {
  return <BoatEntryScreen collection="expenses" EntryEditor={RepairEditor} />;
}
