import { router } from 'expo-router';
import { useMemo } from 'react';
import type { PlannedRun } from '@domain/records/collections';
import type { LocalDate } from '@domain/time/localDates';
import { Row } from '@/ui/Row';
import { VisitStatus } from '../../forecast/AssessmentViews';
import { getRunHref } from '../../planHrefs';
import { listRunVisits } from '../itinerary';
import { formatRunTimes } from '../runText';

export function RunRow({ run, today }: { run: PlannedRun; today: LocalDate }) {
  const visits = useMemo(() => listRunVisits(run), [run]);
  return (
    <Row
      icon="map-marker-distance"
      iconColor="plans"
      title={formatRunTimes(run, today)}
      subtitle={`Run to ${run.destinationName}`}
      onPress={() => router.navigate(getRunHref(run.id))}
    >
      <VisitStatus visits={visits} />
    </Row>
  );
}
