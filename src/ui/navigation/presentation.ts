import { router, type NativeStackNavigationOptions } from 'expo-router';
import { Platform } from 'react-native';

type ScreenOptions = NativeStackNavigationOptions;

const SHEET_OPTIONS: ScreenOptions = {
  presentation: 'formSheet',
  sheetGrabberVisible: true,
  sheetCornerRadius: 24,
};

// iOS pushes a `card` underneath any open sheet, so a full-screen page must be a modal. Android
// detaches the screens under an opaque modal, and the map then reloads and loses camera commands.
const PAGE_OPTIONS: ScreenOptions = {
  presentation: Platform.OS === 'android' ? 'transparentModal' : 'fullScreenModal',
  animation: 'slide_from_bottom',
};

// An Android form sheet ignores `preventNativeDismiss`, so a swipe would discard unsaved changes.
function createEditorOptions(iosOptions: ScreenOptions): ScreenOptions {
  return Platform.OS === 'ios' ? iosOptions : PAGE_OPTIONS;
}

const OPTIONS_BY_GROUP: Record<string, ScreenOptions> = {
  '(detail)': {
    ...SHEET_OPTIONS,
    sheetAllowedDetents: [0.3, 0.5, 1],
    // On a small phone, the lowest detent shows little more than the header.
    sheetInitialDetentIndex: 1,
    sheetLargestUndimmedDetentIndex: 1,
  },
  '(list)': { ...SHEET_OPTIONS, sheetAllowedDetents: [0.5, 1], sheetLargestUndimmedDetentIndex: 0 },
  '(short-editor)': createEditorOptions({ ...SHEET_OPTIONS, sheetAllowedDetents: [0.6, 1] }),
  '(editor)': createEditorOptions({ presentation: 'modal' }),
  '(page)': PAGE_OPTIONS,
};

/** Returns the Stack options of a route such as `(list)/spots/index`, from its first segment. */
export function getScreenOptions(routeName: string): ScreenOptions {
  const [group = ''] = routeName.split('/');
  return { headerShown: false, ...OPTIONS_BY_GROUP[group] };
}

/** True if the route extends under the status bar. */
export function isFullScreenRoute(routeName: string): boolean {
  const { presentation } = getScreenOptions(routeName);
  return presentation !== 'formSheet' && presentation !== 'modal';
}

/** Closes the top screen. A screen opened by a link has no history, so the map replaces it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
