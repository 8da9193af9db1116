import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { SECOND_MS } from '@domain/durations';
import { subscribeToEvent } from '@/store/events';
import type { SessionScope } from '@/store/sessionScope';
import { useAppStore } from '@/store/StoreContext';
import { useStoreValue } from '@/store/useStoreValue';
import type { ButtonAction } from '../Button';
import { useAnnouncement } from '../hooks/useAnnouncement';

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
export const ToastOutletContext = createContext<OutletState | null>(null);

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
