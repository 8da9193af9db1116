import { router } from 'expo-router';
import type { Boat } from '@domain/records/collections';
import { PhotoThumbnail } from '@/photos/components/PhotoThumbnail';
import { Chip, Chips } from '@/ui/Chips';
import { useUnits } from '@/ui/hooks/useUnits';
import { IconDisc } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { RecordList } from '@/ui/RecordList';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { formatBoatModel } from '../boatText';
import { useBoats } from '../hooks/useBoats';
import { useEngines } from '../hooks/useEngines';
import { NoBoats } from './NoBoats';
import { OverdueServiceBadge } from './OverdueServiceBadge';

const THUMBNAIL_SIZE = 48;

/** Each of these screens has its own boat selector. */
const LINKS = [
  { label: 'Trips', href: '/trips' },
  { label: 'Service', href: '/service' },
  { label: 'Ledger', href: '/ledger' },
  { label: 'Location', href: '/boats/location' },
] as const;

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
      onPress={() => router.push(`/boats/detail?id=${boat.id}`)}
    >
      <OverdueServiceBadge boatId={boat.id} />
    </Row>
  );
}

export function BoatListScreen() {
  const boats = useBoats();
  const linkChips = LINKS.map(({ label, href }) => (
    <Chip key={href} label={label} onPress={() => router.push(href)} />
  ));
  return (
    <Sheet
      title="Boats"
      left={<IconButton icon="plus" label="New boat" onPress={() => router.push('/boats/edit')} />}
      toolbar={boats.length > 0 && <Chips>{linkChips}</Chips>}
    >
      <RecordList
        data={boats}
        keyExtractor={(boat) => boat.id}
        renderItem={({ item }) => <BoatRow boat={item} />}
        ListEmptyComponent={NoBoats}
      />
    </Sheet>
  );
}
