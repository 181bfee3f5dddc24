import { createGpxVisitor } from '@vadrouille/domain/track-files/gpx-visitor';
import {
  createTrackDocument,
  type TrackDocument,
} from '@vadrouille/domain/track-files/track-document';
import { attachVisitor, type XmlVisitor } from '@vadrouille/domain/track-files/xml-visitor';
import { SaxesParser } from 'saxes';

import { createTimeSlicer } from '../createTimeSlicer';
import { createKmlVisitor } from './kmlVisitor';
import { createTcxVisitor } from './tcxVisitor';
import { TrackFileError } from './TrackFileError';

const VISITOR_FACTORIES = new Map([
  ['gpx', createGpxVisitor],
  ['kml', createKmlVisitor],
  ['TrainingCenterDatabase', createTcxVisitor],
]);

/** Exporters write these although XML forbids them. */
const BARE_AMPERSAND = /&(?!(?:amp|lt|gt|quot|apos|#\d+|#x[\dA-Fa-f]+);)/g;
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER = /[\x00-\x08\x0B\x0C\x0E-\x1F]/g;

/** A chunk's last characters, when the next chunk could complete an entity with them. */
const OPEN_ENTITY = /&#?\w{0,10}$/;

/** HTML's entities are decoded later, with the markup of names and descriptions. */
function repairXml(xml: string): string {
  return xml.replace(BARE_AMPERSAND, '&amp;').replace(CONTROL_CHARACTER, ' ');
}

/**
 * Streams GPX, KML or TCX. A converter that needs a DOM, such as togeojson, would block the screen
 * for seconds on a long track. The parser loads no external resource and expands no custom entity.
 */
export async function readXml(chunks: Iterable<string>): Promise<TrackDocument> {
  const document = createTrackDocument();
  const parser = new SaxesParser();
  let visitor: XmlVisitor | undefined;
  let isEnded = false;

  const openElements = attachVisitor(parser, {
    openElement(element, parent, attributes): void {
      visitor ??= VISITOR_FACTORIES.get(element)?.(document);
      if (!visitor) throw new TrackFileError('unsupported');
      visitor.openElement(element, parent, attributes);
    },
    closeElement: (element, parent, text) => visitor?.closeElement(element, parent, text),
  });
  parser.on('error', ({ message }) => {
    if (message.includes('duplicate attribute')) return;
    if (isEnded && (!visitor || openElements.length > 0)) throw new TrackFileError('truncated');
    throw new TrackFileError('invalidXml', { line: parser.line });
  });

  const yieldIfDue = createTimeSlicer();
  let remainder: string | undefined;
  for (const chunk of chunks) {
    // Some exporters write a blank line before the XML declaration.
    const xml = remainder === undefined ? chunk.trimStart() : remainder + chunk;
    remainder = OPEN_ENTITY.exec(xml.slice(-12))?.[0] ?? '';
    parser.write(repairXml(xml.slice(0, xml.length - remainder.length)));
    await yieldIfDue();
  }
  isEnded = true;
  parser.close();
  await visitor?.finishDocument?.(yieldIfDue);
  return document;
}
