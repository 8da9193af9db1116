import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '@/services/system';

export function createClipboard(): Clipboard {
  return {
    async copyText(text) {
      const isCopied = await setStringAsync(text);
      if (!isCopied) throw new Error('The system clipboard rejected the text');
    },
  };
}
