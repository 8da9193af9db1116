import { router } from 'expo-router';
import { GoToButton } from '@/navigation/components/GoToButton';
import { Button, ButtonRow } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import type { SelectionParams } from '../hooks/useSelectedPoint';

export function SpotActions({ name, ...params }: SelectionParams & { name: string }) {
  return (
    <>
      <ButtonRow>
        <Button
          label="Log catch here"
          onPress={() => router.push({ pathname: '/catches/edit', params })}
        />
        <GoToButton name={name} {...params} />
      </ButtonRow>
      <Section>
        <Row
          title="Plan trip"
          icon="calendar"
          iconColor="plans"
          hasChevron
          onPress={() => router.push({ pathname: '/plans/edit', params })}
        />
        <Row
          title="Best times to go"
          icon="clock-star-four-points"
          iconColor="plans"
          hasChevron
          onPress={() => router.push({ pathname: '/best-times', params })}
        />
      </Section>
    </>
  );
}
