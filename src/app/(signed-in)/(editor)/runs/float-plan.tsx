import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { FloatPlanScreen } from '@/planner/runs/components/FloatPlanScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function FloatPlanRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <FloatPlanScreen id={params.id} /> : <InvalidLink />;
}
