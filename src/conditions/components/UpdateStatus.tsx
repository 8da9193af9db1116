import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import {
  combineRequests,
  type ConditionsRequest,
  type ConditionsStatus,
} from '../cache/conditionsState';

type Props = {
  /** Names the part in the label of its retry button. */
  subject: string;
  data: ConditionsRequest;
  nowMs: number;
  /** Completes "Couldn’t update" when `data` combines several requests. */
  failedParts?: string[];
  notes?: OptionalText[];
};

const STATUS_TEXTS: Record<ConditionsStatus, string | undefined> = {
  loading: 'Refreshing…',
  offline: 'Offline',
  failed: 'Couldn’t update',
  ready: undefined,
};

/** Also offered offline, because a phone can report no connection while it has one. */
export function RetryButton({ subject, data }: Pick<Props, 'subject' | 'data'>) {
  if (data.status === 'loading' || data.status === 'ready') return null;
  return (
    <Button
      variant="plain"
      label="Try Again"
      accessibilityLabel={`Try Again: ${subject}`}
      onPress={data.retry}
    />
  );
}

/** States the age of the oldest entry, and why it is not newer. */
export function UpdateStatus({ subject, data, nowMs, failedParts = [], notes = [] }: Props) {
  const fetchTimesMs = data.states.flatMap(({ entry }) => entry?.fetchedAt ?? []);
  const age = fetchTimesMs.length > 0 && `Updated ${formatAge(Math.min(...fetchTimesMs), nowMs)}`;
  const isStale = data.status === 'offline' || data.status === 'failed';
  const statusText = joinText(
    [STATUS_TEXTS[data.status], data.status === 'failed' && failedParts.join(', ')],
    ' ',
  );
  return (
    <View style={styles.row}>
      <Text variant="caption" color={isStale ? 'warning' : undefined} style={styles.text}>
        {joinText([statusText, age, ...notes])}
      </Text>
      <RetryButton subject={subject} data={data} />
    </View>
  );
}

type CombinedProps = {
  /** Keyed by the name that users see. */
  requests: Record<string, ConditionsRequest> & { forecast: ConditionsRequest };
  nowMs: number;
};

/** One line and one Try Again for a screen's requests. The age is that of the forecast. */
export function CombinedUpdateStatus({ requests, nowMs }: CombinedProps) {
  const data = { ...combineRequests(...Object.values(requests)), states: requests.forecast.states };
  const failedParts = Object.keys(requests).filter((name) => requests[name]?.status === 'failed');
  return <UpdateStatus subject="conditions" data={data} nowMs={nowMs} failedParts={failedParts} />;
}

type MissingDataProps = {
  /** Completes "Loading …", for example "the tide". */
  subject: string;
  data: ConditionsRequest;
  /** Shown when the data is up to date and has nothing for this point. */
  emptyText: string;
};

/** Replaces a section's content, and says why there is none. */
export function MissingDataRow({ subject, data, emptyText }: MissingDataProps) {
  const { colors } = useTheme();
  // A section with an entry has its retry button in the footer.
  const hasEntry = data.states.some(({ entry }) => entry);
  switch (data.status) {
    case 'loading':
      return (
        <Row
          leading={<ActivityIndicator color={colors.secondaryText} />}
          title={`Loading ${subject}…`}
          titleColor="secondaryText"
        />
      );
    case 'offline':
      return (
        <Row
          leading={<Icon name="cloud-off-outline" color="secondaryText" />}
          title="Not available offline"
          subtitle={`Reconnect to load ${subject}.`}
          trailing={!hasEntry && <RetryButton subject={subject} data={data} />}
        />
      );
    case 'failed':
      return (
        <Row
          leading={<Icon name="alert-circle-outline" color="warning" />}
          title={`Couldn’t load ${subject}`}
          trailing={!hasEntry && <RetryButton subject={subject} data={data} />}
        />
      );
    case 'ready':
      return <Row title={emptyText} titleColor="secondaryText" />;
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4 },
  text: { flex: 1 },
});
