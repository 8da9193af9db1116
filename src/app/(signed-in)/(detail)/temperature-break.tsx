import { z } from 'zod';
import { BreakScreen } from '@/home/layers/BreakScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { latParam, lonParam, useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ lat: latParam, lon: lonParam });

export default function TemperatureBreakRoute() {
  const position = useRouteParams(paramsSchema);
  return position ? <BreakScreen position={position} /> : <InvalidLink />;
}
