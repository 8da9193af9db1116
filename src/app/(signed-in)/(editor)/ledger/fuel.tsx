import { BoatEntryScreen } from '@/boats/components/BoatEntryScreen';
import { FuelEditor } from '@/ledger/components/FuelEditor';

export default function FuelEditorRoute() {
  return <BoatEntryScreen collection="fuelPurchases" EntryEditor={FuelEditor} />;
}
