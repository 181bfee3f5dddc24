import { groupBy } from '@vadrouille/domain/collections/group-by';
import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';

import { listSharedWords } from '../../../geography/names/compare-words';
import type { Candidate, Cluster } from './candidate';
import { areCategoriesCompatible, getMergeRadiusM } from './match-candidates';
import { areDistinctTrails } from './match-tracks';

const IDENTIFIER_FIELDS = ['wikidata', 'osm', 'wikipedia'] as const;

type IdentifierField = (typeof IDENTIFIER_FIELDS)[number];

/** Metres. Of two records that share an identifier but lie farther apart, one is mislabelled. */
const IDENTIFIER_MAX_DISTANCE_M = 15_000;

/** The same limit for an article, in merge radii: sources often link the article of a homonym. */
const ARTICLE_MAX_RADII = 4;

function findWikidataId(cluster: Cluster): string | undefined {
  return cluster.find(({ record }) => record.wikidata)?.record.wikidata;
}

export function areDistinctWikidataItems(left: Cluster, right: Cluster): boolean {
  const [leftId, rightId] = [findWikidataId(left), findWikidataId(right)];
  return leftId !== undefined && rightId !== undefined && leftId !== rightId;
}

/** The OSM id of a Wikidata row can be a neighbour's: the museum of a village, for example. */
function isOsmLinkPlausible(item: Candidate, other: Candidate): boolean {
  const [itemCategory, otherCategory] = [item.record.category, other.record.category];
  if (item.source !== 'wikidata') return true;
  if (itemCategory === 'village') return otherCategory === 'village';
  if (listSharedWords(item.name, other.name).length > 0) return true;
  if (item.name.kind && other.name.kind)
    return (
      item.name.kind === other.name.kind && areCategoriesCompatible(itemCategory, otherCategory)
    );
  return itemCategory === otherCategory;
}

function isLinkPlausible(field: IdentifierField, group: Cluster, rows: Cluster): boolean {
  const [[first], [row]] = [group, rows];
  if ((first.record.category === 'trail') !== (row.record.category === 'trail')) return false;
  if (areDistinctWikidataItems(group, rows)) return false;
  if (field !== 'osm' && areDistinctTrails(group, rows)) return false;
  const distanceM = computeDistanceM(first, row);
  if (field === 'wikipedia') {
    return (
      areCategoriesCompatible(first.record.category, row.record.category) &&
      distanceM <= getMergeRadiusM(row) * ARTICLE_MAX_RADII
    );
  }
  return (
    distanceM <= IDENTIFIER_MAX_DISTANCE_M &&
    (field === 'wikidata' || isOsmLinkPlausible(first, row))
  );
}

interface Identifier {
  field: IdentifierField;
  value: string;
}

function listIdentifiers(rows: Cluster): Identifier[] {
  const identifiers: Identifier[] = [];
  for (const { record } of rows) {
    for (const field of IDENTIFIER_FIELDS) {
      const value = record[field];
      if (value) identifiers.push({ field, value: value.replaceAll('%27', "'") });
    }
  }
  return identifiers;
}

/** Groups `candidates` by id, Wikidata id, OSM id and Wikipedia article, keeping their order. */
export function groupByIdentifier(candidates: readonly Candidate[]): Cluster[] {
  const groups: Cluster[] = [];
  const groupsByIdentifier = new Map<string, Cluster>();
  for (const rows of groupBy(candidates, ({ record }) => record.id).values()) {
    const identifiers = listIdentifiers(rows);
    const [group] = identifiers.flatMap(({ field, value }) => {
      const linkedGroup = groupsByIdentifier.get(value);
      return linkedGroup && isLinkPlausible(field, linkedGroup, rows) ? [linkedGroup] : [];
    });
    if (group) group.push(...rows);
    else groups.push(rows);
    for (const { value } of identifiers) {
      if (!groupsByIdentifier.has(value)) groupsByIdentifier.set(value, group ?? rows);
    }
  }
  return groups;
}
