import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { EndedTripGuard } from '@/trips/components/EndedTripGuard';
import { TripDetailScreen } from '@/trips/components/TripDetailScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function TripDetailRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  return (
    <EndedTripGuard id={params.id}>{(trip) => <TripDetailScreen trip={trip} />}</EndedTripGuard>
  );
}
