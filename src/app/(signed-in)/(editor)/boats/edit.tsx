import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { EditBoatScreen, NewBoatScreen } from '@/boats/components/BoatEditor';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField.optional() });

export default function BoatEditorRoute() {
  const params = useRouteParams(paramsSchema);
  if (!params) return <InvalidLink />;
  return params.id ? <EditBoatScreen id={params.id} /> : <NewBoatScreen />;
}
