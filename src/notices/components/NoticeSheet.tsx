import type { Notice } from '@domain/notices/notice';
import { formatDateTime } from '@domain/time/timeText';
import { CoordinatesRow } from '@/map/components/CoordinatesRow';
import { Button } from '@/ui/Button';
import { useOpenWebPage } from '@/ui/hooks/useAction';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { ModalSheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useUnits } from '@/ui/hooks/useUnits';
import { COAST_GUARD_NOTICES_URL, getPageUrl } from '../noticeLinks';

type Props = { notice: Notice; nowMs: number; onClose(): void };

/** The stored full text of a notice. */
export function NoticeSheet({ notice, nowMs, onClose }: Props) {
  const timeZone = usePhoneTimeZone();
  const { formatQuantity } = useUnits();
  const openWebPage = useOpenWebPage();
  const { title, text, source, reference, publishedAt, position, radiusNm } = notice;
  const pageUrl = getPageUrl(notice);

  return (
    <ModalSheet
      title={source === 'broadcast' ? 'Broadcast Notice' : 'Local Notice'}
      subtitle={reference}
      onClose={onClose}
    >
      <ScrollBody>
        <Section variant="padded">
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text selectable>{text || 'This notice has no text.'}</Text>
        </Section>
        <Section>
          {publishedAt !== undefined && (
            <Row
              title={source === 'broadcast' ? 'Issued' : 'Last revised'}
              value={formatDateTime(publishedAt, timeZone, nowMs)}
            />
          )}
          {position && <CoordinatesRow position={position} />}
          {!!radiusNm && (
            <Row title="Extent from this position" value={formatQuantity('distance', radiusNm)} />
          )}
        </Section>
        <Button
          variant="secondary"
          icon="open-in-new"
          label={pageUrl ? 'Open Official Page' : 'Coast Guard Website'}
          onPress={() => openWebPage(pageUrl ?? COAST_GUARD_NOTICES_URL)}
        />
      </ScrollBody>
    </ModalSheet>
  );
}
