import type { Position } from '@domain/geo';
import type { ConditionsRequest } from '@/conditions/cache/conditionsState';
import { MissingDataRow } from '@/conditions/components/ConditionsSection';
import { Chip, Chips } from '@/ui/Chips';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { listDayFilters } from '../dayFilters';
import type { BestTimes } from '../hooks/useBestTimes';
import { listNoWindowReasons } from '../windowText';
import { WindowRow } from './WindowRow';

const FOOTER_MESSAGE =
  'Wind and seas are the highest in each window. A guide only: forecasts change, and an advisory can still be issued for any day. Check again before you leave.';

type Props = {
  bestTimes: BestTimes;
  forecast: ConditionsRequest;
  position: Position;
  spotId?: string;
};

function DayChips({ bestTimes: { dayFilter, setDayFilter, time } }: Pick<Props, 'bestTimes'>) {
  return (
    <Chips>
      {listDayFilters(time.today).map((filter) => (
        <Chip
          key={filter.label}
          label={filter.label}
          isSelected={filter.label === dayFilter.label}
          onPress={() => setDayFilter(filter)}
        />
      ))}
    </Chips>
  );
}

function NoWindowRow({
  bestTimes: { dayFilter, selectedHours, limits },
}: Pick<Props, 'bestTimes'>) {
  const daysText = dayFilter.weekdays
    ? `on ${dayFilter.weekdays.join(' or ')}`
    : 'in these seven days';
  return (
    <Row icon="calendar-remove" iconColor="warning" title={`No window ${daysText}`}>
      <Text variant="caption">{listNoWindowReasons(selectedHours, limits).join('\n')}</Text>
    </Row>
  );
}

export function WindowsSection({ bestTimes, forecast, position, spotId }: Props) {
  const { windows, time, tide, tideStation, areAdvisoriesKnown } = bestTimes;
  const context = { position, spotId, timeZone: time.timeZone, areAdvisoriesKnown };
  const hasForecast = forecast.states.every(({ entry }) => entry);

  return (
    <Section
      title="Best windows"
      variant="plain"
      footer={windows.length > 0 ? FOOTER_MESSAGE : undefined}
    >
      {hasForecast && <DayChips bestTimes={bestTimes} />}
      <Section>
        {!hasForecast && (
          <MissingDataRow
            subject="the forecast"
            data={forecast}
            emptyText="No forecast for this point"
          />
        )}
        {hasForecast && windows.length === 0 && <NoWindowRow bestTimes={bestTimes} />}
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
    </Section>
  );
}
