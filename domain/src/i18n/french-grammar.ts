const CONTRACTIONS: [pattern: RegExp, replacement: string][] = [
  [/^(?:Le|Du) /, 'du '],
  [/^(?:Les|Des) /, 'des '],
  [/^De /, 'de '],
  // "Y" before a vowel is a consonant (de Yerres, d'Yvoire). "de" is always correct before "H".
  [/^(?=[AEIOUÀÂÉÈÊÎÔŒ]|Y[^aeiouéè])/, "d'"],
];

/** Joins with "de", elided or contracted: "Château d'Ancy", "Marché du Mans". */
export function appendComplement(noun: string, properName: string): string {
  const [pattern, replacement] = CONTRACTIONS.find(([start]) => start.test(properName)) ?? [
    /^/,
    'de ',
  ];
  return `${noun} ${properName.replace(pattern, replacement)}`;
}

/** Prefixes "à", contracted: "à Ancy", "au Mans", "aux Sables-d'Olonne". */
export function formatLocation(commune: string): string {
  return `à ${commune}`.replace(/^à Le /, 'au ').replace(/^à Les /, 'aux ');
}
