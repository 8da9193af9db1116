import { setLocalState, useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { useAction } from './hooks/useAction';
import { themeSettingState } from './hooks/useThemeMode';
import type { Option } from './options';
import { SegmentedControl } from './SegmentedControl';

type ThemeSetting = typeof themeSettingState.defaultValue;

const THEME_OPTIONS: Option<ThemeSetting>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'day', label: 'Day' },
  { value: 'dusk', label: 'Dusk' },
  { value: 'night', label: 'Night' },
];

export function ThemePicker() {
  const store = useAppStore();
  const preference = useLocalState(themeSettingState);
  const changeTheme = useAction('Couldn’t change the theme', (value: ThemeSetting) =>
    setLocalState(store, themeSettingState, value),
  );
  return (
    <SegmentedControl
      label="Theme"
      options={THEME_OPTIONS}
      value={preference}
      onChange={changeTheme.runAction}
    />
  );
}
