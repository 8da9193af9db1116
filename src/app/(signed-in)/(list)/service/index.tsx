import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { ServiceScreen } from '@/maintenance/components/ServiceScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ boatId: idField.optional() });

export default function ServiceRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <ServiceScreen {...params} /> : <InvalidLink />;
}
