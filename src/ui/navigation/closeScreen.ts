import { router } from 'expo-router';

/** Closes the top screen. A screen opened by a link has no history, so the map replaces it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
