import { expect, it } from 'vitest';

import { cleanDescription } from './clean-text';
import { takeSentences } from './sentences';

it.each([
  'La ville tombe en 51 av. J.-C. après un siège.',
  'Elle est fondée en 27 av. J.-C.',
  'Le pic (alt. 2 877 m) domine St. Lary, à env. 20 km.',
  'It was built c. 1200 for J. Martin.',
  "L'eau est à 12 °C.",
  'Il culmine à 1 200 m.',
  'Le torrent y a creusé son lit.',
  'On y observe les vautours en vol.',
  'La montée dure deux heures env.',
  "Le refuge est à 1 200 m d'alt.",
  'Mont Blanc (lit. "white mountain") is a summit.',
])('reads "%s" as one sentence', (sentence) => {
  expect(takeSentences(`${sentence} Le site se visite. Il est classé.`, 1)).toBe(sentence);
  expect(takeSentences(sentence, 3)).toBe(sentence);
  expect(cleanDescription(sentence)).toBe(sentence);
});

it('drops the sentence that a source truncated at an abbreviation', () => {
  expect(cleanDescription('Uxellodunum est un oppidum. Il est assiégé en 51 av.')).toBe(
    'Uxellodunum est un oppidum.',
  );
  expect(cleanDescription('Le lac est glaciaire. Le pic (alt.')).toBe('Le lac est glaciaire.');
});

it('does not truncate a long description at an abbreviation', () => {
  const opening = 'Le site se visite. '.repeat(103).trim();
  const text = `${opening} Il est assiégé en 51 av. J.-C. par les légions de César.`;
  expect(cleanDescription(text)).toBe(opening);
});
