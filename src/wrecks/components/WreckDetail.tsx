import { router } from 'expo-router';
import type { Position } from '@domain/geo';
import { MISSING_VALUE } from '@domain/text/numberText';
import type { PositionQuality, Wreck } from '@domain/wrecks';
import { CoordinatesRow } from '@/map/components/CoordinatesRow';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { GoToButton } from '@/navigation/components/GoToButton';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Button, ButtonRow } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { EmptyState } from '@/ui/States';
import { findWreckSpot, getWrecks, saveWreckAsSpot } from '../wrecks';

const POSITION_QUALITY_LABELS: Record<PositionQuality, string> = {
  high: 'High',
  medium: 'Medium',
  reported: 'Published, not rated',
  approximate: 'Approximate',
};

const CAUTION_MESSAGE =
  'Not for navigation. Wrecks shift and break up, so confirm with your sounder.';

function WreckAttributes({ wreck }: { wreck: Wreck }) {
  const { positionQuality, yearSunk, type, source } = wreck;
  return (
    <Section footer={CAUTION_MESSAGE}>
      <CoordinatesRow position={wreck} />
      <Row
        title="Position quality"
        value={positionQuality ? POSITION_QUALITY_LABELS[positionQuality] : 'Not rated'}
      />
      <Row title="Year sunk" value={yearSunk?.toString() ?? MISSING_VALUE} />
      <Row title="Type" value={type ?? MISSING_VALUE} />
      <Row title="Source" subtitle={source} />
    </Section>
  );
}

/** Once the wreck is saved as `spotId`, the button opens that spot's editor. */
function SaveWreckButton({ wreck, spotId }: { wreck: Wreck; spotId?: string }) {
  const store = useAppStore();
  const playHaptic = useHaptics();

  const save = useAction('Couldn’t save the spot', async () => {
    await saveWreckAsSpot(store, wreck);
    playHaptic('success');
  });

  if (spotId) {
    const openEditor = () => router.navigate({ pathname: '/spots/edit', params: { id: spotId } });
    return <Button label="Saved" icon="check" variant="secondary" onPress={openEditor} />;
  }
  return (
    <Button
      label="Save as spot"
      icon="map-marker-plus"
      isPending={save.isPending}
      onPress={save.runAction}
    />
  );
}

export function WreckDetail({ id, lat, lon }: Position & { id: string }) {
  const store = useAppStore();
  const { formatQuantityParts } = useUnits();
  const openMapDetail = useOpenMapDetail();
  const wreck = getWrecks(store).find((item) => item.id === id);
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
        <WreckAttributes wreck={wreck} />
      </ScrollBody>
    </Sheet>
  );
}
