import { idField } from '@domain/records/fields';
import { planFields } from '@domain/records/plans';
import { EditPlanScreen, NewPlanScreen } from '@/planner/components/PlanEditor';
import { InvalidLink } from '@/ui/navigation/InvalidLink';
import { latParam, lonParam, useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = planFields
  .pick({ spotId: true, date: true, conditionsNote: true })
  .extend({ id: idField, lat: latParam, lon: lonParam })
  .partial();

export default function PlanEditorRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  return params.id ? <EditPlanScreen id={params.id} /> : <NewPlanScreen {...params} />;
}
