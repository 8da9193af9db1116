import { z } from 'zod';
import { DEFAULT_COASTAL_REGION } from '../coastalRegions';
import { latField, lonField, nameField, timeField } from './fields';

/** Each account has one User record, with this id. */
export const PROFILE_ID = 'profile';

export const profileFields = z.object({
  authId: z.string().min(1).max(128),
  units: z.enum(['imperial', 'metric']),
  homeLat: latField,
  homeLon: lonField,
  /** Absent when the home region is a map point. */
  homeName: nameField.optional(),
  areServiceRemindersEnabled: z.boolean(),
  maxWindKt: z.number().min(1).max(60),
  maxGustKt: z.number().min(1).max(80),
  maxWaveHeightFt: z.number().min(0.5).max(30),
  createdAt: timeField,
});

export type Settings = Omit<z.infer<typeof profileFields>, 'authId' | 'createdAt'>;

export function isGustLimitValid(limits: Pick<Settings, 'maxWindKt' | 'maxGustKt'>): boolean {
  return limits.maxGustKt >= limits.maxWindKt;
}

export const DEFAULT_SETTINGS: Settings = {
  units: 'imperial',
  homeLat: DEFAULT_COASTAL_REGION.lat,
  homeLon: DEFAULT_COASTAL_REGION.lon,
  homeName: DEFAULT_COASTAL_REGION.name,
  areServiceRemindersEnabled: true,
  maxWindKt: 15,
  maxGustKt: 20,
  maxWaveHeightFt: 3,
};

/** The record id is the device id. */
export const pushTokenFields = z.object({
  token: z.string().min(1).max(4096),
  /** Space-separated ids of the service cycles whose overdue reminder this device showed itself. */
  remindedCycleIds: z.string().min(1).max(40_000).optional(),
});
