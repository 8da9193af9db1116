import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { saveRecord, saveRecords, updateRecord } from '@/store/records';
import { fillField, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';

const ITEM_TEXTS = ['Bait', 'Ice', 'Net'];
const ROW_HEIGHT = 50;

let device;

async function openChecklist() {
  await renderApp(device, '/checklists');
  await pressButton(/Inshore/);
  await screen.findByLabelText('New item');
}

async function openEditMode() {
  await openChecklist();
  await pressButton('Edit');
  for (const handle of await screen.findAllByLabelText(/^Reorder /)) {
    fireEvent(handle, 'layout', { nativeEvent: { layout: { height: ROW_HEIGHT } } });
  }
}

function expectSequence(texts) {
  const listLabels = () =>
    screen.getAllByLabelText(/^Reorder /).map(({ props }) => props['aria-label']);
  return waitFor(() => expect(listLabels()).toEqual(texts.map((text) => `Reorder ${text}`)));
}

beforeEach(async () => {
  device = await signUpInMemory({
    timeMs: Date.parse('2027-03-01T17:00Z'),
    timeZone: 'America/New_York',
  });
  const items = ITEM_TEXTS.map((text, order) => ({
    id: text,
    fields: { checklistId: 'inshore', text, order, checked: false },
  }));
  await saveRecord(device.store, 'checklists', 'inshore', { kind: 'custom', title: 'Inshore' });
  await saveRecords(device.store, 'checklistItems', items);
});

test('dragging a handle past two rows moves its item below them', async () => {
  await openEditMode();

  fireGestureHandler(getByGestureTestId('Reorder Bait'), [
    { state: State.ACTIVE, translationY: 0 },
    { translationY: 2 * ROW_HEIGHT },
    { state: State.END },
  ]);

  await expectSequence(['Ice', 'Net', 'Bait']);
});

test('a drag that the system cancels moves nothing', async () => {
  await openEditMode();

  fireGestureHandler(getByGestureTestId('Reorder Bait'), [
    { state: State.ACTIVE, translationY: 0 },
    { translationY: 2 * ROW_HEIGHT },
    { state: State.CANCELLED },
  ]);
  // Writes are serialized, so a move would be stored before this edit.
  await updateRecord(device.store, 'checklistItems', 'Net', { text: 'Gaff' });

  await expectSequence(['Bait', 'Ice', 'Gaff']);
});

test.each([
  ['moveUp', ['Ice', 'Bait', 'Net']],
  ['moveDown', ['Bait', 'Net', 'Ice']],
])('the accessibility action %s moves an item by one row', async (actionName, expectedTexts) => {
  await openEditMode();

  fireEvent(screen.getByLabelText('Reorder Ice'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  await expectSequence(expectedTexts);
});

test('Undo returns a deleted item to its index', async () => {
  await openEditMode();
  await pressButton('Delete Ice');
  await expectSequence(['Bait', 'Net']);

  await pressButton('Undo');

  await expectSequence(ITEM_TEXTS);
});

test('Undo restores the checks that Reset cleared', async () => {
  await updateRecord(device.store, 'checklistItems', 'Ice', { checked: true });
  await openChecklist();
  await pressButton('Reset');

  await pressButton('Undo Reset');

  expect(await screen.findByRole('checkbox', { name: 'Ice', checked: true })).toBeOnTheScreen();
});

test('checking an item after Reset ends the offer to undo it', async () => {
  await updateRecord(device.store, 'checklistItems', 'Ice', { checked: true });
  await openChecklist();
  await pressButton('Reset');
  await screen.findByText('Undo Reset');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Bait' }));
  await screen.findByText('1 of 3 checked');
  await updateRecord(device.store, 'checklistItems', 'Bait', { checked: false });

  expect(await screen.findByRole('button', { name: 'Reset', disabled: true })).toBeOnTheScreen();
});

test('an expiry date 30 days away flags the item and its checklist', async () => {
  await openEditMode();
  await pressButton('Net');
  await pressButton('Add Expiry date');
  fireEvent(await screen.findByLabelText('Expiry date'), 'change', Date.parse('2027-03-31T12:00Z'));

  await pressButton('Save');

  expect(await screen.findByText('Expires in 30 days')).toBeOnTheScreen();
  await pressButton('Close');
  expect(await screen.findByText('1 expiring soon')).toBeOnTheScreen();
});

test('an item that cannot be saved stays in the field', async () => {
  await openChecklist();
  await fillField('New item', 'Gaff');
  device.services.storage.setFull(true);

  await pressButton('Add');

  expect(await screen.findByText('Couldn’t add the item')).toBeOnTheScreen();
  await pressDialogButton('OK');
  expect(await screen.findByDisplayValue('Gaff')).toBeOnTheScreen();
});

test('closing with a typed item asks first', async () => {
  await openChecklist();
  await fillField('New item', 'Gaff');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a new checklist opens after it is saved', async () => {
  await renderApp(device, '/checklists');
  await pressButton('Add checklist');
  await fillField('Title', 'Trailering');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Trailering' })).toBeOnTheScreen();
});

test('deleting a checklist returns to the list without it', async () => {
  await openEditMode();
  await pressButton('Rename or Delete Checklist');

  await pressButton('Delete Checklist');
  await pressDialogButton('Delete');

  expect(await screen.findByRole('heading', { name: 'Checklists' })).toBeOnTheScreen();
  expect(screen.queryByText('Inshore')).not.toBeOnTheScreen();
});

describe('two taps at one position', () => {
  async function tapButton(name, timeStamp) {
    const button = await screen.findByRole('button', { name, disabled: false });
    await act(async () =>
      fireEvent.press(button, { timeStamp, nativeEvent: { pageX: 30, pageY: 200 } }),
    );
  }

  test('delete one item if they are a double tap', async () => {
    await openEditMode();
    await tapButton('Delete Bait', 1000);
    await tapButton('Delete Ice', 1150);
    await expectSequence(['Ice', 'Net']);
  });

  test('delete two items if they are half a second apart', async () => {
    await openEditMode();
    await tapButton('Delete Bait', 2000);
    await tapButton('Delete Ice', 2500);
    await expectSequence(['Net']);
  });

  test('do not undo Reset if they are a double tap', async () => {
    await updateRecord(device.store, 'checklistItems', 'Bait', { checked: true });
    await openChecklist();
    await tapButton('Reset', 3000);
    await tapButton('Undo Reset', 3150);
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });
});
