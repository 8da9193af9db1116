import { Alert } from 'react-native';
import { createDialogs } from '@/adapters/device/dialogs';

jest.mock('react-native', () => ({ Alert: { alert: jest.fn() } }));

function showDialog() {
  const result = createDialogs().showDialog({
    title: 'Delete?',
    buttons: [
      { label: 'Delete', value: 'delete' },
      { label: 'Cancel', value: 'cancel', style: 'cancel' },
    ],
  });
  const [, , buttons, options] = Alert.alert.mock.lastCall;
  return { result, buttons, options };
}

test('resolves to the value of the pressed button', async () => {
  const { result, buttons } = showDialog();
  buttons.find(({ text }) => text === 'Delete').onPress();

  expect(await result).toBe('delete');
});

test('resolves to null when dismissed', async () => {
  const { result, options } = showDialog();
  options.onDismiss();

  expect(await result).toBeNull();
});

test('puts the cancel button first', () => {
  expect(showDialog().buttons.map(({ text }) => text)).toEqual(['Cancel', 'Delete']);
});
