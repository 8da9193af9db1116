import type { Position } from '@domain/geo';
import { joinText } from '@domain/text/joinText';
import { getLocalDate } from '@domain/time/localDates';
import { deleteRecord, saveRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useUnits } from '@/ui/hooks/useUnits';
import { useToast } from '@/ui/toast/ToastProvider';
import { openNewPlan, openPlan } from '../../planRoutes';
import type { FishingWindow } from '../rankWindows';
import { describeWindow, formatWindowTime, UNCHECKED_ADVISORIES_TEXT } from '../windowText';

export type WindowContext = {
  position: Position;
  spotId?: string;
  timeZone: string;
  areAdvisoriesKnown: boolean;
};

/**
 * `planWindow` saves a plan for `window`, or opens the one that exists. Without a saved spot it
 * opens the editor, which asks for the spot's name.
 */
export function useWindowPlan(window: FishingWindow, context: WindowContext) {
  const { position, spotId, timeZone, areAdvisoriesKnown } = context;
  const store = useAppStore();
  const { units } = useUnits();
  const showToast = useToast();
  const playHaptic = useHaptics();

  const date = getLocalDate(window.startMs, timeZone);
  const timeText = formatWindowTime(window, timeZone);
  const conditionsNote = joinText(
    [describeWindow(window, timeZone, units), !areAdvisoriesKnown && UNCHECKED_ADVISORIES_TEXT],
    '. ',
  );
  // A plan has no time field, so its note identifies the window.
  const existingPlan = useRecords('plans').find(
    (plan) =>
      plan.date === date && plan.spotId === spotId && plan.conditionsNote?.includes(timeText),
  );

  const removal = useAction('Couldn’t remove the plan', (id: string) =>
    deleteRecord(store, 'plans', id),
  );
  const creation = useAction('Couldn’t save the plan', async () => {
    const id = store.services.ids.createId();
    await saveRecord(store, 'plans', id, { date, spotId, conditionsNote, outcome: 'pending' });
    playHaptic('success');
    showToast({
      message: `${timeText} planned`,
      actions: [
        { label: 'Undo', onPress: () => removal.run(id) },
        { label: 'Edit', onPress: () => openPlan(id) },
      ],
    });
  });

  function planWindow() {
    if (!spotId) openNewPlan({ ...position, date, conditionsNote });
    else if (existingPlan) openPlan(existingPlan.id);
    else void creation.run();
  }

  return { isPlanned: spotId !== undefined && existingPlan !== undefined, planWindow };
}
