import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { LedgerScreen } from '@/ledger/components/LedgerScreen';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

const paramsSchema = z.object({ boatId: idField.optional() });

export default function LedgerRoute() {
  const params = useRouteParams(paramsSchema);
  return params ? <LedgerScreen {...params} /> : <InvalidLink />;
}
