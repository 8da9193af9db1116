import { useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { useAction } from '@/ui/hooks/useAction';
import { layerSelectionState, updateLayerSelection, type LayerSelection } from './layerSelection';

export function useLayerSelection() {
  const store = useAppStore();
  const selection = useLocalState(layerSelectionState);
  const update = useAction('Couldn’t change the layers', (patch: Partial<LayerSelection>) =>
    updateLayerSelection(store, patch),
  );
  return { selection, updateSelection: update.run };
}
