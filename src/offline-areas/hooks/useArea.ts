import { useLocalState } from '@/store/localState';
import { areasState, type OfflineArea } from '../offlineAreas';

export function useArea(id: string): OfflineArea | undefined {
  return useLocalState(areasState).find((area) => area.id === id);
}
