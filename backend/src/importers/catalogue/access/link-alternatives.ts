import { isVisitable } from '@vadrouille/domain/places/access';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import { parseName } from '../../../geography/names/parse-name';
import { createPointIndex } from '../../../geography/point-index';
import type { CatalogueEntry } from '../catalogue-place';
import { listProperWords } from './list-proper-words';

/** A replica may be built in the nearest town, and a visitor centre is beside its site. */
const REPLICA_MAX_DISTANCE_M = 15_000;
const VISITOR_CENTER_MAX_DISTANCE_M = 5000;

const REPLICA_WORD = /\b(?:replique|fac simile|facsimile|restitution|reconstitution)\b/;
const REPLICA_NUMBER = /\b(?:ii|iii|iv|2|3|4)\b/;
const CAVE_WORD = /\b(?:grotte|caverne|parietal\w*)\b/;

function isCaveReplica({ place, cluster }: CatalogueEntry): boolean {
  const name = normalizeSearchText(place.name);
  // The description of an original mentions its replicas too, but later.
  const text = cluster
    .map(({ record }) => normalizeSearchText(record.descriptionFr?.slice(0, 250) ?? ''))
    .join(' ');
  const { kind } = parseName(place.name);
  const isNumbered = REPLICA_NUMBER.test(name);
  if (isNumbered && !kind) return true;
  return (
    (isNumbered || kind !== 'cave') && CAVE_WORD.test(`${name} ${text}`) && REPLICA_WORD.test(text)
  );
}

function countEvidence({ cluster }: CatalogueEntry): number {
  return cluster.reduce((sum, { record }) => sum + 1 + (record.monthlyPageviews ?? 0), 0);
}

/**
 * Links each closed place to the replica or museum that bears its name. A cave that has a replica
 * is closed, whatever its listings say: they describe the replica.
 */
export function linkAlternatives(entries: readonly CatalogueEntry[]): void {
  const candidates = entries
    .filter(({ place }) => place.category === 'museum' || place.category === 'cave')
    .map((entry) => ({
      lat: entry.place.lat,
      lon: entry.place.lon,
      entry,
      isReplica: isCaveReplica(entry),
    }))
    .filter(
      ({ entry, isReplica }) =>
        isReplica || (entry.place.category === 'museum' && isVisitable(entry.place)),
    );
  const replicas = new Set(
    candidates.filter(({ isReplica }) => isReplica).map(({ entry }) => entry),
  );
  const index = createPointIndex(candidates);

  for (const entry of entries) {
    const { place } = entry;
    if (replicas.has(entry)) place.access = 'open';
    const isOriginalCave = place.category === 'cave' && !replicas.has(entry);
    if (!isOriginalCave && (isVisitable(place) || place.category === 'museum')) continue;
    const words = listProperWords(place.name);
    // The museum of a commune is not the visitor centre of a castle that has the commune's name.
    const communeWords = listProperWords(place.commune ?? '');
    const isNamedAfterCommune = words.every((word) => communeWords.includes(word));
    if (words.length === 0) continue;
    const [alternative] = index
      .findWithin(place, REPLICA_MAX_DISTANCE_M)
      .filter(({ point, distanceM }) =>
        point.isReplica
          ? isOriginalCave
          : !isVisitable(place) &&
            !isNamedAfterCommune &&
            distanceM <= VISITOR_CENTER_MAX_DISTANCE_M,
      )
      .map(({ point }) => point)
      .filter((point) =>
        words.every((word) => parseName(point.entry.place.name).words.includes(word)),
      )
      .sort(
        (left, right) =>
          Number(right.isReplica) - Number(left.isReplica) ||
          countEvidence(right.entry) - countEvidence(left.entry),
      );
    if (!alternative) continue;
    if (alternative.isReplica) place.access = 'closed';
    place.alternativeSourceId = alternative.entry.place.sourceIds[0];
  }
}
