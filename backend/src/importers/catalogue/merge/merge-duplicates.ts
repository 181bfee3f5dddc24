import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';

import type { Geography } from '../../../geography/create-geography';
import { isContrastWord, subtractWords } from '../../../geography/names/compare-words';
import { isGenericWord, type ParsedName } from '../../../geography/names/parse-name';
import { DEDICATION_WORDS } from '../../../geography/names/vocabulary';
import { createPointIndex } from '../../../geography/point-index';
import type { CatalogueEntry } from '../catalogue-place';
import { type Cluster, compareCandidates } from './candidate';
import { combineCluster } from './combine-cluster';
import { areCategoriesCompatible } from './match-candidates';

/** Metres within which two places are one: with equal words, with one name inside the other, and whatever their names. */
const EQUAL_WORDS_RADIUS_M = 1500;
const CONTAINED_WORDS_RADIUS_M = 450;
const SAME_POSITION_RADIUS_M = 45;

/** Metres. A listing is often placed at the centre of its commune, or at the visitor centre of an area. */
const LISTING_RADIUS_M = 8000;

/** Letters that two forms of a word share: "archéologie", "archéologique". */
const STEM_LENGTH = 7;

const SCENIC_CATEGORIES: readonly PlaceCategory[] = ['natural_site', 'viewpoint', 'panorama'];

interface Item extends Coordinates {
  entry: CatalogueEntry;
  name: ParsedName;
  /** The stems of the name's words, without those of the commune. */
  stems: string[];
  /** The index of the entry, which is lower for a more trusted one. */
  rank: number;
}

function createItem(entry: CatalogueEntry, rank: number): Item {
  const { place, cluster } = entry;
  const { name } = cluster.find(({ record }) => record.name === place.name) ?? cluster[0];
  const words = subtractWords(name.words, splitSearchWords(place.commune ?? ''));
  return {
    lat: place.lat,
    lon: place.lon,
    entry,
    name,
    rank,
    stems: words.map((word) => word.slice(0, STEM_LENGTH)),
  };
}

function haveDistinctArticles(
  { cluster: left }: CatalogueEntry,
  { cluster: right }: CatalogueEntry,
): boolean {
  return [left, right].every((cluster) =>
    cluster.some(({ record }) => record.wikidata && record.wikipedia),
  );
}

/** A publisher seldom lists one feature twice. */
function sharePublisher(
  { cluster: left }: CatalogueEntry,
  { cluster: right }: CatalogueEntry,
): boolean {
  return left.some(({ source }) => right.some((other) => other.source === source));
}

function isListingOnly({ cluster }: CatalogueEntry): boolean {
  return cluster[0].source === 'datatourisme';
}

function isIdentifying({ name, stems }: Item): boolean {
  return name.words.some(
    (word) =>
      stems.includes(word.slice(0, STEM_LENGTH)) &&
      !isGenericWord(word) &&
      !DEDICATION_WORDS.has(word),
  );
}

function areDuplicates(left: Item, right: Item, distanceM: number): boolean {
  const [leftCategory, rightCategory] = [left.entry.place.category, right.entry.place.category];
  const isSameCategory = leftCategory === rightCategory;
  const areScenic =
    SCENIC_CATEGORIES.includes(leftCategory) && SCENIC_CATEGORIES.includes(rightCategory);
  if (!areScenic && !areCategoriesCompatible(leftCategory, rightCategory)) return false;
  const isSameKind = left.name.kind === right.name.kind;
  if (!isSameKind && (leftCategory !== 'museum' || !isSameCategory)) return false;
  // Across kinds, a near spelling is a coincidence.
  const hasExactWord = left.stems.some((stem) => right.stems.includes(stem));
  if (!isSameKind && !hasExactWord && isIdentifying(left) && isIdentifying(right)) return false;
  if (haveDistinctArticles(left.entry, right.entry)) return false;

  const leftExtras = subtractWords(left.stems, right.stems);
  const rightExtras = subtractWords(right.stems, left.stems);
  if ([...leftExtras, ...rightExtras].some(isContrastWord)) return false;
  const hasListing = isListingOnly(left.entry) || isListingOnly(right.entry);
  const isFromOnePublisher = sharePublisher(left.entry, right.entry);
  // One square holds markets of different days and seasons.
  if (leftCategory === 'market' && isFromOnePublisher) return false;

  if (leftExtras.length + rightExtras.length === 0) {
    if (!isIdentifying(left))
      return isSameCategory && !isFromOnePublisher && distanceM <= CONTAINED_WORDS_RADIUS_M;
    const isArea =
      hasListing &&
      (leftCategory === 'lake' || leftCategory === 'natural_site') &&
      left.name.kind !== 'garden';
    const isSameCommune = left.entry.place.commune === right.entry.place.commune;
    return (
      isArea ||
      (hasListing &&
        isSameCommune &&
        isSameCategory &&
        !isFromOnePublisher &&
        leftCategory !== 'market') ||
      distanceM <= (isSameCommune ? EQUAL_WORDS_RADIUS_M : CONTAINED_WORDS_RADIUS_M)
    );
  }
  if (leftExtras.length === 0 || rightExtras.length === 0) {
    const shorter = leftExtras.length === 0 ? left : right;
    const radiusM = isIdentifying(shorter) ? CONTAINED_WORDS_RADIUS_M : SAME_POSITION_RADIUS_M * 2;
    return distanceM <= radiusM && (hasListing || !isFromOnePublisher || leftCategory === 'museum');
  }
  if (distanceM > SAME_POSITION_RADIUS_M || !isSameCategory || isFromOnePublisher) return false;
  // One building can house several museums.
  if (leftCategory === 'museum')
    return leftExtras.length < left.stems.length || !isIdentifying(left) || !isIdentifying(right);
  return left.name.kind !== undefined || leftCategory !== 'monument';
}

/**
 * Merges the places that sources name too differently for `clusterCandidates`. It compares whole
 * places, whose commune and position are known. `entries` are in descending order of trust.
 */
export function mergeDuplicates(
  entries: readonly CatalogueEntry[],
  geography: Geography,
): CatalogueEntry[] {
  const items = entries
    .filter(({ place }) => place.category !== 'trail' && place.category !== 'village')
    .map(createItem);
  const index = createPointIndex(items);
  const mergedEntries = new Set<CatalogueEntry>();
  for (const item of items) {
    const original = index
      .findWithin(
        item,
        isListingOnly(item.entry) ? LISTING_RADIUS_M : EQUAL_WORDS_RADIUS_M,
        (other) =>
          other.rank < item.rank &&
          !mergedEntries.has(other.entry) &&
          (other.name.kind === item.name.kind || other.entry.place.category === 'museum'),
      )
      .find(({ point, distanceM }) => areDuplicates(point, item, distanceM))?.point.entry;
    if (!original) continue;
    const cluster: Cluster = [...original.cluster, ...item.entry.cluster];
    original.cluster = cluster.sort(compareCandidates);
    original.place = combineCluster(original.cluster, original.place.category, geography);
    mergedEntries.add(item.entry);
  }
  return entries.filter((entry) => !mergedEntries.has(entry));
}
