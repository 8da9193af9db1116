import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { AreaDetailScreen } from '@/offline-areas/components/AreaDetailScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function AreaDetailRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <AreaDetailScreen {...params} /> : <InvalidLink />;
}
