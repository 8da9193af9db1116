import type { Wreck } from '@domain/wrecks';
import { defineFeatureState } from '@/store/featureState';

/** Returns every bundled wreck. The files are evaluated by the first call, not at startup. */
export const getWrecks = defineFeatureState((store): readonly Wreck[] =>
  store.services.bundledData.loadWreckFiles().flatMap((file) => file.wrecks),
);
