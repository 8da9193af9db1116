import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { RenameAreaScreen } from '@/offline-areas/components/RenameAreaScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function RenameAreaRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <RenameAreaScreen {...params} /> : <InvalidLink />;
}
