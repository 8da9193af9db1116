import type { Wreck } from '@domain/wrecks';
import { defineDeviceState } from '@/store/sessionScope';

/** Returns every bundled wreck. The files are evaluated by the first call, not at startup. */
export const getWrecks = defineDeviceState((store): readonly Wreck[] =>
  store.services.bundledData.loadWreckFiles().flatMap((file) => file.wrecks),
);
