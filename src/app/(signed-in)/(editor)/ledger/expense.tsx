import { BoatEntryScreen } from '@/boats/components/BoatEntryScreen';
import { ExpenseEditor } from '@/ledger/components/ExpenseEditor';

export default function ExpenseEditorRoute() {
  return <BoatEntryScreen collection="expenses" EntryEditor={ExpenseEditor} />;
}
