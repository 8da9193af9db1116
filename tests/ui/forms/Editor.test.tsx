import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { ExpoRoot, router, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { z } from 'zod';
import { DAY_MS } from '@domain/durations';
import { catchFields } from '@domain/records/catches';
import { checklistItemFields } from '@domain/records/checklists';
import { tripFields } from '@domain/records/trips';
import { StorageError } from '@/store/errors';
import { Button } from '@/ui/Button';
import { SegmentedField, SelectField, SwitchField } from '@/ui/forms/ChoiceFields';
import { DateField, DateTimeField } from '@/ui/forms/DateFields';
import { Editor } from '@/ui/forms/Editor';
import { NumberField } from '@/ui/forms/NumberField';
import { TextField } from '@/ui/forms/TextField';
import { useEditor } from '@/ui/forms/useEditor';
import { InvalidLink } from '@/ui/navigation/NotFound';
import { getScreenOptions } from '@/ui/navigation/presentation';
import { latParam, useRouteParams } from '@/ui/navigation/routeParams';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN } from '@/ui/theme';
import { pressControl, renderUi } from '../renderUi';

const catchSchema = catchFields
  .pick({
    species: true,
    weightLb: true,
    bait: true,
    spotId: true,
    disposition: true,
    isPersonalBest: true,
  })
  .extend(checklistItemFields.pick({ expiresOn: true }).shape);

const hoursSchema = tripFields
  .pick({ startHours: true, endHours: true })
  .refine((trip) => trip.endHours >= trip.startHours, {
    path: ['endHours'],
    message: 'End is before start',
  });

function CatchForm({ defaultValues, ...editorProps }) {
  const editor = useEditor({
    schema: catchSchema,
    defaultValues: { species: 'Redfish', isPersonalBest: false, ...defaultValues },
  });
  return (
    <Editor editor={editor} title="Edit Catch" {...editorProps}>
      <TextField editor={editor} name="species" label="Species" />
      <NumberField editor={editor} name="weightLb" label="Weight" quantity="weight" />
      <TextField
        editor={editor}
        name="bait"
        label="Bait"
        suggestions={['Live shrimp', 'Pinfish']}
      />
      <SelectField
        editor={editor}
        name="spotId"
        label="Spot"
        options={[{ value: 'spot-1', label: 'Skyway' }]}
      />
      <SegmentedField
        editor={editor}
        name="disposition"
        label="Outcome"
        options={[{ value: 'kept', label: 'Kept' }]}
      />
      <SwitchField editor={editor} name="isPersonalBest" label="Personal best" />
      <DateField editor={editor} name="expiresOn" label="Expiry" />
      <Button label="Copy weight" onPress={() => editor.setValue('weightLb', 4)} />
    </Editor>
  );
}

function HoursForm(editorProps) {
  const editor = useEditor({
    schema: hoursSchema,
    defaultValues: { startHours: 110, endHours: 104 },
  });
  return (
    <Editor editor={editor} title="Edit Trip" {...editorProps}>
      <NumberField editor={editor} name="startHours" label="Start" quantity="engineHours" />
      <NumberField editor={editor} name="endHours" label="End" quantity="engineHours" />
    </Editor>
  );
}

const NOON_MS = Date.parse('2027-01-07T12:00-05:00');

function TimeForm(editorProps) {
  const [timeZone, setTimeZone] = useState('America/New_York');
  const editor = useEditor({
    schema: catchFields.pick({ caughtAt: true }),
    defaultValues: { caughtAt: NOON_MS },
  });
  return (
    <Editor editor={editor} title="Edit Catch" {...editorProps}>
      <DateTimeField
        editor={editor}
        name="caughtAt"
        label="Caught"
        timeZone={timeZone}
        maxTimeMs={NOON_MS}
      />
      <Button label="Move to Hawaii" onPress={() => setTimeZone('Pacific/Honolulu')} />
    </Editor>
  );
}

async function openRoute(Screen, { query = '', units = 'imperial' } = {}) {
  const routes = {
    _layout: () => <Stack screenOptions={({ route }) => getScreenOptions(route.name)} />,
    index: () => <Text>Map</Text>,
    '(editor)/edit': Screen,
  };
  await renderUi(<ExpoRoot context={getMockContext(routes)} location="/" />, { units });
  await act(async () => router.push(`/edit${query}`));
}

async function openEditor({ Form = CatchForm, units, onSave = jest.fn(), ...formProps } = {}) {
  await openRoute(() => <Form {...formProps} onSave={onSave} />, { units });
  return onSave;
}

const typeText = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

async function saveAndGetValues(onSave) {
  await pressControl('Save');
  return onSave.mock.lastCall[0];
}

