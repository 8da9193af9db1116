import { SpotDetailScreen } from '@/home/components/SpotDetailScreen';
import { selectionSchema } from '@/home/mapSelection';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';

export default function SpotDetailRoute() {
  const params = useRouteParams(selectionSchema);
  return params ? <SpotDetailScreen {...params} /> : <InvalidLink />;
}
