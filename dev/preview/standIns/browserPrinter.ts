import { InputError } from '@domain/InputError';
import type { Printer } from '@/services/files';

/** A browser creates a PDF only through its print dialog. */
export const browserPrinter: Printer = {
  async createPdf(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    throw new InputError('The preview opens the page in a new tab. Print it there to get the PDF.');
  },
};
