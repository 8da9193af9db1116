import type { WreckFile } from '@domain/wrecks';

/** Data that ships inside the app. Which files exist is known only to the bundler. */
export type BundledData = {
  /** Evaluates every file in `assets/wrecks/`. */
  loadWreckFiles(): WreckFile[];
};
