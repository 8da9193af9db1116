import { useState } from 'react';
import { useProfile } from '@/store/profile';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { formatHomeRegion } from '../homeRegion';
import { HomeRegionPicker, type HomeRegionSource } from './HomeRegionPicker';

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
