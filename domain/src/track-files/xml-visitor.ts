/** Receives the elements of a streamed document, by their names without a namespace prefix. */
export interface XmlVisitor {
  openElement: (
    element: string,
    parent: string | undefined,
    attributes: Record<string, string>,
  ) => void;
  /** `text` is that of an element without children. */
  closeElement: (element: string, parent: string | undefined, text: string) => void;
  /** Completes the document after its last element, and awaits `yieldIfDue` between steps. */
  finishDocument?: (yieldIfDue: () => Promise<void>) => Promise<void>;
}

/** The events of a SAX parser, such as saxes, that a visitor needs. */
interface SaxParser {
  on(event: 'text' | 'cdata', listener: (text: string) => void): void;
  on(
    event: 'opentag',
    listener: (tag: { name: string; attributes: Record<string, string> }) => void,
  ): void;
  on(event: 'closetag', listener: () => void): void;
}

/** Returns the stack of open elements, which changes as `parser` advances. */
export function attachVisitor(parser: SaxParser, visitor: XmlVisitor): readonly string[] {
  const openElements: string[] = [];
  let text = '';
  parser.on('text', (value) => (text += value));
  parser.on('cdata', (value) => (text += value));
  parser.on('opentag', ({ name, attributes }) => {
    const element = name.slice(name.indexOf(':') + 1);
    const parent = openElements.at(-1);
    openElements.push(element);
    text = '';
    visitor.openElement(element, parent, attributes);
  });
  parser.on('closetag', () => {
    const element = openElements.pop() ?? '';
    visitor.closeElement(element, openElements.at(-1), text);
    text = '';
  });
  return openElements;
}
