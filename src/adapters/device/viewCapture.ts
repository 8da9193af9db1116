import { strToU8 } from 'fflate';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '@/services/files';

export function createViewCapture(): ViewCapture {
  return {
    async captureJpeg(view) {
      // A temporary file would be outside the account's directory, and would outlast a sign-out.
      const base64 = await captureRef(view, { format: 'jpg', quality: 0.9, result: 'base64' });
      const isLatin1 = true;
      return strToU8(atob(base64), isLatin1);
    },
  };
}
