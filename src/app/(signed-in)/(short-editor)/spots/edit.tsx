import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { EditSpotScreen, NewSpotScreen } from '@/spots/components/SpotEditor';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { latParam, lonParam, useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z
  .object({
    id: idField,
    lat: latParam,
    lon: lonParam,
    name: z.string(),
    note: z.string(),
    tideStationId: idField,
  })
  .partial();

export default function SpotEditorRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  if (params.id) return <EditSpotScreen id={params.id} />;
  return (
    <NewSpotScreen
      initialValues={{ ...params, name: params.name || undefined, note: params.note || undefined }}
      tideStationId={params.tideStationId}
    />
  );
}
