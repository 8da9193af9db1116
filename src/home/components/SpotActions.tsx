import { router } from 'expo-router';
import { Button, ButtonRow } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import type { SelectionParams } from '../hooks/useSelectedPoint';

export function SpotActions(params: SelectionParams) {
  return (
    <>
      <ButtonRow>
        <Button
          label="Log catch here"
          onPress={() => router.push({ pathname: '/catches/edit', params })}
        />
        <Button
          label="Plan trip"
          variant="secondary"
          onPress={() => router.push({ pathname: '/plans/edit', params })}
        />
      </ButtonRow>
      <Section>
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
