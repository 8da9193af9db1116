import { formatCount } from '@domain/text/numberText';
import { countDaysBetween, type LocalDate } from '@domain/time/localDates';
import { formatDate } from '@domain/time/timeText';

export const EXPIRY_WARNING_DAYS = 30;

type ExpiryStatus = 'valid' | 'expiring' | 'expired';

/** An item is usable through the day on which it expires. */
export function getExpiryStatus(expiresOn: LocalDate, today: LocalDate): ExpiryStatus {
  const remainingDays = countDaysBetween(today, expiresOn);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}

export function formatExpiry(expiresOn: LocalDate, today: LocalDate): string {
  const status = getExpiryStatus(expiresOn, today);
  if (status === 'expired') return `Expired ${formatDate(expiresOn)}`;
  if (status === 'valid') return `Expires ${formatDate(expiresOn)}`;
  if (expiresOn === today) return 'Expires today';
  return `Expires in ${formatCount(countDaysBetween(today, expiresOn), 'day')}`;
}

/** Items with no expiry date are not counted. */
export function countByExpiryStatus(
  items: readonly { expiresOn?: LocalDate }[],
  today: LocalDate,
): Record<ExpiryStatus, number> {
  const counts = { valid: 0, expiring: 0, expired: 0 };
  for (const { expiresOn } of items) {
    if (expiresOn) counts[getExpiryStatus(expiresOn, today)]++;
  }
  return counts;
}
