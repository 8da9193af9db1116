import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '@/store/StoreContext';
import { useAction } from '@/ui/hooks/useAction';
import { addDefaultChecklists } from '../checklistActions';

/**
 * Adds the templates on mount, and returns true while it does. Adding them here, not at sign-in,
 * gives a new phone time to pull the account's own versions first.
 */
export function useDefaultChecklists(): boolean {
  const store = useAppStore();
  const addition = useAction('Couldn’t add the built-in checklists', () =>
    addDefaultChecklists(store),
  );
  const addDefaults = useEffectEvent(addition.runAction);

  useEffect(() => {
    void addDefaults();
  }, []);

  return addition.isPending;
}
