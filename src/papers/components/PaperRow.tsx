import { router } from 'expo-router';
import { PAPER_KIND_NAMES } from '@domain/records/papers';
import { joinText } from '@domain/text/joinText';
import { ExpiryLabel } from '@/reminders/ExpiryBadge';
import { useRecords } from '@/store/useRecords';
import { useToday } from '@/ui/hooks/useNow';
import type { IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import type { Paper } from '../usePapers';

const KIND_ICONS: Record<Paper['kind'], IconName> = {
  registration: 'card-account-details',
  insurance: 'shield-check',
  towing: 'lifebuoy',
  license: 'fish',
  other: 'file-document',
};

export function PaperRow({ paper }: { paper: Paper }) {
  const today = useToday();
  const boats = useRecords('boats');
  const boatName = boats.length > 1 && boats.find(({ id }) => id === paper.boatId)?.name;
  return (
    <Row
      icon={KIND_ICONS[paper.kind]}
      iconColor="boats"
      title={PAPER_KIND_NAMES[paper.kind]}
      subtitle={joinText([boatName, paper.name, paper.number])}
      hasChevron
      onPress={() => router.navigate(`/papers/detail?id=${paper.id}`)}
    >
      {!!paper.expiresOn && <ExpiryLabel expiresOn={paper.expiresOn} today={today} />}
    </Row>
  );
}
