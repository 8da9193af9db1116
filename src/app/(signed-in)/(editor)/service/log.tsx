import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { ServiceRecordScreen } from '@/maintenance/components/ServiceRecordEditor';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.union([z.object({ id: idField }), z.object({ itemId: idField })]);

export default function LogServiceRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <ServiceRecordScreen {...params} /> : <InvalidLink />;
}
