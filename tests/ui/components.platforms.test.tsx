import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions, Platform, RefreshControl } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { HOUR_MS } from '@domain/durations';
import { Button } from '@/ui/Button';
import { BarChart } from '@/ui/charts/BarChart';
import { LineChart } from '@/ui/charts/LineChart';
import { useAction } from '@/ui/hooks/useAction';
import { useSteps } from '@/ui/hooks/useSteps';
import { saveThemePosition, useThemeMode } from '@/ui/hooks/useThemeMode';
import { List, RecordList } from '@/ui/List';
import { getScreenOptions } from '@/ui/navigation/presentation';
import { OptionPicker } from '@/ui/OptionPicker';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row, SwitchRow } from '@/ui/Row';
import { StatCell } from '@/ui/StatCell';
import { RecoveryScreen } from '@/ui/States';
import { Text } from '@/ui/Text';
import { ThemePicker } from '@/ui/ThemePicker';
import { ToastOutlet } from '@/ui/Toast';
import { pressControl, renderUi } from './renderUi';

// See `measureItemLayout` in setUpPhoneTests.ts.
const MOCK_ROW_HEIGHT = 60;

test('a missing statistic is announced as not available', () => {
  render(<StatCell label="Waves" value="—" />);
  expect(screen.getByLabelText('Waves, not available')).toBeVisible();
});

test.each([
  [0.25, 25],
  [0 / 0, 0],
  [3, 100],
])('a progress fraction of %d is %d percent', (fraction, expected) => {
  render(<ProgressBar label="Download" fraction={fraction} />);
  expect(screen.getByRole('progressbar', { name: 'Download' })).toHaveAccessibilityValue({
    now: expected,
  });
});

test('the recovery screen retries with no provider mounted', async () => {
  const retry = jest.fn();
  render(<RecoveryScreen error={new Error('render failed')} retry={retry} />);
  await pressControl('Try Again');
  expect(retry).toHaveBeenCalledTimes(1);
});

test('an unexpected failure of an action is logged and shown in a dialog', async () => {
  const error = new TypeError('record is undefined');
  function ExportButton() {
    const exportSpots = useAction('Couldn’t export', () => Promise.reject(error));
    return <Button label="Export" onPress={exportSpots.runAction} />;
  }
  const { services } = await renderUi(<ExportButton />);
  await pressControl('Export');
  expect(screen.getByTestId('dialog')).toHaveTextContent(/Couldn’t export.*Something went wrong/);
  expect(services.logger.entries).toMatchObject([{ error }]);
});

test('a short editor is a form sheet only on iOS, where a swipe can be refused', () => {
  const expected = Platform.select({ ios: 'formSheet', android: 'transparentModal' });
  expect(getScreenOptions('(short-editor)/spots/edit').presentation).toBe(expected);
});

describe('row', () => {
  test('a press on the title toggles its switch', async () => {
    const onChange = jest.fn();
    render(<SwitchRow title="Favorite" isOn={false} onChange={onChange} />);
    await fireEventAsync.press(screen.getByText('Favorite'));
    expect(onChange.mock.calls).toEqual([[true]]);
  });

  test.each([
    [2, undefined],
    [1, 3],
  ])('at a text scale of %d, the line limit of its title is %s', async (fontScale, expected) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    await renderUi(<Row title="Home region" value="Tampa Bay" />);
    expect(screen.getByText('Home region').props.numberOfLines).toBe(expected);
  });
});

describe('list', () => {
  const renderRow = ({ item }) => <Row title={item} />;

  test('a pull while offline says that changes are kept', async () => {
    const { services } = await renderUi(
      <>
        <RecordList data={['Skyway']} renderItem={renderRow} />
        <ToastOutlet />
      </>,
    );
    services.network.setState('offline');
    await fireEventAsync(screen.getByText('Skyway'), 'refresh');
    expect(await screen.findByText('Offline. Changes are saved on this phone.')).toBeVisible();
  });

  test('it has no refresh control on Android, where that would break sheet scrolling', async () => {
    await renderUi(<RecordList data={[]} renderItem={renderRow} />);
    const expectedCount = Platform.select({ ios: 1, android: 0 });
    expect(screen.UNSAFE_queryAllByType(RefreshControl)).toHaveLength(expectedCount);
  });

  test('scrolling reaches the last of 1,200 items', async () => {
    const titles = Array.from({ length: 1200 }, (_, index) => `Spot ${index + 1}`);
    await renderUi(<List testID="list" data={titles} renderItem={renderRow} />);
    for (const rowIndex of [480, 980, 1190]) {
      const nativeEvent = { contentOffset: { x: 0, y: rowIndex * MOCK_ROW_HEIGHT } };
      await fireEventAsync.scroll(screen.getByTestId('list'), { nativeEvent });
    }
    expect(await screen.findByText('Spot 1200')).toBeOnTheScreen();
  });
});

