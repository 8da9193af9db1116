import { signUpInMemory } from '@dev/devices/memoryDevice';
import { getLayerState, PRESENT_TIME, updateLayerState } from '@/conditions/layers/layerState';
import { layerSelectionState, updateLayerSelection } from '@/home/layers/layerSelection';

const FORECAST_TIME = { selectedTimeMs: Date.parse('2027-06-07T12:00Z') };

test.each([
  ['chlorophyll', 'sst', { imageDate: '2027-06-02' }, PRESENT_TIME],
  ['wind', 'sst', FORECAST_TIME, PRESENT_TIME],
  ['wind', 'waves', FORECAST_TIME, FORECAST_TIME],
])('a change from %s to %s turns the time %j into %j', async (fromId, toId, time, expectedTime) => {
  const { store } = await signUpInMemory();
  await updateLayerSelection(store, { oceanLayer: fromId });
  updateLayerState(store, time);

  await updateLayerSelection(store, { oceanLayer: toId });

  expect(getLayerState(store)).toMatchObject(expectedTime);
});

test('the selection of release 1.0 is kept', () => {
  const storedSelection = {
    oceanLayer: null,
    showsBreaks: true,
    breakSensitivity: 'high',
    showsWrecks: true,
    showsSpots: false,
    showsCatches: false,
  };
  expect(layerSelectionState.schema.parse(storedSelection)).toMatchObject(storedSelection);
});
