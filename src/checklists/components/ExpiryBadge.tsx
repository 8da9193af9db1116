import { Badge } from '@/ui/Badge';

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
