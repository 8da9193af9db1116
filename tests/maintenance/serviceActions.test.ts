import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildBoatFields } from '@tests/support/recordFields';
import { addServiceItems, itemFormSchema, logService } from '@/maintenance/serviceActions';
import { calculateTotalCost } from '@/maintenance/serviceList';
import { updateProfile } from '@/store/profile';
import { getRecords, saveRecord } from '@/store/records';

const ITEMS = [{ task: 'Oil change', intervalHours: 100 }];

let store, requestPermission;

beforeEach(async () => {
  ({ store } = await signUpInMemory());
  requestPermission = jest.spyOn(store.services.notifications, 'requestPermission');
  await saveRecord(store, 'boats', 'boat-1', buildBoatFields());
});

test('only the first item asks for the notification permission', async () => {
  await addServiceItems(store, 'boat-1', ITEMS);
  await addServiceItems(store, 'boat-1', ITEMS);
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('the permission is not requested while reminders are off', async () => {
  await updateProfile(store, { areServiceRemindersEnabled: false });
  await addServiceItems(store, 'boat-1', ITEMS);
  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([
  [{}, 'Enter an interval in hours, days or both'],
  [{ intervalHours: 100, engineNumbers: [] }, 'An interval in hours needs an engine'],
])('the form refuses a task with %j', (values, message) => {
  const { error } = itemFormSchema.safeParse({ task: 'Oil change', ...values });
  expect(error.issues).toMatchObject([{ message }]);
});

test('an empty selection is rejected', async () => {
  await expect(addServiceItems(store, 'boat-1', [])).rejects.toThrow('Choose at least one task.');
});

test('a service that covers two items counts its cost once', async () => {
  await addServiceItems(store, 'boat-1', [...ITEMS, { task: 'Gear oil', intervalHours: 100 }]);
  const [item, otherItem] = getRecords(store, 'serviceItems');
  await logService(store, item.id, { doneAt: '2026-06-15', hours: 230, cost: 450 }, [otherItem.id]);

  expect(calculateTotalCost(getRecords(store, 'serviceRecords'))).toBe(450);
});
