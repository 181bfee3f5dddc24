import { groupBy } from '@vadrouille/domain/collections/group-by';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { sum } from 'd3-array';

import type { AdministrativeAreas, Geography } from '../../../geography/create-geography';
import type { GazetteerEntry } from '../../../geography/geography-input';
import { parseName } from '../../../geography/names/parse-name';
import type { CatalogueEntry } from '../catalogue-place';
import { VILLAGE_LABELS } from '../labels';
import { type Candidate, type Cluster, findMaximum } from '../merge/candidate';

/** Inhabitants. A larger town is found through its sights. */
const VILLAGE_MAX_POPULATION = 16_000;

/** Metres: the sights that a visitor reaches on foot from the centre, and the error of a listing's position. */
const CENTER_RADIUS_M = 900;
const LISTING_MAX_DISTANCE_M = 5000;

/** A place scores these points and the square root of its page views. The limit keeps one castle from sufficing. */
const DESTINATION_POINTS = 4;
const LANDMARK_POINTS = 1.5;
const PLACE_MAX_POINTS = 25;

/** The destinations in the rest of the commune count for this share, up to a limit. */
const OUTSKIRTS_SHARE = 0.3;
const OUTSKIRTS_MAX_POINTS = 18;

/** Points for a listing of the village, and for each distinct term of `CHARACTER_TERMS` in it. */
const LISTING_POINTS = 6;
const TERM_POINTS = 9;

/** A larger town has more sights without being more famous. */
const POINTS_PER_THOUSAND_INHABITANTS = -2.5;
const MIN_FAME = 31;

/** Converts fame to monthly page views, on the scale of the labelled villages. For ranking only. */
const PAGEVIEWS_PER_SQUARED_FAME = 0.25;
const MAX_ESTIMATED_PAGEVIEWS = 3000;

const CHARACTER_TERMS =
  /\b(?:incontournable|perche|medieva|ruelle|calade|rempart|fortifie|colombage|pans de bois|pittoresque|de caractere|plus bea|bastide|troglodyt|celebre|port de peche|station (?:balneaire|thermale))/g;

const ATTRIBUTION = 'GeoNames, CC BY 4.0';

interface Village {
  /** Its first record stands for the gazetteer's locality, so that its id outlasts any listing. */
  cluster: Cluster;
  isFamous: boolean;
}

function findLocality(
  name: string,
  near: Coordinates,
  { communes }: Geography,
): GazetteerEntry | undefined {
  const entry = communes.findByName(name, near);
  if (!entry) return undefined;
  // The row of a commune can lie at the centre of its territory.
  const normalizedName = normalizeSearchText(entry.name);
  const center = communes
    .findLocalities(entry)
    .find(
      ({ point }) =>
        point.featureCode.startsWith('PPL') && normalizeSearchText(point.name) === normalizedName,
    );
  return center ? { ...entry, lat: center.point.lat, lon: center.point.lon } : entry;
}

function getLocalityId({ communeCode, departmentCode, name }: GazetteerEntry): string {
  return `geonames:${communeCode ?? departmentCode}/${normalizeSearchText(name).replaceAll(' ', '-')}`;
}

function scoreListings(listings: readonly Candidate[]): number {
  if (listings.length === 0) return 0;
  const text = normalizeSearchText(
    listings.map(({ record }) => record.descriptionFr ?? '').join(' '),
  );
  return LISTING_POINTS + TERM_POINTS * new Set(text.match(CHARACTER_TERMS)).size;
}

function scorePlace({ place, cluster }: CatalogueEntry): number {
  const points = place.isImportedLandmark ? LANDMARK_POINTS : DESTINATION_POINTS;
  return Math.min(PLACE_MAX_POINTS, points + Math.sqrt(findMaximum(cluster, 'monthlyPageviews')));
}

function scoreSights(center: Coordinates, communeEntries: readonly CatalogueEntry[]): number {
  const isCentral = ({ place }: CatalogueEntry): boolean =>
    computeDistanceM(place, center) <= CENTER_RADIUS_M;
  const outskirts = communeEntries.filter(
    (entry) => !isCentral(entry) && !entry.place.isImportedLandmark,
  );
  return (
    sum(communeEntries.filter(isCentral), scorePlace) +
    Math.min(OUTSKIRTS_MAX_POINTS, OUTSKIRTS_SHARE * sum(outskirts, scorePlace))
  );
}

/** A file of an operator's own places adds no village. */
function isKnownSight({ place, cluster }: CatalogueEntry): boolean {
  return !place.isImportedLandmark && cluster.some(({ source }) => source !== 'other');
}

function getCommuneKey({ departmentCode, commune }: AdministrativeAreas): string {
  return `${departmentCode} ${commune}`;
}

function createCandidate(locality: GazetteerEntry, fame: number): Candidate {
  const { name, lat, lon } = locality;
  const monthlyPageviews = Math.round(
    Math.min(MAX_ESTIMATED_PAGEVIEWS, PAGEVIEWS_PER_SQUARED_FAME * Math.max(fame, MIN_FAME) ** 2),
  );
  const record = {
    id: getLocalityId(locality),
    attribution: ATTRIBUTION,
    name,
    category: 'village',
    lat,
    lon,
    monthlyPageviews,
  } as const;
  return { lat, lon, record, source: 'geonames', name: parseName(name) };
}

/**
 * Rates the localities that a tourist office lists or that have sights. No source measures the
 * fame of a village, so it is derived from the sights in its centre and from the office's text.
 */
export function listVillages(
  entries: readonly CatalogueEntry[],
  villageListings: readonly Candidate[],
  geography: Geography,
): Village[] {
  const entriesByCommune = groupBy(
    entries.filter(({ place }) => !['trail', 'village', 'market'].includes(place.category)),
    ({ place }) => getCommuneKey(place),
  );
  const localitiesById = new Map<string, { locality: GazetteerEntry; listings: Candidate[] }>();
  function addLocality(locality: GazetteerEntry): Candidate[] {
    const id = getLocalityId(locality);
    const value = localitiesById.get(id) ?? { locality, listings: [] };
    localitiesById.set(id, value);
    return value.listings;
  }
  for (const communeEntries of entriesByCommune.values()) {
    const place = communeEntries.find(isKnownSight)?.place;
    const locality = place?.commune && findLocality(place.commune, place, geography);
    if (locality) addLocality(locality);
  }
  for (const listing of villageListings) {
    const locality = findLocality(listing.record.name, listing, geography);
    if (locality && computeDistanceM(locality, listing) <= LISTING_MAX_DISTANCE_M)
      addLocality(locality).push(listing);
  }

  return [...localitiesById.values()].map(({ locality, listings }) => {
    const { population } = locality;
    const communeEntries = entriesByCommune.get(getCommuneKey(geography.findAreas(locality))) ?? [];
    // A district has no population of its own, and would score the sights of its city.
    const isTown =
      (geography.communes.findByPosition(locality)?.population ?? 0) > VILLAGE_MAX_POPULATION;
    const fame =
      scoreListings(listings) +
      scoreSights(locality, communeEntries) +
      (POINTS_PER_THOUSAND_INHABITANTS * population) / 1000;
    const hasLabel = listings.some(({ record }) =>
      record.labels?.some((label) => VILLAGE_LABELS.includes(label)),
    );
    return {
      cluster: [createCandidate(locality, fame), ...listings],
      isFamous: hasLabel || (fame >= MIN_FAME && !isTown),
    };
  });
}
