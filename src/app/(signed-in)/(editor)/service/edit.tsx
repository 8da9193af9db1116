import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { ServiceItemEditorScreen } from '@/maintenance/components/ServiceItemEditor';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.union([z.object({ id: idField }), z.object({ boatId: idField })]);

export default function ServiceItemEditorRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <ServiceItemEditorScreen {...params} /> : <InvalidLink />;
}
