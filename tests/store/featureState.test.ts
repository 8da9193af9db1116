import { defineFeatureState } from '@/store/featureState';
import { openDevice } from './storeDevice';

test('each store has one value of its own', async () => {
  const getState = defineFeatureState(() => ({}));
  const first = await openDevice();
  const second = await openDevice();

  expect(getState(first.store)).toBe(getState(first.store));
  expect(getState(first.store)).not.toBe(getState(second.store));
});
