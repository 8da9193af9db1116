import { useEffect, useState } from 'react';
import { idField } from '@domain/records/fields';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { useBoats } from './useBoats';

const lastBoatIdState = defineLocalState({
  name: 'lastBoatId',
  scope: 'user',
  schema: idField.nullable(),
  defaultValue: null,
});

/** Selects `initialBoatId`, else the boat that the user last viewed, else the first boat. */
export function useSelectedBoat(initialBoatId: string | undefined) {
  const store = useAppStore();
  const boats = useBoats();
  const [boatId, selectBoat] = useState(initialBoatId ?? getLocalState(store, lastBoatIdState));

  useEffect(() => {
    if (boatId === getLocalState(store, lastBoatIdState)) return;
    setLocalState(store, lastBoatIdState, boatId).catch((error) =>
      store.services.logger.logError('Store the selected boat', error),
    );
  }, [store, boatId]);

  return { boats, boat: boats.find(({ id }) => id === boatId) ?? boats[0], selectBoat };
}
