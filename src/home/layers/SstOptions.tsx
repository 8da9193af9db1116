import { MIN_PEAKS_F_PER_NM, type BreakSensitivity } from '@/conditions/layers/breaks/detectBreaks';
import { useUnits } from '@/ui/hooks/useUnits';
import type { Option } from '@/ui/options';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';
import { useLayerSelection } from './useLayerSelection';

const SENSITIVITY_OPTIONS: Option<BreakSensitivity>[] = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
];

const EXAMPLE_DISTANCE_NM = 10;

export function SstOptions() {
  const { selection, updateSelection } = useLayerSelection();
  const { formatQuantity } = useUnits();
  const minChangeF = MIN_PEAKS_F_PER_NM[selection.breakSensitivity] * EXAMPLE_DISTANCE_NM;
  const minChange = formatQuantity('temperatureDifference', minChangeF);
  const distance = formatQuantity('distance', EXAMPLE_DISTANCE_NM);

  return (
    <>
      <Section>
        <SwitchRow
          icon="chart-bell-curve-cumulative"
          iconColor="action"
          title="Temperature Breaks"
          subtitle="Tap a line to measure it"
          isOn={selection.showsBreaks}
          onChange={(showsBreaks) => updateSelection({ showsBreaks })}
        />
      </Section>
      {selection.showsBreaks && (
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
