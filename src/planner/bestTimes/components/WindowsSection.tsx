import type { Position } from '@domain/geo';
import type { ConditionsRequest } from '@/conditions/cache/conditionsState';
import { MissingDataRow } from '@/conditions/components/ConditionsSection';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import type { BestTimes } from '../hooks/useBestTimes';
import { listNoWindowReasons } from '../windowText';
import { WindowRow } from './WindowRow';

const GUIDANCE =
  'Wind and seas are the highest in each window. A guide only: forecasts change, and an advisory can still be issued for any day. Check again before you leave.';

type Props = {
  bestTimes: BestTimes;
  forecast: ConditionsRequest;
  position: Position;
  spotId?: string;
};

export function WindowsSection({ bestTimes, forecast, position, spotId }: Props) {
  const { hours, windows, limits, time, tide, tideStation, areAdvisoriesKnown } = bestTimes;
  const context = { position, spotId, timeZone: time.timeZone, areAdvisoriesKnown };
  const hasForecast = forecast.states.every(({ entry }) => entry);

  return (
    <Section title="Best windows" footer={windows.length > 0 ? GUIDANCE : undefined}>
      {!hasForecast && (
        <MissingDataRow
          subject="the forecast"
          data={forecast}
          emptyText="No forecast for this point"
        />
      )}
      {hasForecast && windows.length === 0 && (
        <Row icon="calendar-remove" iconColor="warning" title="No window in these seven days">
          <Text variant="caption">{listNoWindowReasons(hours, limits).join('\n')}</Text>
        </Row>
      )}
      {windows.map((window, index) => (
        <WindowRow key={window.startMs} window={window} rank={index + 1} context={context} />
      ))}
      {windows.length > 0 && !tide.prediction && (
        <MissingDataRow
          subject="the tide"
          data={tide}
          emptyText={tideStation ? 'No tide prediction for these days' : 'No tide station nearby'}
        />
      )}
    </Section>
  );
}
