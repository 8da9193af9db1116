import { z } from 'zod';
import { DISTRICT_IDS } from '@domain/notices/districts';
import { NoticesScreen } from '@/notices/components/NoticesScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({
  districtId: z.coerce.number().pipe(z.literal(DISTRICT_IDS)).optional(),
});

export default function NoticesRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <NoticesScreen initialDistrictId={params.districtId} /> : <InvalidLink />;
}
