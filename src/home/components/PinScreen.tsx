import { router } from 'expo-router';
import type { Position } from '@domain/geo';
import { useDepth } from '@/conditions/hooks/useDepth';
import { CoordinatesRow } from '@/map/components/CoordinatesRow';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { GoToButton } from '@/navigation/components/GoToButton';
import { Button, ButtonRow } from '@/ui/Button';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

type ActionsProps = {
  position: Position;
  destinationName: string;
  /** The initial values of the spot editor. */
  spotFields?: { name: string; note: string };
};

/** The buttons of a position that is not a saved spot. */
export function PositionActions({ position, destinationName, spotFields }: ActionsProps) {
  const openMapDetail = useOpenMapDetail();
  const params = { ...position, ...spotFields };
  return (
    <ButtonRow>
      <Button
        label="Save spot"
        icon="map-marker-plus"
        onPress={() => router.navigate({ pathname: '/spots/edit', params })}
      />
      <GoToButton name={destinationName} {...position} />
      <Button
        label="Conditions"
        icon="waves"
        variant="secondary"
        onPress={() => openMapDetail({ pathname: '/conditions', ...position })}
      />
    </ButtonRow>
  );
}

export function PinScreen({ position }: { position: Position }) {
  const depthText = useDepth(position).text;
  return (
    <Sheet title="Dropped Pin" subtitle={depthText && `Depth ${depthText}`}>
      <ScrollBody>
        <PositionActions position={position} destinationName="Dropped pin" />
        <Section>
          <CoordinatesRow position={position} />
        </Section>
      </ScrollBody>
    </Sheet>
  );
}
