import { Fragment, type ReactNode } from 'react';
import type { Boat } from '@domain/records/collections';
import { Chip, Chips } from '@/ui/Chips';
import { ScrollBody } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import { useSelectedBoat } from '../hooks/useSelectedBoat';
import { NoBoats } from './NoBoats';

type Props = {
  title: string;
  /** The boat to show first. */
  boatId?: string;
  renderLeft?(boat: Boat): ReactNode;
  children(boat: Boat, selectBoat: (id: string) => void): ReactNode;
};

/** A sheet about one boat. It prompts to add the first boat, and has a selector for several. */
export function BoatSheet({ title, boatId, renderLeft, children }: Props) {
  const { boats, boat, selectBoat } = useSelectedBoat(boatId);
  if (!boat) {
    return (
      <Sheet title={title}>
        <ScrollBody>
          <NoBoats />
        </ScrollBody>
      </Sheet>
    );
  }

  const boatSelector = boats.length > 1 && (
    <Chips>
      {boats.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === boat.id} onPress={() => selectBoat(id)} />
      ))}
    </Chips>
  );

  return (
    <Sheet title={title} subtitle={boat.name} left={renderLeft?.(boat)} toolbar={boatSelector}>
      <Fragment key={boat.id}>{children(boat, selectBoat)}</Fragment>
    </Sheet>
  );
}
