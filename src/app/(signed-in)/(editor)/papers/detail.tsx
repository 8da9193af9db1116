import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { PaperScreen } from '@/papers/components/PaperScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField });

export default function PaperRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <PaperScreen {...params} /> : <InvalidLink />;
}
