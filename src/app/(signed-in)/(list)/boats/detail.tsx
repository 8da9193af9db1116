import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { BoatDetailScreen } from '@/boats/components/BoatDetailScreen';
import { InvalidLink } from '@/ui/navigation/InvalidLink';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function BoatDetailRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  return <BoatDetailScreen id={params.id} />;
}
