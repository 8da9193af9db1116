import { AppState } from 'react-native';
import type { AppLifecycle } from '@/services/system';

export function createLifecycle(): AppLifecycle {
  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
