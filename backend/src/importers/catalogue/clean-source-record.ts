import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { PLACE_NAME_MIN_LENGTH } from '@vadrouille/domain/places/limits';

import { isInFrance } from '../../geography/is-in-france';
import { isContrastWord } from '../../geography/names/compare-words';
import { type ParsedName, parseName } from '../../geography/names/parse-name';
import type { FeatureKind } from '../../geography/names/vocabulary';
import { listMarketWeekdays } from '../../modules/places/market-schedule';
import { findRecordSkipReason } from './filter/filter-record';
import { mapLabels } from './labels';
import type { CleanRecord, SkipReason, SourceRecord } from './source-record';
import { filterHttpUrl, getLocalId, getSource, type Source } from './sources';
import { applyArticleCase, cleanDescription, cleanName, isProse } from './text/clean-text';
import { removeNameContacts } from './text/remove-contacts';

/** For a category that sources assign loosely, the category that the name's noun implies. */
const CATEGORY_CORRECTIONS: Partial<
  Record<PlaceCategory, Partial<Record<FeatureKind, PlaceCategory>>>
> = {
  monument: { museum: 'museum', cave: 'cave', fort: 'castle', waterfall: 'waterfall' },
  castle: {
    museum: 'museum',
    church: 'monument',
    chapel: 'monument',
    abbey: 'monument',
    gate: 'monument',
    mill: 'monument',
    bridge: 'monument',
  },
  natural_site: { lake: 'lake', beach: 'beach', waterfall: 'waterfall', cave: 'cave' },
  viewpoint: { waterfall: 'waterfall' },
};

/** Nouns that are also common in the names of summits and meadows, and so imply no category. */
const AMBIGUOUS_NOUN = /^(?:les? )?(?:saut|plan(?! d eau))\b/;

const RANGE_OF_COVES = /^(?:les )?calanques\b/;

const BEACH_DEFINITION = /^[^.]{0,80} est (?:une plage|un lieu-dit.{0,200} plages? de sable)/;

function correctCategory(record: SourceRecord, { kind, normalized }: ParsedName): PlaceCategory {
  const { category } = record;
  if (getSource(record) === 'other' || AMBIGUOUS_NOUN.test(normalized)) return category;
  if (category === 'monument' && /^(?:ruines du |ancien )?chateau\b(?! d eau)/.test(normalized)) {
    return 'castle';
  }
  if (RANGE_OF_COVES.test(normalized) && getSource(record) !== 'baignade') return 'natural_site';
  if (category === 'lake' && normalized.startsWith('marais ')) return 'natural_site';
  if (category === 'natural_site' && !kind) {
    const isBeach =
      normalized.endsWith(' beach') || BEACH_DEFINITION.test(record.descriptionFr ?? '');
    if (isBeach) return 'beach';
  }
  return (kind && CATEGORY_CORRECTIONS[category]?.[kind]) ?? category;
}

/** Returns the well-formed identifier in the property, or else in the record's own id. */
function readIdentifier(
  record: SourceRecord,
  source: Extract<Source, 'wikidata' | 'osm'>,
  pattern: RegExp,
): string | undefined {
  const identifier = record[source] ?? (getSource(record) === source ? getLocalId(record) : '');
  return pattern.test(identifier) ? identifier : undefined;
}

/** A compilation gives a replica, such as "Lascaux IV", the article and text of its original. */
function hasArticleOfOriginal(record: SourceRecord, { words }: ParsedName): boolean {
  if (record.category !== 'museum' || record.wikidata || !record.wikipedia) return false;
  return /\/Grottes?_/.test(record.wikipedia) && words.some(isContrastWord);
}

/** The Wikidata label of a person, an event, a vehicle, a symbol or a town. */
const SUBJECT_LABEL =
  /^(?:(?:ancienne )?commune fran|ville du |page d'homonymie|accident |raid |campagne militaire|avion |frégate |concept |symbole |ordre honorifique|aéroport |référence de |mère de |stèle sculptée|(?:auteur|écrivain|poète|peintre|sculpteur|ingénieur|industriel|avocat|aviateur|économiste|prêtre|résistant|homme d|femme d|personnalité|militaire|général)\S* )/i;

/** Mappers give a memorial the Wikidata item of what it commemorates. */
function hasItemOfSubject({ category, wikidata, descriptionFr, ...record }: SourceRecord): boolean {
  if (category !== 'monument' || getSource(record) !== 'osm' || !wikidata) return false;
  return !isProse(descriptionFr) && SUBJECT_LABEL.test(descriptionFr ?? '');
}

/** Applies the rules that need no other record. Returns the clean record, or why it is skipped. */
export function cleanSourceRecord(record: SourceRecord): CleanRecord | SkipReason {
  if (!isInFrance(record)) return 'outside_france';

  const name =
    cleanName(removeNameContacts(record.name ?? '')) ||
    (record.category === 'market' ? 'Marché' : '');
  if ([...name].length < PLACE_NAME_MIN_LENGTH || !/\p{L}/u.test(name)) return 'unnamed';

  const parsedName = parseName(name);
  if (hasArticleOfOriginal(record, parsedName)) {
    return cleanSourceRecord({ ...record, wikipedia: undefined, descriptionFr: undefined });
  }
  if (hasItemOfSubject(record)) {
    const { id, attribution, category, lat, lon, osm, elevationM, practicalInfo } = record;
    return cleanSourceRecord({
      id,
      attribution,
      name,
      category,
      lat,
      lon,
      osm,
      elevationM,
      practicalInfo,
    });
  }
  const cleanRecord: CleanRecord = {
    id: record.id,
    attribution: record.attribution,
    credit: record.credit,
    url: filterHttpUrl(record.url),
    name: applyArticleCase(name, record.wikipedia),
    category: correctCategory(record, parsedName),
    lat: record.lat,
    lon: record.lon,
    commune: (record.commune && cleanName(record.commune.replace(/;.*/, ''))) || undefined,
    // Spreadsheets drop the leading zero.
    departmentCode: record.departmentCode?.toUpperCase().padStart(2, '0'),
    descriptionFr: cleanDescription(record.descriptionFr),
    descriptionEn: cleanDescription(record.descriptionEn),
    elevationM: record.elevationM,
    wikidata: readIdentifier(record, 'wikidata', /^Q\d+$/),
    osm: readIdentifier(record, 'osm', /^(?:node|way|relation)\/\d+$/),
    wikipedia: filterHttpUrl(record.wikipedia),
    wikipediaEn: filterHttpUrl(record.wikipediaEn),
    sitelinkCount: record.sitelinkCount,
    monthlyPageviews: record.monthlyPageviews,
    labels: record.labels && mapLabels(record.labels),
    marketWeekdays:
      record.category === 'market' && record.practicalInfo
        ? listMarketWeekdays(record)
        : record.marketWeekdays,
    beachType: record.beachType,
    commonsFile: record.commonsFile,
    privatelyOwned: record.privatelyOwned,
    listingClasses: record.listingClasses,
    practicalInfo: record.practicalInfo,
    track: record.track,
  };
  return findRecordSkipReason(cleanRecord, parsedName) ?? cleanRecord;
}
