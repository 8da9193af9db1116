import { router, type Href } from 'expo-router';
import { useMemo, useState } from 'react';
import { formatHours, getEventHours } from '@domain/boats/engineHours';
import { findRemainingConflict, type EngineLog } from '@domain/boats/engineLog';
import { findUnconfirmedFillUp, type FillUp } from '@domain/boats/fuelLog';
import type { EngineEvent } from '@domain/boats/meterEvents';
import type { Boat } from '@domain/records/collections';
import { formatInstantDate } from '@domain/time/timeText';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { useAction } from '@/ui/hooks/useAction';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { confirmPresentHours } from '../boatActions';
import { useEngines } from '../boatRecords';
import { EVENT_NAMES, formatMeterConflict } from '../boatText';
import { saveFuelCoverage } from '../fuelActions';
import { FuelCoveragePicker } from './FuelCoveragePicker';

function getEditorHref(event: EngineEvent, boat: Boat, { newMeters }: EngineLog): Href {
  const { collection, id } = event.source;
  if (collection === 'trips') return `/trips/detail?id=${id}`;
  if (collection === 'serviceRecords') return `/service/log?id=${id}`;
  const isNewMeter = newMeters.some(({ source }) => source.id === id);
  return isNewMeter ? `/boats/meter?id=${id}` : `/boats/edit?id=${boat.id}`;
}

function MeterConflictAlert({ boat, engine }: { boat: Boat; engine: EngineLog }) {
  const store = useAppStore();
  const timeZone = usePhoneTimeZone();
  const conflict = useMemo(() => findRemainingConflict(engine), [engine]);
  const confirmation = useAction('Couldn’t save the hours', () =>
    confirmPresentHours(store, boat.id, engine),
  );
  if (!conflict) return null;

  const events = [conflict.earlier, conflict.event].filter((event) => event !== undefined);
  return (
    <Section variant="plain">
      <Banner
        severity="warning"
        title="Check the engine hours"
        message={formatMeterConflict(conflict, engine, timeZone)}
        action={{
          label: `${formatHours(engine.meterHours)} Is Right`,
          onPress: confirmation.runAction,
        }}
      />
      <Section>
        {events.map((event) => (
          <Row
            key={event.source.id}
            title={`Open the ${EVENT_NAMES[event.kind]}`}
            subtitle={formatInstantDate(event.occurredAt, timeZone)}
            value={formatHours(getEventHours(event))}
            hasChevron
            onPress={() => router.navigate(getEditorHref(event, boat, engine))}
          />
        ))}
      </Section>
    </Section>
  );
}

/** Shows the first reading of each engine that cannot be right. */
export function MeterAlerts({ boat }: { boat: Boat }) {
  return useEngines(boat).map((engine) => (
    <MeterConflictAlert key={engine.number} boat={boat} engine={engine} />
  ));
}

/** Asks which trips a fill-up covers, if they have changed or its editor could not ask. */
export function FuelAlert({ fillUps }: { fillUps: readonly FillUp[] }) {
  const store = useAppStore();
  const timeZone = usePhoneTimeZone();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveAnswer = useAction('Couldn’t save your answer', (fillUp: FillUp, tripCount: number) =>
    saveFuelCoverage(store, fillUp, tripCount),
  );

  const fillUp = findUnconfirmedFillUp(fillUps);
  if (!fillUp) return null;
  const dateText = formatInstantDate(fillUp.fill.timeMs, timeZone);
  return (
    <>
      <Banner
        severity="warning"
        message={`Which trips burned the fuel you added on ${dateText}? Until you choose, it’s left out of economy and range.`}
        action={{ label: 'Choose Trips', onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen && (
        <FuelCoveragePicker
          entries={fillUp.entries}
          onSelect={(tripCount) => saveAnswer.runAction(fillUp, tripCount)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
