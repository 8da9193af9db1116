import { useState } from 'react';
import {
  DISTRICT_IDS,
  DISTRICTS,
  findDistrictId,
  type DistrictId,
} from '@domain/notices/districts';
import { useProfile } from '@/store/profile';
import { OptionPicker } from '@/ui/OptionPicker';
import { Sheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import { DistrictSheet } from './DistrictSheet';

const DISTRICT_OPTIONS = DISTRICT_IDS.map((id) => ({
  value: id,
  label: DISTRICTS[id].name,
  subtitle: DISTRICTS[id].coast,
}));

/** Opens on the home region's district unless `initialDistrictId` is given. */
export function NoticesScreen({ initialDistrictId }: { initialDistrictId?: DistrictId }) {
  const { homeLat, homeLon } = useProfile();
  const [chosenDistrictId, setChosenDistrictId] = useState(initialDistrictId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const districtId = chosenDistrictId ?? findDistrictId({ lat: homeLat, lon: homeLon });
  const openPicker = () => setIsPickerOpen(true);

  return (
    <>
      {districtId === undefined ? (
        <Sheet title="Notices">
          <EmptyState
            icon="map-marker-off"
            title="No feed for your home region"
            message="It’s outside the US Coast Guard districts that Saltmark covers."
            action={{ label: 'Choose a District', onPress: openPicker }}
          />
        </Sheet>
      ) : (
        <DistrictSheet districtId={districtId} onChangeDistrict={openPicker} />
      )}
      {isPickerOpen && (
        <OptionPicker
          title="Coast Guard District"
          options={DISTRICT_OPTIONS}
          value={districtId}
          onSelect={setChosenDistrictId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
