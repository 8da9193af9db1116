import { idField } from '@domain/records/fields';
import { minuteOfDayField, planFields } from '@domain/records/plans';
import { EditPlanScreen, NewPlanScreen } from '@/planner/components/PlanEditor';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { latParam, lonParam, numberParam, useRouteParams } from '@/ui/navigation/routeParams';

const minuteParam = numberParam.pipe(minuteOfDayField);

const paramsSchema = planFields
  .pick({ spotId: true, date: true })
  .extend({
    id: idField,
    lat: latParam,
    lon: lonParam,
    windowStartMinute: minuteParam,
    windowEndMinute: minuteParam,
  })
  .partial();

export default function PlanEditorRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  return params.id ? <EditPlanScreen id={params.id} /> : <NewPlanScreen {...params} />;
}
