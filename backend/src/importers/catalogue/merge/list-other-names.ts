import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import { shortenName } from '../text/clean-text';
import type { Cluster } from './candidate';

const OTHER_NAME_MAX_COUNT = 4;

/** Lists the proper names in `cluster` that have a word that `placeName` and earlier names lack. */
export function listOtherNames(cluster: Cluster, placeName: string): string[] {
  if (cluster.length === 1) return [];
  const knownWords = new Set(normalizeSearchText(placeName).split(' '));
  const otherNames: string[] = [];
  for (const { name, record } of cluster) {
    const words = name.noun ? [name.noun, ...name.words] : name.words;
    if (name.isGeneric || words.every((word) => knownWords.has(word))) continue;
    for (const word of words) knownWords.add(word);
    otherNames.push(shortenName(record.name));
  }
  return otherNames.slice(0, OTHER_NAME_MAX_COUNT);
}
