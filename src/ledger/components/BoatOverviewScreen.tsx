import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import type { Boat } from '@domain/records/collections';
import { MISSING_VALUE } from '@domain/text/numberText';
import { useFuelLog, useServiceSchedule } from '@/boats/boatRecords';
import { formatBoatModel, formatEngines } from '@/boats/boatText';
import { FuelAlert, MeterAlerts } from '@/boats/components/BoatAlerts';
import { BoatLinks } from '@/boats/components/BoatLinks';
import { BoatListScreen } from '@/boats/components/BoatListScreen';
import { BoatStats } from '@/boats/components/BoatStats';
import { LargePhoto } from '@/boats/components/LargePhoto';
import { ServiceItemRow } from '@/maintenance/components/ServiceItemRow';
import { calculateTotalCost, groupByTask } from '@/maintenance/serviceList';
import { PaperRow } from '@/papers/components/PaperRow';
import { useExpiringPapers } from '@/papers/usePapers';
import { useAppStore } from '@/store/StoreContext';
import { useRecord, useRecords } from '@/store/useRecords';
import { Button } from '@/ui/Button';
import { Chip, Chips } from '@/ui/Chips';
import { showActionMenu } from '@/ui/dialogs';
import { useAction } from '@/ui/hooks/useAction';
import { useToday } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { shareBoatHistory } from '../historyDocument';
import { listNewEntryRoutes, useLedger } from '../ledgerEntries';
import { filterByPeriod, getYear } from '../ledgerTotals';
import { LedgerRow } from './LedgerRow';

const MAX_DUE_TASK_COUNT = 3;
const MAX_RECENT_ENTRY_COUNT = 4;

function DueSection({ boat }: { boat: Boat }) {
  const dueTasks = groupByTask(
    useServiceSchedule(boat.id).filter(({ due }) => ['overdue', 'dueSoon'].includes(due.status)),
  );
  const papers = useExpiringPapers().filter(({ boatId }) => boatId === boat.id);
  if (dueTasks.length + papers.length === 0) return null;

  const showAllAction = {
    label: `All ${dueTasks.length} Tasks`,
    onPress: () => router.navigate(`/service?boatId=${boat.id}`),
  };
  return (
    <Section title="Due" action={dueTasks.length > MAX_DUE_TASK_COUNT ? showAllAction : undefined}>
      {dueTasks.slice(0, MAX_DUE_TASK_COUNT).map((task) => (
        <ServiceItemRow key={task.item.id} task={task} />
      ))}
      {papers.map((paper) => (
        <PaperRow key={paper.id} paper={paper} />
      ))}
    </Section>
  );
}

function RecentSection({ boat }: { boat: Boat }) {
  const { formatQuantity } = useUnits();
  const entries = useLedger(boat);
  const year = getYear({ date: useToday() });
  const cost = calculateTotalCost(filterByPeriod(entries, year));
  return (
    <Section title="Recent">
      {entries.length === 0 && (
        <Row title="Nothing logged yet" subtitle="Add fuel, a repair or an expense above." />
      )}
      {entries.slice(0, MAX_RECENT_ENTRY_COUNT).map((entry) => (
        <LedgerRow key={entry.id} entry={entry} showsYear={getYear(entry) !== year} />
      ))}
      <Row
        title="Ledger and Costs"
        titleColor="action"
        subtitle={cost === undefined ? undefined : `${formatQuantity('money', cost)} in ${year}`}
        hasChevron
        onPress={() => router.navigate(`/ledger?boatId=${boat.id}`)}
      />
    </Section>
  );
}

function DetailsSection({ boat }: { boat: Boat }) {
  const { formatQuantity } = useUnits();
  return (
    <Section title="Details">
      <Row title="Length" value={formatQuantity('boatLength', boat.lengthFt)} />
      <Row title="Engines" value={formatEngines(boat)} />
      <Row title="Fuel capacity" value={formatQuantity('volume', boat.fuelCapacityGal)} />
      <Row title="Hull ID" value={boat.hullId ?? MISSING_VALUE} />
      <Row title="Registration" value={boat.registration ?? MISSING_VALUE} />
    </Section>
  );
}

function ShareHistoryButton({ boat }: { boat: Boat }) {
  const store = useAppStore();
  const sharePdf = (includesCosts: boolean) => shareBoatHistory(store, boat, { includesCosts });
  const share = useAction('Couldn’t share the history', () =>
    showActionMenu(store.services.dialogs, 'Share every service and repair as a PDF', [
      { label: 'With Costs', onPress: () => sharePdf(true) },
      { label: 'Without Costs', onPress: () => sharePdf(false) },
    ]),
  );
  return (
    <Button
      variant="secondary"
      icon="file-pdf-box"
      label="Share History"
      isPending={share.isPending}
      onPress={share.runAction}
    />
  );
}

function BoatSections({ boat }: { boat: Boat }) {
  const { fillUps } = useFuelLog(boat.id);
  return (
    <>
      <MeterAlerts boat={boat} />
      <FuelAlert fillUps={fillUps} />
      <DueSection boat={boat} />
      <BoatStats boat={boat} fillUps={fillUps} />
      <RecentSection boat={boat} />
      {!!boat.photoId && (
        <LargePhoto photoId={boat.photoId} accessibilityLabel="View boat photo" height={180} />
      )}
      <DetailsSection boat={boat} />
      <ShareHistoryButton boat={boat} />
      <Button
        variant="plain"
        label="Add Another Boat"
        onPress={() => router.navigate('/boats/edit')}
      />
    </>
  );
}

function BoatOverview({ boat }: { boat: Boat }) {
  // The sections read all of the boat's entries, so the sheet opens without waiting for them.
  const isOpening = useDeferredValue(false, true);
  const addChips = listNewEntryRoutes(boat.id).map(({ label, value }) => (
    <Chip
      key={label}
      icon="plus"
      label={label}
      accessibilityLabel={`Add ${label}`}
      onPress={() => router.navigate(value)}
    />
  ));

  return (
    <Sheet
      title={boat.name}
      subtitle={formatBoatModel(boat)}
      left={
        <HeaderButton label="Edit" onPress={() => router.navigate(`/boats/edit?id=${boat.id}`)} />
      }
      toolbar={<Chips>{addChips}</Chips>}
    >
      <ScrollBody>
        <BoatLinks boatId={boat.id} />
        {!isOpening && <BoatSections boat={boat} />}
      </ScrollBody>
    </Sheet>
  );
}

export function BoatOverviewScreen({ id }: { id: string }) {
  const boat = useRecord('boats', id);
  return boat ? <BoatOverview boat={boat} /> : <MissingRecord recordType="boat" />;
}

/** The overview of the user's only boat, or else the list of their boats. */
export function BoatsScreen() {
  const [boat, secondBoat] = useRecords('boats');
  return boat && !secondBoat ? <BoatOverview boat={boat} /> : <BoatListScreen />;
}
