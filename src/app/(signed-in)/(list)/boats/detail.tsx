import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { BoatOverviewScreen } from '@/ledger/components/BoatOverviewScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function BoatOverviewRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <BoatOverviewScreen {...params} /> : <InvalidLink />;
}
