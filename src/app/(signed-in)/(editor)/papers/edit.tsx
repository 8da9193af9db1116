import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { PaperEditorScreen } from '@/papers/components/PaperEditor';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ id: idField.optional() });

export default function PaperEditorRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <PaperEditorScreen {...params} /> : <InvalidLink />;
}
