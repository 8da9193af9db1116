import { router } from 'expo-router';
import type { Boat } from '@domain/records/collections';
import { useEngines, useServiceSchedule } from '@/boats/boatRecords';
import { MeterAlerts } from '@/boats/components/BoatAlerts';
import { BoatSheet } from '@/boats/components/BoatSheet';
import { EngineHoursCell } from '@/boats/components/BoatStats';
import { PermissionPrompt } from '@/reminders/PermissionPrompt';
import { Button, IconButton } from '@/ui/Button';
import { useUnits } from '@/ui/hooks/useUnits';
import { ListHeader, NoRecords, RecordList } from '@/ui/List';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { calculateTotalCost, groupByTask } from '../serviceList';
import { listMissingStarterItems } from '../starterSchedule';
import { ServiceItemRow } from './ServiceItemRow';

function openItemEditor(boat: Boat) {
  router.navigate(`/service/edit?boatId=${boat.id}`);
}

function ServiceList({ boat }: { boat: Boat }) {
  const { formatQuantityParts } = useUnits();
  const engines = useEngines(boat);
  const schedule = useServiceSchedule(boat.id);
  const tasks = groupByTask(schedule);
  const totalCost = calculateTotalCost(tasks.flatMap(({ records }) => records));

  const header = (
    <ListHeader>
      <MeterAlerts boat={boat} />
      <StatGrid>
        {engines.map((engine) => (
          <EngineHoursCell key={engine.number} engine={engine} />
        ))}
        <StatCell label="Total cost" {...formatQuantityParts('money', totalCost)} />
      </StatGrid>
      <PermissionPrompt message="Get a reminder on this phone when service is due." />
    </ListHeader>
  );
  const starterButton = (
    <Button
      variant="plain"
      label="Use Outboard Starter Schedule"
      onPress={() => router.navigate(`/service/starter?boatId=${boat.id}`)}
    />
  );

  return (
    <RecordList
      data={tasks}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: task }) => <ServiceItemRow task={task} />}
      ListHeaderComponent={tasks.length > 0 ? header : null}
      ListFooterComponent={listMissingStarterItems(schedule).length > 0 ? starterButton : null}
      ListEmptyComponent={
        <NoRecords
          collection="serviceItems"
          icon="wrench"
          color="service"
          title="No service tasks yet"
          message="Add a task and its interval, and Saltmark reminds you when it’s due."
          action={{ label: 'Add Task', onPress: () => openItemEditor(boat) }}
        />
      }
    />
  );
}

export function ServiceScreen({ boatId }: { boatId?: string }) {
  return (
    <BoatSheet
      title="Service"
      boatId={boatId}
      renderLeft={(boat) => (
        <IconButton icon="plus" label="Add service task" onPress={() => openItemEditor(boat)} />
      )}
    >
      {(boat) => <ServiceList boat={boat} />}
    </BoatSheet>
  );
}
