import { z } from 'zod';
import { dateField, idField } from '@domain/records/fields';
import { EditRunScreen, NewRunScreen } from '@/planner/runs/components/RunEditor';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { latParam, lonParam, useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z
  .object({ id: idField, lat: latParam, lon: lonParam, spotId: idField, date: dateField })
  .partial();

export default function RunEditorRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  return params.id ? <EditRunScreen id={params.id} /> : <NewRunScreen {...params} />;
}
