import { Parser } from 'htmlparser2';
import { InputError } from '@domain/InputError';
import { formatNumber } from '@domain/text/numberText';
import type { Steps } from '../steps';

const CHUNK_LENGTH = 32 * 1024;
// GPX with vendor extensions is about 8 levels deep. The parser's time per tag grows with depth.
const MAX_DEPTH = 32;
const MAX_NAME_LENGTH = 200;

export type XmlElement = {
  /** The names from the root to this element, without the root's prefix: "gpx/wpt/name". */
  path: string;
  attributes: Partial<Record<string, string>>;
};

type XmlHandlers = {
  onOpen(element: XmlElement): void;
  onText(text: string): void;
  onClose(element: XmlElement): void;
};

function createDamageError(text: string, index: number): InputError {
  const lineNumber = text.slice(0, index).split('\n').length;
  return new InputError(
    `This file is damaged or cut short at line ${formatNumber(lineNumber)}. Export it again as GPX.`,
  );
}

/**
 * Streams the elements of `text` to `handlers`. Throws `InputError` for unbalanced tags, which
 * could hide waypoints, but accepts a bare `&`, which some exporters write.
 */
export function* parseXml(text: string, handlers: XmlHandlers): Steps<void> {
  const openElements: (XmlElement & { tagEndIndex: number })[] = [];
  let rootPrefix = '';

  const parser: Parser = new Parser(
    {
      onprocessinginstruction(_name, declaration) {
        if (declaration.includes('!ENTITY')) {
          throw new InputError(
            'This file defines its own XML entities, which GPX doesn’t use. Export it again as GPX.',
          );
        }
      },
      onopentag(name, attributes) {
        if (openElements.length >= MAX_DEPTH || name.length > MAX_NAME_LENGTH)
          throw createDamageError(text, parser.startIndex);
        const parent = openElements.at(-1);
        if (!parent) rootPrefix = name.slice(0, name.indexOf(':') + 1);
        const localName = name.startsWith(rootPrefix) ? name.slice(rootPrefix.length) : name;
        const path = parent ? `${parent.path}/${localName}` : localName;
        const element = { path, attributes, tagEndIndex: parser.endIndex };
        openElements.push(element);
        handlers.onOpen(element);
      },
      ontext: handlers.onText,
      onclosetag(_name, isImplied) {
        const element = openElements.pop();
        const isSelfClosing = element?.tagEndIndex === parser.endIndex;
        if (!element || (isImplied && !isSelfClosing))
          throw createDamageError(text, parser.startIndex);
        handlers.onClose(element);
      },
    },
    { xmlMode: true },
  );

  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    parser.write(text.slice(start, start + CHUNK_LENGTH));
    yield Math.min((start + CHUNK_LENGTH) / text.length, 1);
  }
  parser.end();
}
