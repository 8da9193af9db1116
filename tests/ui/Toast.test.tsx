import { act, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { buildUser } from '@tests/store/storeDevice';
import { emitEvent } from '@/store/events';
import { openSession } from '@/store/session';
import { ToastOutlet, useToast } from '@/ui/Toast';
import { pressControl, renderUi } from './renderUi';

const MESSAGE = 'Redfish logged';

function ToastScreen({ onRender }) {
  onRender(useToast());
  return (
    <>
      <ToastOutlet />
      <View testID="sheet">
        <ToastOutlet />
      </View>
    </>
  );
}

let store, showToast;

beforeEach(async () => {
  const onRender = jest.fn();
  store = await renderUi(<ToastScreen onRender={onRender} />);
  [showToast] = onRender.mock.lastCall;
});

function showUndoToast(onPress = () => {}) {
  return act(async () => showToast({ message: MESSAGE, actions: [{ label: 'Undo', onPress }] }));
}

const switchAccount = () => act(() => openSession(store, buildUser('user-2')));

test('only the most recently mounted outlet draws the toast', async () => {
  await showUndoToast();
  expect(screen.getAllByText(MESSAGE)).toHaveLength(1);
  expect(within(screen.getByTestId('sheet')).getByText(MESSAGE)).toBeVisible();
});

test('an action runs and dismisses the toast', async () => {
  const onUndo = jest.fn();
  await showUndoToast(onUndo);
  await pressControl('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('an account switch dismisses the toast', async () => {
  await showUndoToast();
  await switchAccount();
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('work that the previous account started cannot show a toast', async () => {
  await switchAccount();
  await showUndoToast();
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('opening an editor dismisses a toast whose action could replace it', async () => {
  await showUndoToast();
  await act(async () => emitEvent(store, 'editorOpen'));
  expect(screen.queryByText(MESSAGE)).toBeNull();
});
