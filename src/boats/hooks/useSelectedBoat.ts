import { useState } from 'react';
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

/** Selects `initialBoatId`, else the boat that the user last chose, else the first boat. */
export function useSelectedBoat(initialBoatId: string | undefined) {
  const store = useAppStore();
  const boats = useBoats();
  const [boatId, setBoatId] = useState(initialBoatId ?? getLocalState(store, lastBoatIdState));

  function selectBoat(id: string) {
    setBoatId(id);
    setLocalState(store, lastBoatIdState, id).catch((error) =>
      store.services.logger.logError('Store the selected boat', error),
    );
  }

  return { boats, boat: boats.find(({ id }) => id === boatId) ?? boats[0], selectBoat };
}
