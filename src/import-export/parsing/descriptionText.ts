import type { HtmlToTextOptions } from 'html-to-text';
import { joinLines } from './entries';

// Only common tags count, so that a note such as "<Reef>" or "depth <60" stays as it is.
const HTML_PATTERN =
  /<\/(a|b|i|u|p|div|span|font|strong|em|h\d|li|t[dhr]|body|html|script|style)>|<(br|hr|p) ?\/?>|<img |&nbsp;/i;
// Far more than a note can hold. The time per tag grows with the number of unclosed tags.
const MAX_HTML_LENGTH = 50_000;
const DATA_URI_PATTERN = /;base64,[\w+/=]+/g;

const CONVERSION_OPTIONS: HtmlToTextOptions = {
  wordwrap: false,
  limits: { maxDepth: 64 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    ...['img', 'hr'].map((selector) => ({ selector, format: 'skip' })),
    ...['tr', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      format: 'block',
    })),
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
  ],
};

let convertHtml: ((html: string) => string) | undefined;

/** Converts a description that is HTML to plain lines. Any other text is returned unchanged. */
export function convertDescriptionToText(description: string | undefined): string | undefined {
  if (!description || !HTML_PATTERN.test(description)) return description;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loads on first use.
  const { compile }: typeof import('html-to-text') = require('html-to-text');
  convertHtml ??= compile(CONVERSION_OPTIONS);
  const html = description.replace(DATA_URI_PATTERN, '').slice(0, MAX_HTML_LENGTH);
  return joinLines(convertHtml(html).replaceAll('\u00a0', ' '), '\n') || undefined;
}
