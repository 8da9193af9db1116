import { router } from 'expo-router';
import type { Boat } from '@domain/records/collections';
import { PhotoThumbnail } from '@/photos/components/PhotoThumbnail';
import { Badge } from '@/ui/Badge';
import { IconButton } from '@/ui/Button';
import { useUnits } from '@/ui/hooks/useUnits';
import { IconDisc } from '@/ui/Icon';
import { ListHeader, RecordList } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { useBoats, useEngines, useServiceSchedule } from '../boatRecords';
import { formatBoatModel } from '../boatText';
import { BoatLinks } from './BoatLinks';
import { NoBoats } from './BoatSheet';

const THUMBNAIL_SIZE = 48;

function OverdueServiceBadge({ boatId }: { boatId: string }) {
  const overdueEntries = useServiceSchedule(boatId).filter(({ due }) => due.status === 'overdue');
  const count = new Set(overdueEntries.map(({ item }) => item)).size;
  return count > 0 ? <Badge label={`${count} overdue`} color="danger" /> : null;
}

function BoatRow({ boat }: { boat: Boat }) {
  const { formatQuantity } = useUnits();
  const engineHours = Math.max(...useEngines(boat).map(({ meterHours }) => meterHours));
  const thumbnail = boat.photoId ? (
    <PhotoThumbnail photoId={boat.photoId} size={THUMBNAIL_SIZE} />
  ) : (
    <IconDisc name="powerboat" color="boats" size={THUMBNAIL_SIZE} />
  );
  return (
    <Row
      leading={thumbnail}
      title={boat.name}
      subtitle={formatBoatModel(boat)}
      value={formatQuantity('engineHours', engineHours)}
      hasChevron
      onPress={() => router.navigate(`/boats/detail?id=${boat.id}`)}
    >
      <OverdueServiceBadge boatId={boat.id} />
    </Row>
  );
}

export function BoatListScreen() {
  const boats = useBoats();
  const links = (
    <ListHeader>
      <BoatLinks />
    </ListHeader>
  );
  return (
    <Sheet
      title="Boats"
      left={
        <IconButton icon="plus" label="Add boat" onPress={() => router.navigate('/boats/edit')} />
      }
    >
      <RecordList
        data={boats}
        keyExtractor={(boat) => boat.id}
        renderItem={({ item }) => <BoatRow boat={item} />}
        ListHeaderComponent={boats.length > 0 ? links : null}
        ListEmptyComponent={NoBoats}
      />
    </Sheet>
  );
}
