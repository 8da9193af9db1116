import { router } from 'expo-router';
import { formatCount } from '@domain/text/numberText';
import { useLocalState } from '@/store/localState';
import { IconButton } from '@/ui/Button';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import { BASE_MAP_NOTE } from '../areaText';
import { areasState } from '../offlineAreas';
import { AreaRow } from './AreaRow';

const DOWNLOAD_HINT = 'You can close this sheet. Downloads continue while Saltmark is open.';
const REFRESH_HINT = 'Refresh before you leave the dock.';

const openNewArea = () => router.navigate('/offline-areas/new');

export function AreaListScreen() {
  const areas = useLocalState(areasState);
  const hint = areas.some((area) => area.download) ? DOWNLOAD_HINT : REFRESH_HINT;

  return (
    <Sheet
      title="Offline Areas"
      subtitle={areas.length > 0 ? formatCount(areas.length, 'area') : undefined}
      left={<IconButton icon="plus" label="Add area" onPress={openNewArea} />}
    >
      <ScrollBody>
        {areas.length > 0 ? (
          <Section footer={`${hint} ${BASE_MAP_NOTE}`}>
            {areas.map((area) => (
              <AreaRow key={area.id} area={area} />
            ))}
          </Section>
        ) : (
          <EmptyState
            icon="download"
            title="No offline areas yet"
            message="Keep every layer, the 7-day forecast, tides and notices for when you lose signal."
            action={{ label: 'Save an Area', onPress: openNewArea }}
          />
        )}
      </ScrollBody>
    </Sheet>
  );
}
