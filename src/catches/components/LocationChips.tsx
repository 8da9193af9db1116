import { useState, type ReactNode } from 'react';
import { LocationPicker } from '@/map/components/LocationPicker';
import { sortSpotsByName } from '@/spots/spotList';
import { useAppStore } from '@/store/StoreContext';
import { useRecord, useRecords } from '@/store/useRecords';
import { Chip, Chips } from '@/ui/Chips';
import { OptionPicker } from '@/ui/OptionPicker';
import { createCatchLocation } from '../catchActions';
import type { CatchLocation } from '../catchSpots';

type Props = {
  location?: CatchLocation;
  onPick(location: CatchLocation): void;
  /** The chips of other sources, which come first. */
  children?: ReactNode;
};

/** Picks the location of a catch on the map or from the saved spots. */
export function LocationChips({ location, onPick, children }: Props) {
  const store = useAppStore();
  const spots = useRecords('spots');
  const selectedSpot = useRecord('spots', location?.spotId);
  const [openPicker, setOpenPicker] = useState<'map' | 'spot'>();
  const closePicker = () => setOpenPicker(undefined);

  return (
    <>
      <Chips>
        {children}
        <Chip icon="map" label="Map" onPress={() => setOpenPicker('map')} />
        {spots.length > 0 && (
          <Chip icon="map-marker" label="Saved Spot" onPress={() => setOpenPicker('spot')} />
        )}
      </Chips>
      {openPicker === 'map' && (
        <LocationPicker
          title="Catch Location"
          initialPosition={location}
          onPick={(position) => onPick(createCatchLocation(store, position))}
          onClose={closePicker}
        />
      )}
      {openPicker === 'spot' && (
        <OptionPicker
          title="Saved Spots"
          options={sortSpotsByName(spots).map((spot) => ({ value: spot, label: spot.name }))}
          value={selectedSpot}
          onSelect={({ id, lat, lon }) => onPick({ lat, lon, spotId: id })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
