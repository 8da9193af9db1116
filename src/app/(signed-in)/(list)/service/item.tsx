import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { ServiceItemScreen } from '@/maintenance/components/ServiceItemScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function ServiceItemRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <ServiceItemScreen {...params} /> : <InvalidLink />;
}
