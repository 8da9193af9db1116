import type { LocalDate } from '@domain/time/localDates';
import { Badge } from '@/ui/Badge';
import { Text } from '@/ui/Text';
import { formatExpiry, getExpiryStatus } from './expiry';

const STATUS_STYLES = {
  expiring: { color: 'warning', icon: 'clock-alert-outline' },
  expired: { color: 'danger', icon: 'alert-octagon' },
} as const;

export function ExpiryBadge({
  status,
  label,
}: {
  status: keyof typeof STATUS_STYLES;
  label: string;
}) {
  return <Badge label={label} {...STATUS_STYLES[status]} />;
}

export function ExpiryLabel({ expiresOn, today }: { expiresOn: LocalDate; today: LocalDate }) {
  const status = getExpiryStatus(expiresOn, today);
  const label = formatExpiry(expiresOn, today);
  return status === 'valid' ? (
    <Text variant="caption">{label}</Text>
  ) : (
    <ExpiryBadge status={status} label={label} />
  );
}
