import { createContext, useContext, type PropsWithChildren } from 'react';
import { z } from 'zod';
import { BREAK_SENSITIVITIES } from '@/conditions/layers/breaks/detectBreaks';
import { useLayerView, type LayerView } from '@/conditions/layers/hooks/useLayerView';
import { PRESENT_TIME, updateLayerState } from '@/conditions/layers/layerState';
import { OCEAN_LAYER_IDS, OCEAN_LAYERS, type OceanLayerId } from '@/conditions/layers/oceanLayers';
import { BASE_MAP_TYPES } from '@/services/mapView';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState, useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { useAction } from '@/ui/hooks/useAction';

// The defaults also complete a selection that an earlier release stored.
const selectionSchema = z.object({
  oceanLayer: z.enum(OCEAN_LAYER_IDS).nullable().default('sst'),
  opacity: z.number().min(0).max(1).default(0.9),
  baseMap: z.enum(BASE_MAP_TYPES).default('standard'),
  showsContours: z.boolean().default(false),
  showsBreaks: z.boolean().default(false),
  breakSensitivity: z.enum(BREAK_SENSITIVITIES).default('medium'),
  showsCrosshair: z.boolean().default(false),
  showsWrecks: z.boolean().default(false),
  showsSpots: z.boolean().default(true),
  showsCatches: z.boolean().default(true),
});

export type LayerSelection = z.infer<typeof selectionSchema>;

export const layerSelectionState = defineLocalState({
  name: 'layerSelection',
  scope: 'user',
  schema: selectionSchema,
  defaultValue: selectionSchema.parse({}),
});

function isForecastLayer(layerId: OceanLayerId | null): boolean {
  return layerId !== null && OCEAN_LAYERS[layerId].kind === 'forecast';
}

/** A change of layer returns the slider to the present, unless both layers have the same steps. */
export function updateLayerSelection(
  store: AppStore,
  patch: Partial<LayerSelection>,
): Promise<void> {
  const previousId = getLocalState(store, layerSelectionState).oceanLayer;
  const { oceanLayer: layerId = previousId } = patch;
  const keepsTime = layerId === previousId || [previousId, layerId].every(isForecastLayer);
  if (!keepsTime) updateLayerState(store, PRESENT_TIME);
  return setLocalState(store, layerSelectionState, (selection) => ({ ...selection, ...patch }));
}

export function useLayerSelection() {
  const store = useAppStore();
  const selection = useLocalState(layerSelectionState);
  const update = useAction('Couldn’t change the layers', (patch: Partial<LayerSelection>) =>
    updateLayerSelection(store, patch),
  );
  return { selection, updateSelection: update.runAction };
}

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
