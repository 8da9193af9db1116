import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { PlannedRun } from '@domain/records/collections';
import { formatDuration } from '@domain/time/timeText';
import { formatRoundedQuantity } from '@/conditions/calculations/conditionsText';
import { formatStatus } from '@/conditions/calculations/limits';
import { formatTimeZoneNote } from '@/conditions/calculations/locationTime';
import { UpdateStatus } from '@/conditions/components/UpdateStatus';
import { useLocationTime } from '@/conditions/hooks/useLocationTime';
import { LIMIT_STATUS_STYLES } from '@/conditions/components/severityColors';
import { useRecord } from '@/store/useRecords';
import { Badge } from '@/ui/Badge';
import { Banner } from '@/ui/Banner';
import { useToday } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN } from '@/ui/theme';
import type { Assessment } from '../../forecast/assessment';
import {
  AssessmentDetails,
  CautionBadges,
  hasForecast,
  MissingForecastRow,
} from '../../forecast/AssessmentViews';
import { LimitsRow } from '../../forecast/LimitsScreen';
import { useAssessment } from '../../forecast/useSiteConditions';
import {
  calculateFuelPlan,
  calculateRoundTripNm,
  calculateRunningTimeMs,
  createItinerary,
  doesLegCrossLand,
  getDestination,
  getDock,
  listLegs,
  listRoutePoints,
  listRunVisits,
  type FuelPlan,
} from '../itinerary';
import { formatDaylight, formatFuelDetail, formatPartTimes, formatRunTimes } from '../runText';
import { RoutePreview } from './RouteMap';
import { DeleteRunButton, FloatPlanBanner, FloatPlanRow, RunAreaRow } from './RunActions';

const FUEL_BADGES = {
  keepsReserve: { label: 'Keeps your reserve', icon: 'check-circle', color: 'success' },
  usesReserve: { label: 'Uses your fuel reserve', icon: 'alert', color: 'warning' },
  exceedsTank: { label: 'Needs more fuel than you carry', icon: 'close-circle', color: 'danger' },
} as const;

type RunProps = { run: PlannedRun };

function openEditor({ id }: PlannedRun) {
  router.navigate(`/runs/edit?id=${id}`);
}

function listParts(run: PlannedRun) {
  const { out, fishing, home } = createItinerary(run);
  const fishingText = formatDuration(fishing.endMs - fishing.startMs);
  return [
    { ...out, name: 'Out', note: `Arrive ${formatDaylight(getDestination(run), out.endMs)}` },
    { ...fishing, name: 'Fishing', note: `${fishingText} at ${run.destinationName}` },
    { ...home, name: 'Home', note: `Back ${formatDaylight(getDock(run), home.endMs)}` },
  ];
}

type AssessedPart = { name: string; assessment?: Assessment };

/** Returns text such as "Fishing and Home": the parts that give the run its status. */
function formatDecidingParts(parts: AssessedPart[], { status }: Assessment): string {
  const decidingParts = parts.filter(({ assessment }) => assessment?.status === status);
  if (decidingParts.length === parts.length) return 'The whole run';
  return decidingParts.map(({ name }) => name).join(' and ');
}

