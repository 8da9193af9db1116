import { useState } from 'react';
import { HOUR_MS } from '@domain/durations';
import {
  getInstantMs,
  getLocalDate,
  getTimeOfDayMs,
  type LocalDate,
} from '@domain/time/localDates';
import { useAppStore } from '@/store/StoreContext';
import { floorToStep, FORECAST_DURATION_MS, FORECAST_STEP_MS } from '../calculations/forecast';
import type { LocationTime } from '../calculations/locationTime';
import { PRESENT_TIME, updateLayerState, useSelectedTimeMs } from '../layers/layerState';

export type TimeSelection = {
  timeMs: number;
  date: LocalDate;
  isNow: boolean;
  /** Null follows the present. */
  selectTime(timeMs: number | null): void;
  /** Today selects the present. Another date keeps the selected time of day. */
  selectDate(date: LocalDate): void;
};

/** A day opens at this time unless the user has selected another. Most trips leave in the morning. */
export const DEFAULT_TIME_OF_DAY_MS = 7 * HOUR_MS;

/** Returns the slider step nearest to `timeMs`, or null (the present) if the slider has none. */
function findSliderTimeMs(timeMs: number | null, nowMs: number): number | null {
  if (timeMs === null || timeMs <= nowMs) return null;
  const stepMs = floorToStep(timeMs + FORECAST_STEP_MS / 2);
  return stepMs > nowMs && stepMs <= nowMs + FORECAST_DURATION_MS ? stepMs : null;
}

/** Starts at the time of the map's slider, and moves the slider with each selection. */
export function useTimeSelection({ nowMs, today, timeZone }: LocationTime): TimeSelection {
  const store = useAppStore();
  const sliderStepMs = floorToStep(useSelectedTimeMs());
  const [selectedMs, setSelectedMs] = useState(sliderStepMs > nowMs ? sliderStepMs : null);
  const timeMs = selectedMs ?? nowMs;
  const isNow = selectedMs === null;

  function selectTime(newTimeMs: number | null) {
    setSelectedMs(newTimeMs);
    const selectedTimeMs = findSliderTimeMs(newTimeMs, nowMs);
    updateLayerState(store, { ...PRESENT_TIME, selectedTimeMs });
  }

  function selectDate(date: LocalDate) {
    const timeOfDayMs = isNow ? DEFAULT_TIME_OF_DAY_MS : getTimeOfDayMs(timeMs, timeZone);
    selectTime(date === today ? null : getInstantMs(date, timeOfDayMs, timeZone));
  }

  return { timeMs, date: getLocalDate(timeMs, timeZone), isNow, selectTime, selectDate };
}
