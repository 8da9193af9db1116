import { MIN_PEAKS_F_PER_NM, type BreakSensitivity } from '@/conditions/layers/breaks/detectBreaks';
import type { OceanLayer } from '@/conditions/layers/layerTypes';
import { OCEAN_LAYERS } from '@/conditions/layers/oceanLayers';
import type { BaseMapType } from '@/services/mapView';
import { useUnits } from '@/ui/hooks/useUnits';
import type { Option } from '@/ui/options';
import { SwitchRow } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { ThemePicker } from '@/ui/ThemePicker';
import { LayerChoices } from './LayerChoices';
import { useLayerSelection } from './layerSelection';

const MARKER_LAYERS = [
  { field: 'showsWrecks', title: 'Wrecks', icon: 'sail-boat-sink', iconColor: 'wrecks' },
  { field: 'showsSpots', title: 'Saved Spots', icon: 'map-marker', iconColor: 'spots' },
  { field: 'showsCatches', title: 'My Catches', icon: 'fish', iconColor: 'catches' },
] as const;

const SENSITIVITY_OPTIONS: Option<BreakSensitivity>[] = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
];

const BASE_MAP_OPTIONS: Option<BaseMapType>[] = [
  { value: 'standard', label: 'Standard' },
  { value: 'satellite', label: 'Satellite' },
];

const OPACITY_OPTIONS: Option<number>[] = [30, 50, 70, 90].map((percent) => ({
  value: percent / 100,
  label: `${percent}%`,
}));

const EXAMPLE_DISTANCE_NM = 10;

function LineOptions({ layer }: { layer: OceanLayer | null }) {
  const { selection, updateSelection } = useLayerSelection();
  const { formatQuantity } = useUnits();
  const isDepthLayer = layer?.tileLayer === 'depth';
  const minChangeF = MIN_PEAKS_F_PER_NM[selection.breakSensitivity] * EXAMPLE_DISTANCE_NM;
  const minChange = formatQuantity('temperatureDifference', minChangeF);
  const distance = formatQuantity('distance', EXAMPLE_DISTANCE_NM);

  return (
    <>
      <Section>
        {!isDepthLayer && (
          <SwitchRow
            icon="terrain"
            iconColor="action"
            title="Depth Contours"
            subtitle="Not for navigation"
            isOn={selection.showsContours}
            onChange={(showsContours) => updateSelection({ showsContours })}
          />
        )}
        {layer?.allowsBreaks && (
          <SwitchRow
            icon="chart-bell-curve-cumulative"
            iconColor="action"
            title="Temperature Breaks"
            subtitle="Tap a line to measure it"
            isOn={selection.showsBreaks}
            onChange={(showsBreaks) => updateSelection({ showsBreaks })}
          />
        )}
      </Section>
      {layer?.allowsBreaks && selection.showsBreaks && (
        <Section
          title="Break sensitivity"
          variant="plain"
          footer={`Marks changes sharper than ${minChange} in ${distance}.`}
        >
          <SegmentedControl
            label="Break sensitivity"
            options={SENSITIVITY_OPTIONS}
            value={selection.breakSensitivity}
            onChange={(breakSensitivity) => updateSelection({ breakSensitivity })}
          />
        </Section>
      )}
    </>
  );
}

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
        <LineOptions layer={layer} />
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
        <Section title="Base map" variant="plain">
          <SegmentedControl
            label="Base map"
            options={BASE_MAP_OPTIONS}
            value={selection.baseMap}
            onChange={(baseMap) => updateSelection({ baseMap })}
          />
        </Section>
        {layer && (
          <Section title="Layer opacity" variant="plain">
            <SegmentedControl
              label="Layer opacity"
              options={OPACITY_OPTIONS}
              value={selection.opacity}
              onChange={(opacity) => updateSelection({ opacity })}
            />
          </Section>
        )}
        <Section title="Theme" variant="plain">
          <ThemePicker />
        </Section>
      </ScrollBody>
    </Sheet>
  );
}
