import { router, type Href } from 'expo-router';
import type { ComponentProps } from 'react';
import type { CollectionName } from '@domain/records/collections';
import { formatNumber } from '@domain/text/numberText';
import { SyncStatusRow } from '@/account/components/SyncStatusRow';
import { OverdueServiceBadge } from '@/boats/components/OverdueServiceBadge';
import { useExpiringItemCount } from '@/checklists/hooks/useExpiringItemCount';
import { useExpiringPapers } from '@/papers/usePapers';
import { useRecords } from '@/store/useRecords';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

type MenuRowProps = ComponentProps<typeof Row> & { href: Href };

function MenuRow({ href, ...rowProps }: MenuRowProps) {
  return <Row {...rowProps} hasChevron onPress={() => router.navigate(href)} />;
}

function CollectionRow({ collection, ...rowProps }: MenuRowProps & { collection: CollectionName }) {
  const recordCount = useRecords(collection).length;
  return <MenuRow {...rowProps} value={recordCount > 0 ? formatNumber(recordCount) : undefined} />;
}

export function MenuScreen() {
  const expiringCount = useExpiringItemCount();
  const expiringPaperCount = useExpiringPapers().length;
  return (
    <Sheet title="Saltmark">
      <ScrollBody>
        <Section>
          <CollectionRow
            title="Catch Log"
            icon="fish"
            iconColor="catches"
            collection="catches"
            href="/catches"
          />
          <CollectionRow
            title="Saved Spots"
            icon="map-marker"
            iconColor="spots"
            collection="spots"
            href="/spots"
          />
          <CollectionRow
            title="Planner"
            icon="calendar"
            iconColor="plans"
            collection="plans"
            href="/plans"
          />
          <MenuRow title="Catch Map" icon="map" iconColor="catches" href="/catches/map" />
          <MenuRow
            title="Personal Bests"
            icon="trophy"
            iconColor="personalBests"
            href="/catches/bests"
          />
          <MenuRow
            title="What Works"
            icon="chart-bar"
            iconColor="catches"
            href="/catches/insights"
          />
        </Section>
        <Section>
          <CollectionRow
            title="Boats"
            icon="powerboat"
            iconColor="boats"
            collection="boats"
            href="/boats"
          />
          <CollectionRow
            title="Trips"
            icon="map-marker-path"
            iconColor="trips"
            collection="trips"
            href="/trips"
          />
          <MenuRow title="Service" icon="wrench" iconColor="service" href="/service">
            <OverdueServiceBadge />
          </MenuRow>
          <MenuRow title="Boat Location" icon="anchor" iconColor="boats" href="/boats/location" />
          <MenuRow title="Papers" icon="card-account-details" iconColor="boats" href="/papers">
            {expiringPaperCount > 0 && (
              <Badge label={`${expiringPaperCount} to renew`} color="warning" />
            )}
          </MenuRow>
          <MenuRow
            title="Checklists"
            icon="format-list-checks"
            iconColor="checklists"
            href="/checklists"
          >
            {expiringCount > 0 && <Badge label={`${expiringCount} to renew`} color="warning" />}
          </MenuRow>
          <MenuRow title="Notices" icon="bullhorn" iconColor="notices" href="/notices" />
        </Section>
        <Section>
          <MenuRow title="Offline Areas" icon="download" href="/offline-areas" />
          <MenuRow title="Import and Export" icon="swap-vertical" href="/import-export" />
          <MenuRow title="Settings" icon="cog" href="/settings" />
          <SyncStatusRow />
        </Section>
      </ScrollBody>
    </Sheet>
  );
}
