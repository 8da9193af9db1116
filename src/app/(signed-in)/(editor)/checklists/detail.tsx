import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { ChecklistScreen } from '@/checklists/components/ChecklistScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function ChecklistRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <ChecklistScreen id={params.id} /> : <InvalidLink />;
}
