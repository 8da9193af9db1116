import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { EditItemScreen } from '@/checklists/components/ItemEditor';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function ChecklistItemRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <EditItemScreen id={params.id} /> : <InvalidLink />;
}
