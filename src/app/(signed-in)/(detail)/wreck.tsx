import { z } from 'zod';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { latParam, lonParam, useRouteParams } from '@/ui/navigation/routeParams';
import { WreckDetail } from '@/wrecks/components/WreckDetail';

const paramsSchema = z.object({ id: z.string(), lat: latParam, lon: lonParam });

export default function WreckRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <WreckDetail {...params} /> : <InvalidLink />;
}
