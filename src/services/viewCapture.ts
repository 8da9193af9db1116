import type { View } from 'react-native';

export type ViewCapture = {
  /** Resolves to a picture of `view`, which needs a background and `collapsable={false}`. */
  captureJpeg(view: View): Promise<Uint8Array>;
};
