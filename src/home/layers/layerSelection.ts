import { z } from 'zod';
import { BREAK_SENSITIVITIES } from '@/conditions/layers/breaks/detectBreaks';
import { OCEAN_LAYER_IDS } from '@/conditions/layers/oceanLayers';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, setLocalState } from '@/store/localState';

const selectionSchema = z.object({
  oceanLayer: z.enum(OCEAN_LAYER_IDS).nullable(),
  showsBreaks: z.boolean(),
  breakSensitivity: z.enum(BREAK_SENSITIVITIES),
  showsWrecks: z.boolean(),
  showsSpots: z.boolean(),
  showsCatches: z.boolean(),
});

export type LayerSelection = z.infer<typeof selectionSchema>;

export const layerSelectionState = defineLocalState({
  name: 'layerSelection',
  scope: 'user',
  schema: selectionSchema,
  defaultValue: {
    oceanLayer: 'sst',
    showsBreaks: false,
    breakSensitivity: 'medium',
    showsWrecks: false,
    showsSpots: true,
    showsCatches: true,
  },
});

export function updateLayerSelection(
  store: AppStore,
  patch: Partial<LayerSelection>,
): Promise<void> {
  return setLocalState(store, layerSelectionState, (selection) => ({ ...selection, ...patch }));
}
