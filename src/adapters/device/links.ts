import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { Links } from '@/services/system';

export function createLinks(): Links {
  return {
    async openWebPage(url) {
      await openBrowserAsync(url);
    },
    openAppSettings: () => Linking.openSettings(),
  };
}
