import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { FakeDialogHost } from '@dev/fakes/FakeDialogHost';
import { createFakeDialogs } from '@dev/fakes/fakeDialogs';
import { createFakeNetwork } from '@dev/fakes/fakeNetwork';
import { createFakeClock, createFakeLifecycle, createFakeLogger } from '@dev/fakes/fakeSystem';
import { FakeDateTimePicker } from '@dev/fakes/fakeViews';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { createAppStore } from '@/store/appStore';
import { updateProfile } from '@/store/profile';
import { openSession } from '@/store/session';
import { StoreProvider } from '@/store/StoreContext';
import { UiProvider } from '@/ui/UiProvider';

const NOON_MS = Date.parse('2027-01-07T12:00-05:00');

/** Renders `element` for a signed-in user, without the app's routes or background work. */
export async function renderUi(element, profile = {}) {
  const services = {
    storage: createMemoryStorage(),
    clock: createFakeClock(NOON_MS),
    ids: { createId: randomUUID },
    network: createFakeNetwork(),
    lifecycle: createFakeLifecycle(),
    logger: createFakeLogger(),
    dialogs: createFakeDialogs(),
    DateTimePicker: FakeDateTimePicker,
  };
  const store = createAppStore(services);
  await openSession(store, { uid: 'user-1', email: null, provider: 'password' });
  await updateProfile(store, profile);
  render(
    <StoreProvider store={store}>
      <UiProvider mode="day">{element}</UiProvider>
      <FakeDialogHost dialogs={services.dialogs} />
    </StoreProvider>,
  );
  return store;
}

export function pressControl(name, role = 'button') {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}
