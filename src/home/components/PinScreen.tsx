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

export function PinScreen({ position }: { position: Position }) {
  const openMapDetail = useOpenMapDetail();
  const depthText = useDepth(position).text;

  return (
    <Sheet title="Dropped Pin" subtitle={depthText && `Depth ${depthText}`}>
      <ScrollBody>
        <ButtonRow>
          <Button
            label="Save spot"
            icon="map-marker-plus"
            onPress={() => router.navigate({ pathname: '/spots/edit', params: position })}
          />
          <GoToButton name="Dropped pin" {...position} />
          <Button
            label="Conditions"
            icon="waves"
            variant="secondary"
            onPress={() => openMapDetail({ pathname: '/conditions', ...position })}
          />
        </ButtonRow>
        <Section>
          <CoordinatesRow position={position} />
        </Section>
      </ScrollBody>
    </Sheet>
  );
}
