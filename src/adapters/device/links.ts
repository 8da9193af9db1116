import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { Links } from '@/services/system';

export function createLinks(): Links {
  return {
    async openWebPage(url) {
      await openBrowserAsync(url);
    },
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
