import { router } from 'expo-router';
import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { formatDate, formatMonthDay } from '@domain/time/timeText';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { CATEGORIES, type LedgerEntry } from '../ledgerEntries';

export function LedgerRow({ entry, showsYear }: { entry: LedgerEntry; showsYear?: boolean }) {
  const { formatQuantity } = useUnits();
  const { date, distanceNm, fuelGal, cost, photoIds = [] } = entry;
  const { icon, color } = CATEGORIES[entry.category];
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={entry.category === 'trip' && fuelGal ? 'Trip and fuel' : entry.title}
      subtitle={joinText([
        showsYear ? formatDate(date) : formatMonthDay(date),
        !!distanceNm && formatQuantity('distance', distanceNm),
        !!fuelGal && formatQuantity('volume', fuelGal),
        entry.formatEngineText?.(),
        entry.vendor,
        photoIds.length > 0 && formatCount(photoIds.length, 'receipt'),
      ])}
      value={cost === undefined ? undefined : formatQuantity('money', cost)}
      onPress={() => router.navigate(entry.href)}
    />
  );
}
