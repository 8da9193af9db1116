import { act, screen } from '@testing-library/react-native';
import { buildUser } from '@tests/store/storeDevice';
import { emitEvent } from '@/store/events';
import { openSession } from '@/store/session';
import { ToastOutlet, useToast } from '@/ui/Toast';
import { renderUi } from './renderUi';

const TOAST = { message: 'Redfish logged' };

function ToastScreen({ onRender }) {
  onRender(useToast());
  return <ToastOutlet />;
}

async function renderFirstAccount() {
  const onRender = jest.fn();
  const store = await renderUi(<ToastScreen onRender={onRender} />);
  const [showToast] = onRender.mock.calls[0];
  return { showToast, switchAccount: () => act(() => openSession(store, buildUser('user-2'))) };
}

test('an account switch dismisses the toast', async () => {
  const { showToast, switchAccount } = await renderFirstAccount();
  await act(async () => showToast(TOAST));
  const message = screen.getByText(TOAST.message);
  await switchAccount();
  expect(message).not.toBeOnTheScreen();
});

test('work that the previous account started cannot show a toast', async () => {
  const { showToast, switchAccount } = await renderFirstAccount();
  await switchAccount();
  await act(async () => showToast(TOAST));
  expect(screen.queryByText(TOAST.message)).toBeNull();
});

test('opening an editor dismisses a toast whose action could replace it', async () => {
  const onRender = jest.fn();
  const store = await renderUi(<ToastScreen onRender={onRender} />);
  const [showToast] = onRender.mock.lastCall;
  await act(async () => showToast({ ...TOAST, actions: [{ label: 'Edit', onPress() {} }] }));
  const editButton = screen.getByRole('button', { name: 'Edit' });
  await act(async () => emitEvent(store, 'editorOpen'));
  expect(editButton).not.toBeOnTheScreen();
});
