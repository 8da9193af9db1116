import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { DeparturesScreen } from '@/planner/runs/components/DeparturesScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function DeparturesRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <DeparturesScreen id={params.id} /> : <InvalidLink />;
}
