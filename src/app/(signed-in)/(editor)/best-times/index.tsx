import {
  selectionSchema,
  useSelectedPoint,
  type SelectionParams,
} from '@/home/hooks/useSelectedPoint';
import { BestTimesScreen } from '@/planner/bestTimes/components/BestTimesScreen';
import { InvalidLink } from '@/ui/navigation/InvalidLink';
import { useRouteParams } from '@/ui/navigation/routeParams';

function SelectionBestTimes(params: SelectionParams) {
  return <BestTimesScreen {...useSelectedPoint(params)} />;
}

export default function BestTimesRoute() {
  const params = useRouteParams(selectionSchema);
  return params ? <SelectionBestTimes {...params} /> : <InvalidLink />;
}
