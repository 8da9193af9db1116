import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { Printer } from '@/services/files';

// For iOS, which ignores the page's own `@page` margins.
const MARGINS_PT = { top: 43, right: 43, bottom: 43, left: 43 };

export function createPrinter(): Printer {
  return {
    async createPdf(html) {
      const { uri } = await printToFileAsync({ html, margins: MARGINS_PT });
      const file = new File(uri);
      try {
        return await file.bytes();
      } finally {
        // It is outside the account's directory, so a sign-out would not remove it.
        file.delete();
      }
    },
  };
}
