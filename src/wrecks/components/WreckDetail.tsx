import { useMemo } from 'react';
import type { Position } from '@domain/geo';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { GoToButton } from '@/navigation/components/GoToButton';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Button, ButtonRow } from '@/ui/Button';
import { useUnits } from '@/ui/hooks/useUnits';
import { ScrollBody } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { EmptyState } from '@/ui/States';
import { getWrecks } from '../wreckCatalog';
import { findWreckSpot } from '../wreckSpots';
import { SaveWreckButton } from './SaveWreckButton';
import { WreckFacts } from './WreckFacts';

export function WreckDetail({ id, lat, lon }: Position & { id: string }) {
  const store = useAppStore();
  const { formatQuantityParts } = useUnits();
  const openMapDetail = useOpenMapDetail();
  const wreck = useMemo(() => getWrecks(store).find((item) => item.id === id), [store, id]);
  const spotId = findWreckSpot(useRecords('spots'), { lat, lon })?.id;

  const conditionsAction = {
    label: 'Conditions',
    onPress: () => openMapDetail({ pathname: '/conditions', lat, lon, spotId }),
  };

  if (!wreck) {
    return (
      <Sheet title="Not Found">
        <ScrollBody>
          <EmptyState
            icon="sail-boat-sink"
            color="wrecks"
            title="This wreck isn’t listed"
            message="You can still check the conditions at its position."
            action={conditionsAction}
          />
        </ScrollBody>
      </Sheet>
    );
  }

  return (
    <Sheet title={wreck.name ?? 'Unknown'} subtitle="Wreck">
      <ScrollBody>
        <StatGrid>
          <StatCell
            label="Depth over wreck"
            {...formatQuantityParts('depth', wreck.leastDepthFt)}
          />
          <StatCell
            label="Depth to seabed"
            {...formatQuantityParts('depth', wreck.seabedDepthFt)}
          />
        </StatGrid>
        <ButtonRow>
          <SaveWreckButton wreck={wreck} spotId={spotId} />
          <GoToButton name={wreck.name ?? 'Wreck'} lat={wreck.lat} lon={wreck.lon} />
          <Button {...conditionsAction} variant="secondary" icon="waves" />
        </ButtonRow>
        <WreckFacts wreck={wreck} />
      </ScrollBody>
    </Sheet>
  );
}
