import { createContext, useContext, type PropsWithChildren } from 'react';
import { useLayerView, type LayerView } from '@/conditions/layers/hooks/useLayerView';
import { useLocalState } from '@/store/localState';
import { layerSelectionState } from './layerSelection';

const LayerViewContext = createContext<LayerView | null>(null);

/** The view changes with every pan, tile and slider step. Only its readers render again. */
export function LayerViewProvider({
  isEnabled,
  children,
}: PropsWithChildren<{ isEnabled: boolean }>) {
  const { oceanLayer, showsBreaks, breakSensitivity } = useLocalState(layerSelectionState);
  const layerId = isEnabled ? oceanLayer : null;
  const layerView = useLayerView(layerId, showsBreaks ? breakSensitivity : undefined);
  return <LayerViewContext value={layerView}>{children}</LayerViewContext>;
}

/** Null while no ocean layer is selected. */
export function useSelectedLayerView(): LayerView | null {
  return useContext(LayerViewContext);
}
