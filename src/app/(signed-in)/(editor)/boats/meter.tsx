import { BoatEntryScreen } from '@/boats/components/BoatEntryScreen';
import { MeterEditor } from '@/boats/components/MeterEditor';

export default function MeterEditorRoute() {
  return <BoatEntryScreen collection="meterReadings" EntryEditor={MeterEditor} />;
}
