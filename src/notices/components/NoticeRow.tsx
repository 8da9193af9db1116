import type { Notice, NoticeKind } from '@domain/notices/notice';
import { formatAge } from '@domain/time/timeText';
import { Badge } from '@/ui/Badge';
import type { IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

const MAX_SUMMARY_LENGTH = 200;

const KIND_ICONS: Record<NoticeKind, IconName> = {
  hazard: 'alert',
  aid: 'lighthouse',
  zone: 'cancel',
  bridge: 'bridge',
  construction: 'excavator',
  event: 'flag-variant',
  military: 'target',
  space: 'rocket-launch',
  other: 'bullhorn',
};

type Props = { notice: Notice; nowMs: number; onPress(): void; onLongPress(): void };

export function NoticeRow({ notice, nowMs, onPress, onLongPress }: Props) {
  const { title, text, kind, source, isUrgent, publishedAt } = notice;
  const sourceName = source === 'broadcast' ? 'Broadcast' : 'Local notice';
  return (
    <Row
      icon={KIND_ICONS[kind]}
      iconColor={isUrgent ? 'danger' : 'notices'}
      title={title}
      subtitle={
        publishedAt === undefined ? sourceName : `${sourceName} · ${formatAge(publishedAt, nowMs)}`
      }
      hasChevron
      onPress={onPress}
      onLongPress={onLongPress}
    >
      {isUrgent && <Badge label="Urgent" color="danger" icon="alert-octagon" />}
      <Text variant="caption" color="text" numberOfLines={2}>
        {text.slice(0, MAX_SUMMARY_LENGTH).replace(/\s+/g, ' ')}
      </Text>
    </Row>
  );
}
