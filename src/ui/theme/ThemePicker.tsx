import { setLocalState, useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { useAction } from '../hooks/useAction';
import type { Option } from '../options';
import { SegmentedControl } from '../SegmentedControl';
import { themePreferenceState } from './useThemeMode';

type ThemePreference = typeof themePreferenceState.defaultValue;

const OPTIONS: Option<ThemePreference>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'day', label: 'Day' },
  { value: 'dusk', label: 'Dusk' },
  { value: 'night', label: 'Night' },
];

export function ThemePicker() {
  const store = useAppStore();
  const preference = useLocalState(themePreferenceState);
  const changeTheme = useAction('Couldn’t change the theme', (value: ThemePreference) =>
    setLocalState(store, themePreferenceState, value),
  );
  return (
    <SegmentedControl
      label="Theme"
      options={OPTIONS}
      value={preference}
      onChange={changeTheme.run}
    />
  );
}
