import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { RunDetailScreen } from '@/planner/runs/components/RunDetailScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function RunDetailRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <RunDetailScreen id={params.id} /> : <InvalidLink />;
}
