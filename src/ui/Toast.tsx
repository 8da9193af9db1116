import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SECOND_MS } from '@domain/durations';
import { subscribeToEvent } from '@/store/events';
import type { SessionScope } from '@/store/sessionScope';
import { useAppStore } from '@/store/StoreContext';
import { useStoreValue } from '@/store/useStoreValue';
import { Button, type ButtonAction } from './Button';
import { FloatingCard } from './Floating';
import { useAnnouncement } from './hooks/useAnnouncement';
import { Text } from './Text';

const MESSAGE_DURATION_MS = 4 * SECOND_MS;
const ACTION_DURATION_MS = 10 * SECOND_MS;

type Toast = { message: string; actions?: ButtonAction[] };

type OutletState = {
  toast: Toast | null;
  activeOutletId: string | undefined;
  /** Returns a function that unregisters the outlet. */
  registerOutlet(outletId: string): () => void;
  dismissToast(): void;
};

const ShowToastContext = createContext<((toast: Toast | null) => void) | null>(null);
const ToastOutletContext = createContext<OutletState | null>(null);

/** A toast belongs to the session in which its `showToast` was obtained. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const scope = useStoreValue('session', () => store.scope);
  const [latest, setLatest] = useState<{ scope: SessionScope | null; toast: Toast | null }>();
  const toast = latest?.scope === scope ? latest.toast : null;
  const setToast = useCallback(
    (nextToast: Toast | null) => {
      if (!scope?.signal.aborted) setLatest({ scope, toast: nextToast });
    },
    [scope],
  );
  const [outletIds, setOutletIds] = useState<string[]>([]);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.actions ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  // An action such as Edit would replace the editor and discard what was typed in it.
  useEffect(() => {
    if (toast?.actions) return subscribeToEvent(store, 'editorOpen', () => setToast(null));
  }, [store, toast, setToast]);

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);

  const outletState = {
    toast,
    activeOutletId: outletIds.at(-1),
    registerOutlet,
    dismissToast: () => setToast(null),
  };

  return (
    <ShowToastContext value={setToast}>
      <ToastOutletContext value={outletState}>{children}</ToastOutletContext>
    </ShowToastContext>
  );
}

/** Returns `showToast`. A new toast replaces the visible one, and null dismisses it. */
export function useToast(): (toast: Toast | null) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

/**
 * A position at which the toast can appear. A native sheet covers the root view, so the map and
 * every sheet have an outlet, and only the most recently mounted one draws.
 */
export function ToastOutlet({ style }: { style?: StyleProp<ViewStyle> }) {
  const outletId = useId();
  const state = useContext(ToastOutletContext);
  const registerOutlet = state?.registerOutlet;
  useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);

  if (!state?.toast || state.activeOutletId !== outletId) return null;
  return (
    <FloatingCard isOpaque style={[styles.toast, style]}>
      <Text variant="rowTitle" style={styles.message}>
        {state.toast.message}
      </Text>
      <View style={styles.actions}>
        {state.toast.actions?.map(({ label, onPress }) => (
          <Button
            key={label}
            variant="plain"
            label={label}
            onPress={() => {
              state.dismissToast();
              onPress();
            }}
          />
        ))}
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: 16,
    paddingVertical: 4,
    paddingRight: 8,
  },
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: 12 },
  actions: { flexDirection: 'row', gap: 4 },
});
