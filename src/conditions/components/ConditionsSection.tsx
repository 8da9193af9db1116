import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { OptionalText } from '@domain/text/joinText';
import type { ButtonAction } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { useTheme } from '@/ui/theme/useTheme';
import type { ConditionsRequest } from '../cache/conditionsState';
import { RetryButton, UpdateStatus } from './UpdateStatus';

type SectionProps = {
  title: string;
  data: ConditionsRequest;
  nowMs: number;
  /** Defaults to the source name of each entry. */
  sources?: OptionalText[];
  notes?: OptionalText[];
  action?: ButtonAction;
  children: ReactNode;
};

/** The source of a tide or a current for which the phone has no official prediction. */
export const COMPUTED_SOURCE = 'Computed on your phone from NOAA data';

/** A card of rows, above the age and source of its data. */
export function ConditionsSection(props: SectionProps) {
  const { title, data, nowMs, notes = [], action, children } = props;
  const entries = data.states.flatMap(({ entry }) => entry ?? []);
  const sources = props.sources ?? entries.map((entry) => entry.source);
  return (
    <View style={styles.section}>
      <Section title={title} action={action}>
        {children}
      </Section>
      {(entries.length > 0 || sources.some(Boolean)) && (
        <UpdateStatus subject={title} data={data} nowMs={nowMs} notes={[...sources, ...notes]} />
      )}
    </View>
  );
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
  section: { gap: 8 },
});
