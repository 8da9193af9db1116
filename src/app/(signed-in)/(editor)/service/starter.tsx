import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { StarterScheduleScreen } from '@/maintenance/components/StarterScheduleScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ boatId: idField });

export default function StarterScheduleRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <StarterScheduleScreen {...params} /> : <InvalidLink />;
}
