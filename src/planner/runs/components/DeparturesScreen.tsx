import { useMemo } from 'react';
import type { PlannedRun } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatDuration } from '@domain/time/timeText';
import { useProfile } from '@/store/profile';
import { updateRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecord } from '@/store/useRecords';
import { Badge } from '@/ui/Badge';
import { useAction } from '@/ui/hooks/useAction';
import { useUnits } from '@/ui/hooks/useUnits';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { closeScreen } from '@/ui/navigation/presentation';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { useToast } from '@/ui/Toast';
import { RankBadge, RankedRowButton } from '../../components/rankedRows';
import { CautionBadges, ForecastGuard, StatusBadges } from '../../forecast/AssessmentViews';
import { formatWindAndWaves } from '../../forecast/forecastText';
import { LimitsRow } from '../../forecast/LimitsScreen';
import { useAssessor } from '../../forecast/useSiteConditions';
import { getRunTimeZone, listRunSites, type RunTimes } from '../itinerary';
import { rankDepartures, type Departure } from '../rankDepartures';
import { formatEndTime, formatWeekdayAndTime } from '../runText';

const RANKING_NOTE =
  'Each day’s best start within three hours of yours, with the worst wind and waves from dock to dock. A guide only: check again before you leave.';

/** A departure with no `rank` is not recommended, and cannot be chosen here. */
type RowProps = { run: PlannedRun; departure: Departure; rank?: number };

function DepartureRow({ run, departure, rank }: RowProps) {
  const store = useAppStore();
  const { units } = useUnits();
  const showToast = useToast();
  const { departAt, returnAt, assessment, isReturnAtNight } = departure;
  const timeZone = getRunTimeZone(run);
  const timeText = formatWeekdayAndTime(departAt, timeZone);
  const returnTimeText = formatEndTime({ startMs: departAt, endMs: returnAt }, timeZone);
  const returnText = joinText([`Back ${returnTimeText}`, isReturnAtNight && 'after dark'], ', ');
  const isPlanned = departAt === run.departAt;

  const saveTimes = (times: RunTimes) =>
    updateRecord(store, 'runs', run.id, { departAt: times.departAt, returnAt: times.returnAt });
  const undo = useAction('Couldn’t undo the change', () => saveTimes(run));
  const move = useAction('Couldn’t move the run', async () => {
    await saveTimes(departure);
    closeScreen();
    showToast({
      message: `Moved to ${timeText}`,
      actions: [{ label: 'Undo', onPress: undo.runAction }],
    });
  });

  return (
    <Row
      leading={rank !== undefined && <RankBadge rank={rank} />}
      title={timeText}
      subtitle={joinText([returnText, formatWindAndWaves(assessment.weather, units)], '\n')}
      trailing={
        rank !== undefined &&
        !isPlanned && (
          <RankedRowButton
            label="Use"
            accessibilityLabel={`Use ${timeText}`}
            onPress={move.runAction}
          />
        )
      }
    >
      {rank === undefined ? (
        <StatusBadges assessment={assessment} />
      ) : (
        <CautionBadges {...assessment} />
      )}
      {isPlanned && <Badge label="Planned" icon="calendar-check" color="plans" />}
    </Row>
  );
}

function Departures({ run }: { run: PlannedRun }) {
  const limits = useProfile();
  const { assessVisits, request, nowMs } = useAssessor(listRunSites(run));
  const { ranked, rejected } = useMemo(
    () => rankDepartures(run, { assessVisits, limits, nowMs }),
    [run, assessVisits, limits, nowMs],
  );

  return (
    <Sheet
      title="Best Departures"
      subtitle={`${run.destinationName} · ${formatDuration(run.returnAt - run.departAt)}`}
    >
      <ScrollBody>
        <ForecastGuard request={request} nowMs={nowMs}>
          <Section title="Within your limits all the way" footer={RANKING_NOTE}>
            {ranked.length === 0 && (
              <Row
                icon="calendar-remove"
                iconColor="warning"
                title="No departure this week"
                subtitle="A shorter run or another time of day may fit."
              />
            )}
            {ranked.map((departure, index) => (
              <DepartureRow
                key={departure.departAt}
                run={run}
                departure={departure}
                rank={index + 1}
              />
            ))}
            <LimitsRow />
          </Section>
          {rejected.length > 0 && (
            <Section title="Other days">
              {rejected.map((departure) => (
                <DepartureRow key={departure.departAt} run={run} departure={departure} />
              ))}
            </Section>
          )}
        </ForecastGuard>
      </ScrollBody>
    </Sheet>
  );
}

export function DeparturesScreen({ id }: { id: string }) {
  const run = useRecord('runs', id);
  return run ? <Departures run={run} /> : <MissingRecord recordType="run" />;
}
