import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createFeatureSplitter } from './feature-splitter';

const punctuation = fc.string({ unit: fc.constantFrom(...'"\\,[]{}', '"features":[') });
const value = fc.oneof(fc.jsonValue(), punctuation, fc.record({ features: fc.array(punctuation) }));
const document = fc.record({ before: value, features: fc.array(value), after: value });

function splitText(text, chunkLength) {
  const features = [];
  const splitter = createFeatureSplitter((featureText) => features.push(JSON.parse(featureText)));
  for (let start = 0; start < text.length; start += chunkLength) {
    splitter.write(text.slice(start, start + chunkLength));
  }
  const rootText = splitter.end();
  return rootText && { ...JSON.parse(rootText), features };
}

it('agrees with JSON.parse for any document, indentation and chunk length', () => {
  fc.assert(
    fc.property(
      document,
      fc.nat(2),
      fc.integer({ min: 1, max: 40 }),
      (root, indent, chunkLength) => {
        const text = JSON.stringify(root, null, indent);
        expect(splitText(text, chunkLength)).toEqual(JSON.parse(text));
      },
    ),
  );
});

it('detects a document truncated at any offset', () => {
  fc.assert(
    fc.property(document, fc.nat(), (root, offset) => {
      const text = JSON.stringify(root);
      expect(splitText(text.slice(0, 1 + (offset % (text.length - 1))), 16)).toBeNull();
    }),
  );
});
