import { Sheet } from '@/ui/Sheet';
import { SafetyNotice } from './SafetyNotice';

export function SafetyScreen() {
  return (
    <Sheet title="Safety Notice">
      <SafetyNotice />
    </Sheet>
  );
}
