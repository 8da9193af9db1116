import { useState } from 'react';
import { COASTAL_REGIONS } from '@domain/coastalRegions';
import { STATE_NAMES } from '@domain/places/states';
import { LocationPicker } from '@/map/components/LocationPicker';
import { useProfile } from '@/store/profile';
import { useAppStore } from '@/store/StoreContext';
import { useAction } from '@/ui/hooks/useAction';
import { OptionPicker } from '@/ui/OptionPicker';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { formatHomeRegion, saveHomeRegion, type HomeRegion } from '../homeRegion';

type HomeRegionSource = 'list' | 'map';

const REGION_OPTIONS = COASTAL_REGIONS.map((region) => ({
  value: region,
  label: region.name,
  subtitle: region.states.map((code) => STATE_NAMES[code]).join(' and '),
  abbreviations: region.states,
}));

/** Saves the home region that the user picks from `source`. Mount it to open it. */
function HomeRegionPicker({ source, onClose }: { source: HomeRegionSource; onClose(): void }) {
  const store = useAppStore();
  const { homeName } = useProfile();
  const save = useAction('Couldn’t save your home region', (region: HomeRegion) =>
    saveHomeRegion(store, region),
  );

  if (source === 'map')
    return <LocationPicker title="Home Region" onPick={save.runAction} onClose={onClose} />;

  return (
    <OptionPicker
      title="Home Region"
      options={REGION_OPTIONS}
      value={COASTAL_REGIONS.find(({ name }) => name === homeName)}
      onSelect={save.runAction}
      onClose={onClose}
    />
  );
}

export function HomeRegionSection({ title }: { title?: string }) {
  const profile = useProfile();
  const [source, setSource] = useState<HomeRegionSource>();

  return (
    <>
      <Section
        title={title}
        footer="Used for Coast Guard notices, and for the map when location is off."
      >
        <Row
          icon="home"
          iconColor="action"
          title="Home region"
          subtitle={formatHomeRegion(profile)}
          hasChevron
          onPress={() => setSource('list')}
        />
        <Row
          title="Choose a point on the map"
          titleColor="action"
          onPress={() => setSource('map')}
        />
      </Section>
      {source && <HomeRegionPicker source={source} onClose={() => setSource(undefined)} />}
    </>
  );
}