/** The overall status, then Out, Fishing and Home. Their times show with no forecast too. */
function RunForecast({ run, fuelPlan }: RunProps & { fuelPlan?: FuelPlan }) {
  const time = useLocationTime(getDock(run));
  const visits = listRunVisits(run);
  const { assessment, assessVisits, request, nowMs } = useAssessment(visits);
  const isForecastAvailable = hasForecast(request);
  const parts = listParts(run).map((part) => ({
    ...part,
    assessment: isForecastAvailable ? assessVisits(part.visits) : undefined,
  }));
  const fuelStatus = fuelPlan?.tank?.status ?? 'keepsReserve';

  return (
    <>
      <Section>
        {!assessment && <Row title="This run has ended" titleColor="secondaryText" />}
        {assessment && !isForecastAvailable && <MissingForecastRow request={request} />}
        {assessment && isForecastAvailable && (
          <Row
            icon={LIMIT_STATUS_STYLES[assessment.status].icon}
            iconColor={LIMIT_STATUS_STYLES[assessment.status].color}
            title={formatStatus(assessment)}
            subtitle={formatDecidingParts(parts, assessment)}
          >
            <CautionBadges {...assessment} />
            {fuelStatus !== 'keepsReserve' && <Badge {...FUEL_BADGES[fuelStatus]} />}
          </Row>
        )}
        <Row
          icon="clock-star-four-points"
          iconColor="plans"
          title="Best departures this week"
          hasChevron
          onPress={() => router.navigate(`/runs/departures?id=${run.id}`)}
        />
      </Section>
      <View style={styles.forecast}>
        <Section>
          {parts.map((part) => (
            <View key={part.name} style={styles.part}>
              <View accessible role="heading">
                <Text variant="headline">{`${part.name} · ${formatPartTimes(part, time.timeZone)}`}</Text>
                <Text variant="caption">{part.note}</Text>
              </View>
              {part.assessment && <AssessmentDetails assessment={part.assessment} />}
            </View>
          ))}
          <LimitsRow />
        </Section>
        {isForecastAvailable && (
          <UpdateStatus
            subject="the forecast"
            data={request}
            nowMs={nowMs}
            notes={[
              formatTimeZoneNote(time, run.departAt),
              'The worst along the way, when you’re there. Forecasts can miss a thunderstorm.',
            ]}
          />
        )}
      </View>
    </>
  );
}

function FuelRow({ run, fuelPlan }: RunProps & { fuelPlan?: FuelPlan }) {
  const { units } = useUnits();
  if (!fuelPlan) {
    return (
      <Row
        icon="gas-station"
        iconColor="boats"
        title="Fuel"
        subtitle="Add the boat’s economy to see what this run needs."
        hasChevron
        onPress={() => openEditor(run)}
      />
    );
  }
  return (
    <Row
      icon="gas-station"
      iconColor="boats"
      title={`Fuel: ${formatRoundedQuantity('volume', fuelPlan.totalGal, units)}`}
      subtitle={formatFuelDetail(fuelPlan, units)}
    >
      {fuelPlan.tank && <Badge {...FUEL_BADGES[fuelPlan.tank.status]} />}
    </Row>
  );
}

function RunDetail({ run }: RunProps) {
  const today = useToday();
  const { formatQuantity, formatQuantityParts } = useUnits();
  const boat = useRecord('boats', run.boatId);
  const fuelPlan = calculateFuelPlan(run, boat?.fuelCapacityGal);
  const route = { dock: getDock(run), waypoints: run.waypoints, destination: getDestination(run) };

  return (
    <Sheet
      title={run.destinationName}
      subtitle={formatRunTimes(run, today)}
      left={
        <HeaderButton label="Edit" accessibilityLabel="Edit Run" onPress={() => openEditor(run)} />
      }
    >
      <ScrollBody>
        <FloatPlanBanner run={run} />
        {listLegs(listRoutePoints(run)).some(doesLegCrossLand) && (
          <Banner
            severity="warning"
            title="The route crosses land"
            message="Time and fuel may be too low. Rivers and narrow inlets can also count as land."
            action={{ label: 'Add Waypoints', onPress: () => openEditor(run) }}
          />
        )}
        <RunForecast run={run} fuelPlan={fuelPlan} />
        <Section title="Distance and fuel" variant="plain">
          <StatGrid>
            <StatCell
              label="Round trip"
              {...formatQuantityParts('distance', calculateRoundTripNm(run))}
              detail={`From ${run.dockName}`}
            />
            <StatCell
              label="Running time"
              value={formatDuration(calculateRunningTimeMs(run))}
              detail={`At ${formatQuantity('speed', run.cruiseSpeedKt)}`}
            />
          </StatGrid>
          <Section>
            <FuelRow run={run} fuelPlan={fuelPlan} />
          </Section>
        </Section>
        <Section title="Before you go">
          <RunAreaRow run={run} />
          <FloatPlanRow run={run} />
        </Section>
        <RoutePreview route={route} />
        <DeleteRunButton run={run} />
      </ScrollBody>
    </Sheet>
  );
}

export function RunDetailScreen({ id }: { id: string }) {
  const run = useRecord('runs', id);
  return run ? <RunDetail run={run} /> : <MissingRecord recordType="run" />;
}

const styles = StyleSheet.create({
  forecast: { gap: 8 },
  part: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, gap: 8 },
});
