import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { TripListScreen } from '@/trips/components/TripListScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ boatId: idField.optional() });

export default function TripListRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  return <TripListScreen boatId={params.boatId} />;
}
