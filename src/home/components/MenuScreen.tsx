import { router } from 'expo-router';
import { SyncStatusRow } from '@/account/components/SyncStatusRow';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

export function MenuScreen() {
  return (
    <Sheet title="Saltmark">
      <ScrollBody>
        <Section>
          <Row
            title="Saved Spots"
            icon="map-marker"
            iconColor="spots"
            hasChevron
            onPress={() => router.push('/spots')}
          />
          <SyncStatusRow />
          <Row title="Settings" icon="cog" hasChevron onPress={() => router.push('/settings')} />
        </Section>
      </ScrollBody>
    </Sheet>
  );
}
