import { useGlobalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { SelectedPin } from '@/map/components/markers';
import { revealPosition } from '@/map/homeCamera';
import { useAppStore } from '@/store/StoreContext';
import { selectionSchema, useSelectedPoint, type SelectionParams } from '../hooks/useSelectedPoint';

function SelectionPin(params: SelectionParams) {
  const store = useAppStore();
  const { position, spot } = useSelectedPoint(params);
  useEffect(() => revealPosition(store, position), [store, position]);
  return <SelectedPin position={position} label="Selected position" color={spot && 'spots'} />;
}

/** Marks the position in the parameters of the open sheet. */
export function SelectionLayer() {
  const params = selectionSchema.safeParse(useGlobalSearchParams());
  return params.success ? <SelectionPin {...params.data} /> : null;
}
