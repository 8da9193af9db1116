import { useState } from 'react';
import { useRecord, useRecords } from '@/store/useRecords';
import { Chip, Chips } from '@/ui/Chips';
import { OptionPicker } from '@/ui/OptionPicker';
import { listSpeciesFilterOptions, listSpotFilterOptions, type CatchFilter } from '../catchLog';

type Props = { filter: CatchFilter; onChange(filter: CatchFilter): void };

export function CatchFilterBar({ filter, onChange }: Props) {
  const { species, spotId, isPersonalBest = false } = filter;
  const catches = useRecords('catches');
  const spots = useRecords('spots');
  const spotName = useRecord('spots', spotId)?.name;
  const [openPicker, setOpenPicker] = useState<'species' | 'spot'>();
  const closePicker = () => setOpenPicker(undefined);

  return (
    <>
      <Chips>
        <Chip
          label={species ?? 'Species'}
          hasMenu
          isSelected={species !== undefined}
          onPress={() => setOpenPicker('species')}
        />
        <Chip
          label={spotName ?? 'Spot'}
          hasMenu
          isSelected={spotId !== undefined}
          onPress={() => setOpenPicker('spot')}
        />
        <Chip
          label="Personal best"
          icon="trophy"
          isSelected={isPersonalBest}
          onPress={() => onChange({ ...filter, isPersonalBest: !isPersonalBest })}
        />
      </Chips>
      {openPicker === 'species' && (
        <OptionPicker
          title="Species"
          options={[
            { value: undefined, label: 'All species' },
            ...listSpeciesFilterOptions(catches),
          ]}
          value={species}
          onSelect={(value) => onChange({ ...filter, species: value })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'spot' && (
        <OptionPicker
          title="Spot"
          options={[
            { value: undefined, label: 'All spots' },
            ...listSpotFilterOptions(catches, spots),
          ]}
          value={spotId}
          onSelect={(value) => onChange({ ...filter, spotId: value })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