describe('saving', () => {
  test('a successful save closes the editor without a confirmation', async () => {
    await openEditor();
    await typeText('Species', 'Snook');
    await pressControl('Save');
    expect(screen.getByText('Map')).toBeVisible();
  });

  test('a double tap saves once', async () => {
    const onSave = await openEditor();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(onSave).toHaveBeenCalledTimes(1);
  });

  test('a tap after the save has finished does not save again', async () => {
    const onSave = await openEditor({ onSaved: () => {} });
    await pressControl('Save');
    await pressControl('Save');
    expect(onSave).toHaveBeenCalledTimes(1);
  });

  test('a failed save is shown and keeps the typed values', async () => {
    await openEditor({ onSave: () => Promise.reject(new StorageError('SQLITE_FULL')) });
    await typeText('Weight', '8.2');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('8.2');
  });

  test.each([
    ['Weight', '0', 'Weight must be between 0.01 and 2,000 lb'],
    ['Weight', '8.2abc', 'Weight must be a number'],
    ['Weight', '1,200', /Type 1200 or 1\.2/],
    ['Species', '  ', 'Species is required'],
    ['Bait', 'x'.repeat(61), 'Bait must be 60 characters or fewer'],
  ])('%s %j blocks the save with a message', async (label, text, expected) => {
    const onSave = await openEditor();
    await typeText(label, text);
    await pressControl('Save');
    expect(screen.getByRole('alert', { name: expected })).toBeVisible();
    expect(onSave).not.toHaveBeenCalled();
  });

  test('a corrected value is saved after a refused save', async () => {
    const onSave = await openEditor();
    await typeText('Weight', '0');
    await pressControl('Save');
    await typeText('Weight', '8.2');
    expect(await saveAndGetValues(onSave)).toMatchObject({ weightLb: 8.2 });
  });

  test('a refused save scrolls to the invalid field', async () => {
    await openEditor();
    View.prototype.measureLayout.mockImplementationOnce((_parent, onSuccess) => onSuccess(0, 500));
    await typeText('Weight', '0');
    await pressControl('Save');
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 500 - SCREEN_MARGIN });
  });

  test('correcting one field clears an error that it caused in another', async () => {
    await openEditor({ Form: HoursForm });
    await pressControl('Save');
    expect(screen.getByText('End is before start')).toBeVisible();
    await typeText('Start', '100');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('fields', () => {
  test('text is saved trimmed but shown as typed', async () => {
    const onSave = await openEditor();
    await typeText('Species', ' Red drum ');
    expect(screen.getByLabelText('Species')).toHaveProp('value', ' Red drum ');
    expect(await saveAndGetValues(onSave)).toMatchObject({ species: 'Red drum' });
  });

  test('a cleared field is saved as undefined', async () => {
    const onSave = await openEditor({ defaultValues: { weightLb: 8.2 } });
    await typeText('Weight', '');
    expect(await saveAndGetValues(onSave)).toHaveProperty('weightLb', undefined);
  });

  test('an untouched metric field keeps its exact stored value', async () => {
    const onSave = await openEditor({ units: 'metric', defaultValues: { weightLb: 8.2 } });
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('3.72');
    expect(await saveAndGetValues(onSave)).toMatchObject({ weightLb: 8.2 });
  });

  test('retyping the initial metric text keeps the exact stored value', async () => {
    const onSave = await openEditor({ units: 'metric', defaultValues: { weightLb: 8.2 } });
    await typeText('Weight', '3.7');
    await typeText('Weight', '3.72');
    expect(await saveAndGetValues(onSave)).toMatchObject({ weightLb: 8.2 });
  });

  test('kilograms with a decimal comma are stored as pounds', async () => {
    const onSave = await openEditor({ units: 'metric' });
    await typeText('Weight', '3,5');
    expect((await saveAndGetValues(onSave)).weightLb).toBeCloseTo(7.71618, 5);
  });

  test('a value set by the screen replaces typed text', async () => {
    await openEditor();
    await typeText('Weight', '9');
    await pressControl('Copy weight');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('4');
  });

  test('a suggestion fills its field', async () => {
    await openEditor();
    await typeText('Bait', 'shr');
    await pressControl('Live shrimp');
    expect(screen.getByLabelText('Bait')).toHaveDisplayValue('Live shrimp');
  });

  test('a select field saves the value of the chosen option', async () => {
    const onSave = await openEditor();
    await pressControl('Spot');
    await pressControl('Skyway', 'radio');
    expect(await saveAndGetValues(onSave)).toMatchObject({ spotId: 'spot-1' });
  });

  test('pressing the selected segment clears an optional field', async () => {
    const onSave = await openEditor({ defaultValues: { disposition: 'kept' } });
    await pressControl('Kept', 'radio');
    expect(await saveAndGetValues(onSave)).toHaveProperty('disposition', undefined);
  });

  test('a switch saves a boolean', async () => {
    const onSave = await openEditor();
    await fireEventAsync(
      screen.getByRole('switch', { name: 'Personal best' }),
      'valueChange',
      true,
    );
    expect(await saveAndGetValues(onSave)).toMatchObject({ isPersonalBest: true });
  });

  test('a date picked in the evening is saved as the local date', async () => {
    const onSave = await openEditor();
    await pressControl('Add Expiry');
    await fireEventAsync(
      screen.getByLabelText('Expiry'),
      'change',
      Date.parse('2027-03-01T23:00-05:00'),
    );
    expect(await saveAndGetValues(onSave)).toMatchObject({ expiresOn: '2027-03-01' });
  });

  test('an optional date can be cleared', async () => {
    const onSave = await openEditor({ defaultValues: { expiresOn: '2027-03-01' } });
    await pressControl('Clear Expiry');
    expect(await saveAndGetValues(onSave)).toHaveProperty('expiresOn', undefined);
  });
});

describe('a date and time', () => {
  let onSave;

  /** Applies the maximum, as the platform's picker does. */
  function pickTime(label, timeText) {
    const picker = screen.getByLabelText(label);
    const timeMs = Math.min(Date.parse(timeText), picker.props.maxTimeMs ?? Infinity);
    return fireEventAsync(picker, 'change', timeMs);
  }

  beforeEach(async () => {
    onSave = await openEditor({ Form: TimeForm });
  });

  test('11:15 pm is kept when an earlier date is chosen afterwards', async () => {
    await pickTime('Caught time', '2027-01-07T23:15-05:00');
    const previousDayMs = screen.getByLabelText('Caught date').props.timeMs - DAY_MS;
    await pickTime('Caught date', new Date(previousDayMs).toISOString());
    expect(await saveAndGetValues(onSave)).toEqual({
      caughtAt: Date.parse('2027-01-06T23:15-05:00'),
    });
  });

  test('a time that is left in the future blocks the save', async () => {
    await pickTime('Caught time', '2027-01-07T23:15-05:00');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
    expect(onSave).not.toHaveBeenCalled();
  });

  test('a typed time stays as typed in another zone', async () => {
    await pickTime('Caught time', '2027-01-07T06:30-05:00');
    await pressControl('Move to Hawaii');
    expect(await saveAndGetValues(onSave)).toEqual({
      caughtAt: Date.parse('2027-01-07T06:30-10:00'),
    });
  });

  test('the default time stays the same instant in another zone', async () => {
    await pressControl('Move to Hawaii');
    expect(await saveAndGetValues(onSave)).toEqual({ caughtAt: NOON_MS });
  });
});

describe('leaving', () => {
  test('Cancel closes an unchanged editor at once', async () => {
    await openEditor();
    await pressControl('Cancel');
    expect(screen.getByText('Map')).toBeVisible();
  });

  test('Keep Editing refuses a back navigation and keeps the text', async () => {
    await openEditor();
    await typeText('Species', 'Snook');
    await act(async () => router.back());
    await pressControl('Keep Editing');
    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Snook');
  });

  test('Discard closes a changed editor without saving', async () => {
    const onSave = await openEditor();
    await typeText('Weight', 'abc');
    await pressControl('Cancel');
    await pressControl('Discard');
    expect(screen.getByText('Map')).toBeVisible();
    expect(onSave).not.toHaveBeenCalled();
  });

  test('deletion waits for a confirmation that names the record', async () => {
    const onDelete = jest.fn();
    await openEditor({ deletion: { label: 'Delete Catch', recordName: 'Redfish', onDelete } });
    fireEvent.press(screen.getByRole('button', { name: 'Delete Catch' }));
    expect(await screen.findByText('Delete “Redfish”?')).toBeVisible();
    expect(onDelete).not.toHaveBeenCalled();
    await pressControl('Delete');
    expect(onDelete).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Map')).toBeVisible();
  });
});

describe('route parameters', () => {
  function LatitudeScreen() {
    const params = useRouteParams(z.object({ lat: latParam }));
    return params ? <Text>Latitude {params.lat.toFixed(2)}</Text> : <InvalidLink />;
  }

  test('a valid parameter arrives as a number', async () => {
    await openRoute(LatitudeScreen, { query: '?lat=27.5' });
    expect(screen.getByText('Latitude 27.50')).toBeVisible();
  });

  test.each(['', '?lat=', '?lat=north', '?lat=95'])(
    'query %j is an invalid link',
    async (query) => {
      await openRoute(LatitudeScreen, { query });
      expect(screen.getByText('This link doesn’t work')).toBeVisible();
    },
  );
});
