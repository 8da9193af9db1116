import type { z } from 'zod';
import { dateField } from '@domain/records/fields';
import { selectionSchema, useSelectedPoint } from '@/home/mapSelection';
import { BestTimesScreen } from '@/planner/bestTimes/components/BestTimesScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = selectionSchema.extend({ date: dateField.optional() });

function SelectionBestTimes(params: z.infer<typeof paramsSchema>) {
  return <BestTimesScreen {...useSelectedPoint(params)} date={params.date} />;
}

export default function BestTimesRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <SelectionBestTimes {...params} /> : <InvalidLink />;
}
