import * as logger from 'firebase-functions/logger';
import {
  createObservation,
  formatReminder,
  getCycleKey,
  getReminderTimeMs,
  isSameReminder,
} from '@domain/maintenance/serviceReminders';
import {
  calculateServiceSchedule,
  getServiceTimeZone,
  type ScheduleEntry,
} from '@domain/maintenance/serviceSchedule';
import { getLocalDate } from '@domain/time/localDates';
import type { PushGateway } from './pushGateway';
import type { UserRecords } from './readUserRecords';
import type { CheckResult, Delivery } from './reminderQueue';

/** Pushes to each device that has had neither this push nor the equivalent local notification. */
async function pushToDevices(
  pushGateway: PushGateway,
  devices: UserRecords['pushTokens'],
  entry: ScheduleEntry,
  previous: Delivery | undefined,
): Promise<Pick<Delivery, 'isComplete' | 'remindedTokens'>> {
  const { cycleId } = entry.due;
  const cycleKeys = [cycleId, getCycleKey(cycleId, entry.engine?.number)];
  const { title, body } = formatReminder(entry, 'overdue');
  const remindedTokens = new Set(previous?.remindedTokens);
  for (const { token, remindedCycleIds } of devices) {
    if (remindedCycleIds?.split(' ').some((key) => cycleKeys.includes(key)))
      remindedTokens.add(token);
  }

  async function pushToToken(token: string): Promise<void> {
    if (remindedTokens.has(token)) return;
    try {
      await pushGateway.send(token, title, body);
      remindedTokens.add(token);
    } catch (error) {
      logger.warn(`Pushing the reminder of service item ${entry.item.id} failed`, error);
    }
  }

  // A reinstalled app has a new device id, but can keep its token.
  const tokens = [...new Set(devices.map(({ token }) => token))];
  await Promise.all(tokens.map(pushToToken));
  const isComplete = tokens.every((token) => remindedTokens.has(token));
  return { isComplete, remindedTokens: isComplete ? [] : [...remindedTokens] };
}

/** Drops the delivery of an item that is no longer overdue, so that it can push again. */
export async function pushOverdueItems(
  pushGateway: PushGateway,
  records: UserRecords,
  previousDeliveries: Delivery[],
  nowMs: number,
): Promise<CheckResult> {
  const { profile, pushTokens } = records;
  const timeZone = getServiceTimeZone(profile);
  const today = getLocalDate(nowMs, timeZone);
  const canPush = profile.areServiceRemindersEnabled && pushTokens.length > 0;

  const overdueEntries: ScheduleEntry[] = [];
  const upcomingTimesMs: number[] = [];
  for (const entry of calculateServiceSchedule(records, today)) {
    const timeMs = getReminderTimeMs(entry.due, 'overdue', timeZone);
    if (timeMs === undefined) continue;
    if (timeMs <= nowMs) overdueEntries.push(entry);
    else upcomingTimesMs.push(timeMs);
  }

  async function advanceDelivery(entry: ScheduleEntry): Promise<Delivery | undefined> {
    const itemId = entry.item.id;
    const previous = previousDeliveries.find(
      (delivery) => delivery.itemId === itemId && isSameReminder(entry, delivery.observation),
    );
    const needsPush = canPush && !previous?.isComplete;
    const progress = needsPush
      ? await pushToDevices(pushGateway, pushTokens, entry, previous)
      : previous;
    return progress && { ...progress, itemId, observation: createObservation(entry, today) };
  }

  const results = await Promise.all(overdueEntries.map(advanceDelivery));
  const deliveries = results.filter((delivery) => delivery !== undefined);
  if (!canPush) return { deliveries, checkAt: null };
  if (deliveries.some(({ isComplete }) => !isComplete)) return { deliveries, checkAt: nowMs };
  return { deliveries, checkAt: upcomingTimesMs.length > 0 ? Math.min(...upcomingTimesMs) : null };
}
