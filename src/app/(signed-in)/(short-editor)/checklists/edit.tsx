import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { EditChecklistScreen, NewChecklistScreen } from '@/checklists/components/ChecklistEditor';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField.optional() });

export default function ChecklistEditorRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  return params.id ? <EditChecklistScreen id={params.id} /> : <NewChecklistScreen />;
}
