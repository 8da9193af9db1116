import type { Position } from '@domain/geo';
import { formatCoordinates } from '@domain/text/coordinateText';
import { useServices } from '@/services/ServicesContext';
import { useAction } from '@/ui/hooks/useAction';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { useToast } from '@/ui/Toast';
import { useRangeAndBearing } from '../hooks/useUserLocation';

/** Shows coordinates over their range and bearing from the user. A press copies them. */
export function CoordinatesRow({ position }: { position: Position }) {
  const { clipboard } = useServices();
  const showToast = useToast();
  const rangeAndBearing = useRangeAndBearing(position);
  const coordinates = formatCoordinates(position);

  const copy = useAction('Couldn’t copy the coordinates', async () => {
    await clipboard.copyText(coordinates);
    showToast({ message: 'Coordinates copied' });
  });

  return (
    <Row
      title={coordinates}
      subtitle={rangeAndBearing}
      trailing={<Icon name="content-copy" size={20} color="action" />}
      accessibilityLabel={['Copy coordinates', coordinates, rangeAndBearing]
        .filter(Boolean)
        .join(', ')}
      onPress={copy.runAction}
    />
  );
}
