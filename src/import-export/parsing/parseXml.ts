import { Parser } from 'htmlparser2';
import { InputError } from '@domain/InputError';
import type { Steps } from '@domain/steps';
import { formatNumber } from '@domain/text/numberText';

const CHUNK_LENGTH = 32 * 1024;
// KML with nested folders is about 15 levels deep. The parser's time per tag grows with depth.
const MAX_DEPTH = 48;
const MAX_NAME_LENGTH = 200;
// Bounds the memory of one subtree. A KML track has two elements per point.
const MAX_SUBTREE_ELEMENT_COUNT = 300_000;

export type XmlElement = {
  /** The tag name, without the prefix that the root element has. */
  name: string;
  attributes: Partial<Record<string, string>>;
  parent?: XmlElement;
  /** Empty outside a subtree. */
  children: XmlElement[];
  /** Within a subtree, includes the text of the descendants. */
  text: string;
};

type XmlFormat = {
  rootName: string;
  /** The names of the elements that are visited whole, with their descendants as `children`. */
  subtreeNames: string[];
};

function createSyntaxError(text: string, index: number): InputError {
  const lineNumber = text.slice(0, index).split('\n').length;
  return new InputError(
    `This file is damaged or cut short at line ${formatNumber(lineNumber)}. Export it again.`,
  );
}

function createRootError(rootName: string): InputError {
  return new InputError(
    `This isn’t a ${rootName.toUpperCase()} file. On your plotter or app, export your waypoints as GPX.`,
  );
}

/**
 * Calls `visitElement` at the end of each element that is not inside a subtree, and keeps no element
 * after that. Throws `InputError` for unbalanced tags, which could hide waypoints, but accepts a
 * bare `&`, which some exporters write.
 */
export function* parseXml(
  text: string,
  { rootName, subtreeNames }: XmlFormat,
  visitElement: (element: XmlElement) => void,
): Steps<void> {
  const openElements: (XmlElement & { tagEndIndex: number })[] = [];
  let rootPrefix: string | undefined;
  let subtree: { root: XmlElement; elementCount: number } | undefined;

  function openElement(tagName: string, attributes: XmlElement['attributes']): void {
    const isSubtreeFull = subtree && ++subtree.elementCount > MAX_SUBTREE_ELEMENT_COUNT;
    if (isSubtreeFull || openElements.length >= MAX_DEPTH || tagName.length > MAX_NAME_LENGTH) {
      throw createSyntaxError(text, parser.startIndex);
    }
    rootPrefix ??= tagName.slice(0, tagName.indexOf(':') + 1);
    const name = tagName.startsWith(rootPrefix) ? tagName.slice(rootPrefix.length) : tagName;
    const parent = openElements.at(-1);
    if (!parent && name !== rootName) throw createRootError(rootName);

    const element = {
      name,
      attributes,
      parent,
      children: [],
      text: '',
      tagEndIndex: parser.endIndex,
    };
    openElements.push(element);
    if (!subtree && subtreeNames.includes(name)) subtree = { root: element, elementCount: 0 };
  }

  function closeElement(_tagName: string, isImplied: boolean): void {
    const element = openElements.pop();
    const isSelfClosing = element?.tagEndIndex === parser.endIndex;
    if (!element || (isImplied && !isSelfClosing)) throw createSyntaxError(text, parser.startIndex);

    if (element === subtree?.root) subtree = undefined;
    if (subtree && element.parent) {
      element.parent.children.push(element);
      element.parent.text += element.text;
    } else {
      visitElement(element);
    }
  }

  const parser: Parser = new Parser(
    {
      onprocessinginstruction(_name, declaration) {
        if (declaration.includes('!ENTITY')) {
          throw new InputError(
            'This file defines its own XML entities, which Saltmark doesn’t read. Export it again as GPX.',
          );
        }
      },
      onopentag: openElement,
      ontext(textPart) {
        const element = openElements.at(-1);
        if (element) element.text += textPart;
      },
      onclosetag: closeElement,
    },
    { xmlMode: true },
  );

  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    parser.write(text.slice(start, start + CHUNK_LENGTH));
    yield Math.min((start + CHUNK_LENGTH) / text.length, 1);
  }
  parser.end();
  if (rootPrefix === undefined) throw createRootError(rootName);
}

/** Returns the trimmed text of the first element at `path` under `element`, unless it is empty. */
export function getChildText(
  element: XmlElement | undefined,
  ...path: string[]
): string | undefined {
  const descendant = path.reduce(
    (parent, name) => parent?.children.find((child) => child.name === name),
    element,
  );
  return descendant?.text.trim() || undefined;
}

export function listDescendants({ children }: XmlElement): XmlElement[] {
  return children.flatMap((child) => [child, ...listDescendants(child)]);
}

/** Returns the namespace URI of `element`, or its prefix if the file does not declare that. */
export function getNamespace(element: XmlElement): string {
  const prefix = element.name.slice(0, Math.max(element.name.indexOf(':'), 0));
  const attributeName = prefix ? `xmlns:${prefix}` : 'xmlns';
  for (let scope: XmlElement | undefined = element; scope; scope = scope.parent) {
    const namespace = scope.attributes[attributeName];
    if (namespace) return namespace;
  }
  return prefix;
}
