import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupItems } from '@domain/arrays';
import { capitalizeText } from '@domain/text/capitalizeText';
import { joinText, type OptionalText } from '@domain/text/joinText';
import type { ConditionsRequest } from '@/conditions/cache/conditionsState';
import { formatWindReading } from '@/conditions/calculations/conditionsText';
import { formatStatus } from '@/conditions/calculations/limits';
import { FOG_TEXT, THUNDER_TEXT, type Weather } from '@/conditions/calculations/weather';
import { LIMIT_STATUS_STYLES } from '@/conditions/components/severityColors';
import { MissingDataRow, UpdateStatus } from '@/conditions/components/UpdateStatus';
import { Badge } from '@/ui/Badge';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon, type IconName } from '@/ui/Icon';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import type { ThemeColor } from '@/ui/theme';
import type { Assessment, Visit } from './assessment';
import { formatRelativeDirection, formatWaves, UNCHECKED_ADVISORIES_TEXT } from './forecastText';
import { useAssessment } from './useSiteConditions';

type CautionProps = { weather: Weather; areAdvisoriesKnown: boolean };

/** The reasons for caution that do not change a status. */
export function CautionBadges({ weather, areAdvisoriesKnown }: CautionProps) {
  return (
    <>
      {weather.isThunderPossible && <Badge label={THUNDER_TEXT} icon="flash" color="warning" />}
      {weather.isFogPossible && <Badge label={FOG_TEXT} icon="weather-fog" color="warning" />}
      {!areAdvisoriesKnown && <Badge label={UNCHECKED_ADVISORIES_TEXT} color="warning" />}
    </>
  );
}

export function StatusBadges({ assessment }: { assessment: Assessment }) {
  return (
    <View style={styles.badges}>
      <Badge label={formatStatus(assessment)} {...LIMIT_STATUS_STYLES[assessment.status]} />
      {assessment.weather.windKt !== undefined && <CautionBadges {...assessment} />}
    </View>
  );
}

/** The present status of `visits`, for a list row. Renders nothing outside the forecast's range. */
export function VisitStatus({ visits }: { visits: readonly Visit[] }) {
  const { assessment, request } = useAssessment(visits);
  if (!assessment || request.states.length === 0) return null;
  if (assessment.status === 'noForecast' && request.status === 'loading') {
    return <Badge label="Checking the forecast…" />;
  }
  return <StatusBadges assessment={assessment} />;
}

type ReadingProps = { icon: IconName; label: string; text: string; color?: ThemeColor };

function Reading({ icon, label, text, color }: ReadingProps) {
  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.reading}>
      <Icon name={icon} size={20} color={color ?? 'secondaryText'} />
      <Text color={color} style={styles.readingText}>
        {capitalizeText(text)}
      </Text>
    </View>
  );
}

/** The status, then the worst wind and waves, then each advisory with its zones. */
export function AssessmentDetails({ assessment }: { assessment: Assessment }) {
  const { units } = useUnits();
  const { weather, advisories, windHeadingDeg, waveHeadingDeg } = assessment;
  const windDirection = formatRelativeDirection(weather.windFromDeg, windHeadingDeg);
  const waveDirection =
    !weather.isSheltered && formatRelativeDirection(weather.waveFromDeg, waveHeadingDeg);
  return (
    <View style={styles.details}>
      <StatusBadges assessment={assessment} />
      <Reading
        icon="weather-windy"
        label="Wind"
        text={joinText([formatWindReading(weather, units), windDirection], ', ')}
      />
      <Reading
        icon="waves"
        label="Waves"
        text={joinText([formatWaves(weather, units), waveDirection], ', ')}
      />
      {[...groupItems(advisories, ({ name }) => name)].map(([name, ranges]) => {
        const zoneNames = ranges.map(({ zoneName }) => zoneName);
        const text = `${name}: ${joinText(zoneNames, '; ')}`;
        return <Reading key={name} icon="alert" color="danger" label="Advisory" text={text} />;
      })}
    </View>
  );
}

/** A forecast that is only partly loaded would briefly read as incomplete. */
export function hasForecast({ states, status }: ConditionsRequest): boolean {
  const entries = states.map(({ entry }) => entry);
  return status === 'loading' ? entries.every(Boolean) : entries.some(Boolean);
}

/** A request for no tiles is that of a time beyond the forecast. */
export function MissingForecastRow({ request }: { request: ConditionsRequest }) {
  const emptyText =
    request.states.length === 0
      ? 'No forecast yet. It reaches seven days ahead.'
      : 'No forecast for these waters';
  return <MissingDataRow subject="the forecast" data={request} emptyText={emptyText} />;
}

type GuardProps = {
  request: ConditionsRequest;
  nowMs: number;
  notes?: OptionalText[];
  children: ReactNode;
};

/** Shows `children` above the forecast's age, or else says why there is no forecast. */
export function ForecastGuard({ request, nowMs, notes, children }: GuardProps) {
  if (!hasForecast(request)) {
    return (
      <Section>
        <MissingForecastRow request={request} />
      </Section>
    );
  }
  return (
    <View style={styles.sections}>
      {children}
      <UpdateStatus subject="the forecast" data={request} nowMs={nowMs} notes={notes} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  details: { gap: 8 },
  sections: { gap: 12 },
  reading: { flexDirection: 'row', gap: 8 },
  readingText: { flex: 1 },
});
