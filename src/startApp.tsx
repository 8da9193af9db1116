import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { defineRefreshTask } from '@/planner/plannerTasks';
import type { Services } from '@/services/services';
import { createAppStore } from '@/store/appStore';
import { StoreProvider } from '@/store/StoreContext';
import { defineTrackTask } from '@/trips/recording/defineTrackTask';

/** Registers the app with `services`. `Frame` wraps the whole interface. */
export function startApp(
  services: Services,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  const store = createAppStore(services);
  defineTrackTask(store);
  defineRefreshTask(store);
  const routes = require.context('./app');
  void SplashScreen.preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <StoreProvider store={store}>
        <Frame>
          <ExpoRoot context={routes} />
        </Frame>
      </StoreProvider>
    );
  });
}
