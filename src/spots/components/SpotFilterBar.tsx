import { useState } from 'react';
import { useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Chip, Chips } from '@/ui/Chips';
import { useAction } from '@/ui/hooks/useAction';
import { useUnits } from '@/ui/hooks/useUnits';
import { OptionPicker } from '@/ui/OptionPicker';
import { listSpotFacets, type SpotFacet } from '../spotFacets';
import { spotFilterState, updateSpotFilter, type SpotFilter } from '../spotFilter';

type PickerProps = {
  facet: SpotFacet;
  filter: SpotFilter;
  onSelect(patch: SpotFilter): void;
  onClose(): void;
};

function FacetPicker({ facet, filter, ...pickerProps }: PickerProps) {
  const spots = useRecords('spots');
  const options = facet.listOptions(spots);
  const selectedLabel = facet.formatCriterion(filter) ?? options[0]?.label;
  return (
    <OptionPicker
      {...pickerProps}
      title={facet.title}
      options={options}
      value={options.find(({ label }) => label === selectedLabel)?.value}
    />
  );
}

/** Edits the filter of the list and the map. */
export function SpotFilterBar() {
  const store = useAppStore();
  const { units } = useUnits();
  const filter = useLocalState(spotFilterState);
  const [openFacet, setOpenFacet] = useState<SpotFacet>();
  const update = useAction('Couldn’t change the filter', (patch: SpotFilter) =>
    updateSpotFilter(store, patch),
  );

  return (
    <>
      <Chips>
        <Chip
          label="Favorites"
          icon="star"
          isSelected={filter.isFavorite === true}
          onPress={() => update.runAction({ isFavorite: filter.isFavorite ? undefined : true })}
        />
        {listSpotFacets(units).map((facet) => {
          const criterionText = facet.formatCriterion(filter);
          return (
            <Chip
              key={facet.title}
              label={criterionText ?? facet.title}
              hasMenu
              isSelected={criterionText !== undefined}
              onPress={() => setOpenFacet(facet)}
            />
          );
        })}
      </Chips>
      {openFacet && (
        <FacetPicker
          facet={openFacet}
          filter={filter}
          onSelect={update.runAction}
          onClose={() => setOpenFacet(undefined)}
        />
      )}
    </>
  );
}
