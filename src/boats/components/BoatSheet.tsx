import { router } from 'expo-router';
import { Fragment, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import type { Boat } from '@domain/records/collections';
import { idField } from '@domain/records/fields';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { Chip, Chips } from '@/ui/Chips';
import { NoRecords } from '@/ui/List';
import { ScrollBody } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import { useBoats } from '../boatRecords';

const lastBoatIdState = defineLocalState({
  name: 'lastBoatId',
  scope: 'user',
  schema: idField.nullable(),
  defaultValue: null,
});

/** Selects `initialBoatId`, else the boat that the user last viewed, else the first boat. */
function useSelectedBoat(initialBoatId: string | undefined) {
  const store = useAppStore();
  const boats = useBoats();
  const [boatId, selectBoat] = useState(
    () => initialBoatId ?? getLocalState(store, lastBoatIdState),
  );

  useEffect(() => {
    if (boatId === getLocalState(store, lastBoatIdState)) return;
    setLocalState(store, lastBoatIdState, boatId).catch((error) =>
      store.services.logger.logError('Store the selected boat', error),
    );
  }, [store, boatId]);

  return { boats, boat: boats.find(({ id }) => id === boatId) ?? boats[0], selectBoat };
}

export function NoBoats() {
  return (
    <NoRecords
      collection="boats"
      icon="powerboat"
      color="boats"
      title="No boats yet"
      message="Add your boat to record trips and keep track of fuel, range and service."
      action={{ label: 'Add Boat', onPress: () => router.navigate('/boats/edit') }}
    />
  );
}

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
  // `children` read all of the boat's entries, so the sheet opens without waiting for them.
  const isOpening = useDeferredValue(false, true);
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
      <Fragment key={boat.id}>{!isOpening && children(boat, selectBoat)}</Fragment>
    </Sheet>
  );
}