describe('option picker', () => {
  async function searchSpecies(query) {
    const onSelect = jest.fn();
    const options = [
      { value: 'Redfish', label: 'Redfish', subtitle: 'Red drum' },
      { value: 'Snook', label: 'Snook' },
    ];
    await renderUi(
      <OptionPicker
        title="Species"
        options={options}
        value="Snook"
        onSelect={onSelect}
        onClose={() => {}}
        createCustomValue={(text) => text}
      />,
    );
    await fireEventAsync.changeText(screen.getByRole('searchbox'), query);
    return onSelect;
  }

  test('the current choice comes first in a searchable list', async () => {
    await searchSpecies('');
    expect(screen.getAllByRole('radio')[0]).toBeChecked();
  });

  test('a search matches subtitles and hides other options', async () => {
    await searchSpecies('DRUM');
    expect(screen.getByRole('radio', { name: 'Redfish' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Snook' })).toBeNull();
  });

  test('text that equals no option can be chosen', async () => {
    const onSelect = await searchSpecies(' Opah ');
    await pressControl('Use “Opah”', 'radio');
    expect(onSelect).toHaveBeenCalledWith('Opah');
  });

  test('text that equals an option is not offered twice', async () => {
    await searchSpecies('snook');
    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });
});

describe('theme mode', () => {
  function ThemeScreen() {
    return (
      <>
        <Text>Mode: {useThemeMode()}</Text>
        <ThemePicker />
      </>
    );
  }

  test('it follows the sun at home when the app returns to the foreground', async () => {
    const { services } = await renderUi(<ThemeScreen />);
    expect(screen.getByText('Mode: day')).toBeVisible();
    services.clock.advanceTime(12 * HOUR_MS);
    act(() => services.lifecycle.enterForeground());
    expect(screen.getByText('Mode: dusk')).toBeVisible();
  });

  test('the last known position takes precedence over the home region', async () => {
    const store = await renderUi(<ThemeScreen />);
    const guam = { lat: 13.44, lon: 144.66 };
    await act(() => saveThemePosition(store, guam));
    expect(screen.getByText('Mode: dusk')).toBeVisible();
  });

  test('the override takes precedence over the sun', async () => {
    await renderUi(<ThemeScreen />);
    await pressControl('Dusk', 'radio');
    expect(screen.getByText('Mode: dusk')).toBeVisible();
  });
});

describe('a calculation in steps', () => {
  function createCalculation(result) {
    return function* () {
      yield 0.5;
      if (result instanceof Error) throw result;
      return result;
    };
  }

  function ResultScreen({ calculations }) {
    const [index, setIndex] = useState(0);
    return (
      <>
        <Text>Result: {useSteps(calculations[index]) ?? 'none'}</Text>
        <Button label="Next" onPress={() => setIndex(index + 1)} />
      </>
    );
  }

  async function replaceFirstResult(nextResult) {
    const calculations = ['first', nextResult].map(createCalculation);
    const store = await renderUi(<ResultScreen calculations={calculations} />);
    await screen.findByText('Result: first');
    fireEvent.press(screen.getByText('Next'));
    return store;
  }

  test('its result stays until the next one is complete', async () => {
    await replaceFirstResult('second');
    expect(screen.getByText('Result: first')).toBeVisible();
    expect(await screen.findByText('Result: second')).toBeVisible();
  });

  test('a failure is logged and removes the previous result', async () => {
    const error = new RangeError('index is -1');
    const { services } = await replaceFirstResult(error);
    await screen.findByText('Result: none');
    expect(services.logger.entries).toMatchObject([{ error }]);
  });
});

describe('charts', () => {
  test('scrubbing past the right edge reads out the last point', async () => {
    const points = [1, 3, 2].map((y, x) => ({ x, y }));
    await renderUi(
      <LineChart
        accessibilityLabel="Tide"
        series={[{ points }]}
        xTicks={[]}
        formatPoint={({ y }) => `${y} ft`}
      />,
    );
    await act(async () => getByGestureTestId('chart-scrub').handlers.onUpdate({ x: 1000 }));
    expect(within(screen.getByRole('img', { name: 'Tide' })).getByText('2 ft')).toBeVisible();
  });

  test('a short line chart labels only the ticks that have room, including zero', async () => {
    const points = [-0.2, 1.6].map((y, x) => ({ x, y }));
    await renderUi(
      <LineChart accessibilityLabel="Tide" series={[{ points }]} xTicks={[]} height={100} />,
    );
    const labels = within(screen.getByRole('img')).getAllByText(/\d/);
    expect(labels.map(({ props }) => props.children)).toEqual(['0', '1', '2']);
  });

  test('a line chart with no values draws no axis', async () => {
    await renderUi(
      <LineChart
        accessibilityLabel="Waves"
        series={[{ points: [{ x: 0, y: NaN }] }]}
        xTicks={[]}
        includesZero
      />,
    );
    expect(screen.queryByRole('img')).toBeNull();
  });

  test('a bar chart summarizes every bar for screen readers', () => {
    render(
      <BarChart
        accessibilityLabel="Catches by tide"
        bars={[
          { label: 'Rising', value: 7 },
          { label: 'Low', value: 0 },
        ]}
      />,
    );
    expect(screen.getByRole('img', { name: 'Catches by tide: Rising 7, Low 0' })).toBeVisible();
  });
});
