import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { EndedTripGuard } from '@/trips/components/EndedTripGuard';
import { TripMapScreen } from '@/trips/components/TripMapScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function TripMapRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  return <EndedTripGuard id={params.id}>{(trip) => <TripMapScreen trip={trip} />}</EndedTripGuard>;
}
