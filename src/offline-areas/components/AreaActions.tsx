import { router } from 'expo-router';
import { moveCamera } from '@/map/homeCamera';
import { useAppStore } from '@/store/StoreContext';
import { confirmDeletion } from '@/ui/confirmations';
import { useAction } from '@/ui/hooks/useAction';
import { closeScreen } from '@/ui/navigation/closeScreen';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { deleteArea } from '../areaActions';
import { FRAME_FRACTION, getAreaCenter } from '../areaBounds';
import type { OfflineArea } from '../offlineAreas';

const DELETION_MESSAGE = 'Its downloads are removed from this phone. Your spots and catches stay.';

export function AreaActions({ area: { id, name, bounds } }: { area: OfflineArea }) {
  const store = useAppStore();

  const deletion = useAction('Couldn’t delete the area', async () => {
    if (!(await confirmDeletion(store.services.dialogs, name, DELETION_MESSAGE))) return;
    closeScreen();
    await deleteArea(store, id);
  });

  function showOnMap() {
    moveCamera(store, getAreaCenter(bounds), (bounds.east - bounds.west) / FRAME_FRACTION);
    router.dismissTo('/');
  }

  return (
    <Section>
      <Row icon="map" title="Show on Map" onPress={showOnMap} />
      <Row
        icon="pencil"
        title="Rename"
        onPress={() => router.push(`/offline-areas/edit?id=${id}`)}
      />
      <Row
        icon="trash-can-outline"
        iconColor="danger"
        title="Delete Area"
        titleColor="danger"
        onPress={deletion.run}
      />
    </Section>
  );
}
