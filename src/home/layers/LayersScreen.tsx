import { OCEAN_LAYERS } from '@/conditions/layers/oceanLayers';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { ThemePicker } from '@/ui/theme/ThemePicker';
import { LayerChoices } from './LayerChoices';
import { SstOptions } from './SstOptions';
import { useLayerSelection } from './useLayerSelection';

const MARKER_LAYERS = [
  { field: 'showsWrecks', title: 'Wrecks', icon: 'sail-boat-sink', iconColor: 'wrecks' },
  { field: 'showsSpots', title: 'Saved Spots', icon: 'map-marker', iconColor: 'spots' },
  { field: 'showsCatches', title: 'My Catches', icon: 'fish', iconColor: 'catches' },
] as const;

export function LayersScreen() {
  const { selection, updateSelection } = useLayerSelection();
  const layer = selection.oceanLayer && OCEAN_LAYERS[selection.oceanLayer];

  return (
    <Sheet title="Layers">
      <ScrollBody>
        <Section variant="plain" footer={layer?.description ?? 'The map without an ocean layer.'}>
          <LayerChoices
            value={selection.oceanLayer}
            onChange={(oceanLayer) => updateSelection({ oceanLayer })}
          />
        </Section>
        {selection.oceanLayer === 'sst' && <SstOptions />}
        <Section title="Markers">
          {MARKER_LAYERS.map(({ field, ...rowProps }) => (
            <SwitchRow
              key={field}
              {...rowProps}
              isOn={selection[field]}
              onChange={(isOn) => updateSelection({ [field]: isOn })}
            />
          ))}
        </Section>
        <Section title="Theme" variant="plain">
          <ThemePicker />
        </Section>
      </ScrollBody>
    </Sheet>
  );
}
