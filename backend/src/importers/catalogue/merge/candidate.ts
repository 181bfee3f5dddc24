import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { ascending, max } from 'd3-array';

import type { Geography } from '../../../geography/create-geography';
import { type ParsedName, parseName } from '../../../geography/names/parse-name';
import type { CleanRecord } from '../source-record';
import { getSource, getSourceRank, type Source } from '../sources';
import { formatBathingSiteName } from '../text/complete-name';
import {
  convertLongCapitalWords,
  convertToTitleCase,
  createSpellingDictionary,
  isInCapitals,
  type SpellingDictionary,
} from '../text/title-case';

/** A record with the derived values that the merge compares. */
export interface Candidate extends Coordinates {
  record: CleanRecord;
  source: Source;
  name: ParsedName;
  /** Computed on first use. */
  communeWords?: string[];
}

/** The records of one feature, most trusted first. */
export type Cluster = [Candidate, ...Candidate[]];

export function findMaximum(
  cluster: Cluster,
  field: 'monthlyPageviews' | 'sitelinkCount' | 'elevationM',
): number {
  return max(cluster, ({ record }) => record[field]) ?? 0;
}

/** A file of places is curated, so it precedes the OSM extracts, of which the newest comes first. */
function getRecency({ extractTimestampMs }: CleanRecord): number {
  return extractTimestampMs ?? Number.MAX_SAFE_INTEGER;
}

/** A total order, so that no result depends on the order of the input. */
export function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    getSourceRank(left.source) - getSourceRank(right.source) ||
    (right.record.monthlyPageviews ?? 0) - (left.record.monthlyPageviews ?? 0) ||
    Number(left.record.track?.isApproximate ?? 0) -
      Number(right.record.track?.isApproximate ?? 0) ||
    (right.record.track?.lengthM ?? 0) - (left.record.track?.lengthM ?? 0) ||
    getRecency(right.record) - getRecency(left.record) ||
    ascending(left.record.id, right.record.id) ||
    ascending(JSON.stringify(left.record), JSON.stringify(right.record))
  );
}

function restoreCase(
  record: CleanRecord,
  geography: Geography,
  dictionary: SpellingDictionary,
): CleanRecord {
  const isBathingSite = getSource(record) === 'baignade';
  let { name, commune } = record;
  if (commune && isInCapitals(commune)) {
    commune =
      geography.communes.findByName(commune, record)?.name ??
      convertToTitleCase(commune, [dictionary]);
  }
  // One short word in capitals names a museum by its acronym.
  const isAcronym = record.category === 'museum' && /^\S{3,6}$/.test(name);
  if ((isInCapitals(name) && !isAcronym) || (isBathingSite && /\p{Lu}{4}/u.test(name))) {
    name = convertToTitleCase(name, [createSpellingDictionary([commune ?? '']), dictionary]);
  }
  name = isBathingSite ? formatBathingSiteName(name, commune) : convertLongCapitalWords(name);
  return name === record.name && commune === record.commune ? record : { ...record, name, commune };
}

/** Returns one candidate per record, most trusted first. */
export function createCandidates(
  records: readonly CleanRecord[],
  geography: Geography,
): Candidate[] {
  const dictionary = createSpellingDictionary(
    records
      .flatMap(({ name, commune = '' }) => [name, commune])
      .filter((text) => !isInCapitals(text)),
  );
  return records
    .map((cleanRecord) => {
      const record = restoreCase(cleanRecord, geography, dictionary);
      const { lat, lon } = record;
      return {
        lat,
        lon,
        record,
        source: getSource(record),
        name: parseName(record.name),
        communeWords: undefined,
      };
    })
    .sort(compareCandidates);
}
