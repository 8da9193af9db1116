import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { EndedTripGuard } from '@/trips/components/EndedTripGuard';
import { TripEditorScreen } from '@/trips/components/TripEditor';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.union([
  z.object({ id: idField, hasJustEnded: z.stringbool().optional() }),
  z.object({ boatId: idField }),
]);

export default function TripEditorRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  if ('boatId' in params) return <TripEditorScreen boatId={params.boatId} />;
  return (
    <EndedTripGuard id={params.id} isEditor>
      {(trip) => (
        <TripEditorScreen boatId={trip.boatId} trip={trip} hasJustEnded={params.hasJustEnded} />
      )}
    </EndedTripGuard>
  );
}
