import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { CatchEditor, EditCatchScreen } from '@/catches/components/editor/CatchEditor';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { latParam, lonParam, useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z
  .object({ id: idField, lat: latParam, lon: lonParam, spotId: idField })
  .partial()
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined));

export default function CatchEditorRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  const { id, ...location } = params;
  return id ? <EditCatchScreen key={id} id={id} /> : <CatchEditor initialLocation={location} />;
}
