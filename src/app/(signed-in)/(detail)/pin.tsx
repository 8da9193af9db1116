import { z } from 'zod';
import { PinScreen } from '@/home/components/PinScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { latParam, lonParam, useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ lat: latParam, lon: lonParam });

export default function PinRoute() {
  const position = useRouteParams(paramsSchema);
  return position ? <PinScreen position={position} /> : <InvalidLink />;
}
