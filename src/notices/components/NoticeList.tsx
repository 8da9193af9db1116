import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateDistanceNm, type Position } from '@domain/geo';
import { getPageUrl, type Notice, type NoticeKind } from '@domain/notices/notice';
import { joinText } from '@domain/text/joinText';
import { formatAge, formatDateTime } from '@domain/time/timeText';
import { CoordinatesRow } from '@/map/components/CoordinatesRow';
import { useServices } from '@/services/ServicesContext';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { useOpenWebPage } from '@/ui/hooks/useAction';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import type { IconName } from '@/ui/Icon';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { ModalSheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN } from '@/ui/theme';

const COAST_GUARD_NOTICES_URL = 'https://www.navcen.uscg.gov/msi';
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

type Props = {
  notices: Notice[];
  /** Identifies the district and filters. A change returns the list to its top. */
  selectionKey: string;
  nowMs: number;
  /** Each row shows its distance from this position. */
  origin?: Position;
  canLoadPages: boolean;
  header: ReactElement | null;
  emptyState: ReactElement | null;
};

type RowProps = Pick<Props, 'nowMs' | 'origin'> & {
  notice: Notice;
  onPress(): void;
  onLongPress(): void;
};

function NoticeRow({ notice, nowMs, origin, onPress, onLongPress }: RowProps) {
  const { formatQuantity } = useUnits();
  const { title, text, kind, source, isUrgent, isHazard, publishedAt, position } = notice;
  return (
    <Row
      icon={KIND_ICONS[kind]}
      iconColor={isUrgent ? 'danger' : 'notices'}
      title={title}
      subtitle={joinText([
        source === 'broadcast' ? 'Broadcast' : 'Local notice',
        publishedAt !== undefined && formatAge(publishedAt, nowMs),
        origin && position && formatQuantity('distance', calculateDistanceNm(origin, position)),
        origin && !position && 'Distance unknown',
      ])}
      hasChevron
      onPress={onPress}
      onLongPress={onLongPress}
    >
      {isUrgent && <Badge label="Urgent" color="danger" icon="alert-octagon" />}
      {isHazard && <Badge label="Hazard" color="warning" icon="alert" />}
      <Text variant="caption" color="text" numberOfLines={2}>
        {text.slice(0, MAX_SUMMARY_LENGTH).replace(/\s+/g, ' ')}
      </Text>
    </Row>
  );
}

type SheetProps = { notice: Notice; nowMs: number; onClose(): void };

/** The stored full text of a notice. */
function NoticeSheet({ notice, nowMs, onClose }: SheetProps) {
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

function ListFooter() {
  const openWebPage = useOpenWebPage();
  return (
    <View style={styles.footer}>
      <Text variant="caption" align="center">
        Faults of privately maintained markers aren’t listed. Keep a listening watch on VHF 16.
      </Text>
      <Button
        variant="plain"
        label="Coast Guard Website"
        onPress={() => openWebPage(COAST_GUARD_NOTICES_URL)}
      />
    </View>
  );
}

export function NoticeList(props: Props) {
  const { notices, selectionKey, nowMs, origin, canLoadPages, header, emptyState } = props;
  const { network } = useServices();
  const openWebPage = useOpenWebPage();
  const [selectedNotice, setSelectedNotice] = useState<Notice>();

  function openNotice(notice: Notice) {
    const pageUrl = getPageUrl(notice);
    if (pageUrl && canLoadPages && network.isOnline()) void openWebPage(pageUrl);
    else setSelectedNotice(notice);
  }

  return (
    <>
      <List
        scrollResetKey={selectionKey}
        data={notices}
        keyExtractor={(notice) => notice.id}
        renderItem={({ item }) => (
          <NoticeRow
            notice={item}
            nowMs={nowMs}
            origin={origin}
            onPress={() => openNotice(item)}
            onLongPress={() => setSelectedNotice(item)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={ListFooter}
      />
      {selectedNotice && (
        <NoticeSheet
          notice={selectedNotice}
          nowMs={nowMs}
          onClose={() => setSelectedNotice(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { padding: SCREEN_MARGIN, alignItems: 'center' },
});
