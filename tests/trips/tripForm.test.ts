import { createTripFormSchema } from '@/trips/tripForm';

const schema = createTripFormSchema({ entries: [] }, { id: 'trip-1', createdAt: 0 });

test.each([
  [{ endAt: 999 }, 'endAt', 'The trip can’t end before it starts'],
  [{ startHours2: 85, endHours2: 84 }, 'endHours2', 'End hours can’t be less than start hours'],
])('%j is refused at %s', (values, fieldName, message) => {
  const { error } = schema.safeParse({ boatId: 'boat-1', startAt: 1000, endAt: 2000, ...values });
  expect(error.issues).toMatchObject([{ path: [fieldName], message }]);
});
