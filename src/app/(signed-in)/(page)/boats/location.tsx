import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { BoatLocationScreen } from '@/boats/components/BoatLocationScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ boatId: idField.optional() });

export default function BoatLocationRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  return <BoatLocationScreen boatId={params.boatId} />;
}
