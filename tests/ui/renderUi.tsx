import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { FakeDialogHost } from '@dev/fakes/FakeDialogHost';
import { updateProfile } from '@/store/profile';
import { StoreProvider } from '@/store/StoreContext';
import { UiProvider } from '@/ui/UiProvider';

const NOON_MS = Date.parse('2027-01-07T12:00-05:00');

/** Renders `element` for a signed-in user, without the app's routes or background work. */
export async function renderUi(element, profile = {}) {
  const { store, services } = await signUpInMemory({ timeMs: NOON_MS });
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
