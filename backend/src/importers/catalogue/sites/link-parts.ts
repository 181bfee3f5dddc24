import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { isVisitable } from '@vadrouille/domain/places/access';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { greatest } from 'd3-array';

import { subtractWords } from '../../../geography/names/compare-words';
import { type ParsedName, parseName } from '../../../geography/names/parse-name';
import type { FeatureKind } from '../../../geography/names/vocabulary';
import { createPointIndex } from '../../../geography/point-index';
import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import type { CatalogueEntry } from '../catalogue-place';
import { findMaximum } from '../merge/candidate';
import { takeSentences } from '../text/sentences';

interface Site extends Coordinates {
  entry: CatalogueEntry;
  name: ParsedName;
  pageviews: number;
}

/** Buildings that have rooms, towers, chapels or gardens. */
const SITE_KINDS: ReadonlySet<FeatureKind | undefined> = new Set<FeatureKind>([
  'castle',
  'fort',
  'abbey',
  'church',
  'wall',
  'museum',
  'garden',
  'lighthouse',
]);

/** Metres: for a place whose name or definition cites the site, and for a tower without such a clue. */
const CITING_PART_RADIUS_M = 1500;
const NAMELESS_SITE_RADIUS_M = 200;
const TOWER_RADIUS_M = 70;

/** Metres. A listing can be placed at the centre of its commune. */
const LISTED_GARDEN_RADIUS_M = 5000;

/** Monthly page views from which a part is a sight of its own, unless it is a room. */
const INDEPENDENT_MIN_PAGEVIEWS = 3000;

// Patterns are matched against normalized text.

const ROOM_NAME =
  /^(?:grande?s? |petite?s? )?(?:salles?|salons?|galeries?|appartements?|cabinet|chambre|escalier|ailes?|cour|bosquet|bassin|parterre|crypte|tresor|combles|orgues?|horloge|portail|departement)\b/;
const OUTBUILDING_NAME =
  /^(?:grande?s? |petite?s? |ancienne? )?(?:tours?|donjon|portes?|poterne|bastion|barbacane|chapelle|cloitre|clocher|orangerie|ecuries?|pavillon|logis|jardins?|parc|potager|fontaine|grotte|temple|belvedere|theatre|opera|pyramide|pigeonnier|colombier|glaciere|remparts?|enceinte)\b/;
const TOWER_NAME =
  /^(?:grande? |grosse )?(?:tours?|donjon|portes?|poterne|bastion|barbacane|logis|cloitre)\b/;

const ABBEY_CHURCH_NAME = /^(?:ancienne )?(?:eglise )?abbatiale\b/;
const CHURCH_ANNEX_NAME = /^(?:cloitre|crypte|necropole|tresor)\b/;

/** The words before a site's name that state membership, as opposed to proximity. */
const MEMBERSHIP =
  /(?<!\b(?:pres|proximite|face|pied|cote|loin|nord|sud|est|ouest|emplacement|abords)) (?:du|de la|de l|des|dans (?:le|la|l))$/;

function citesSite(text: string, siteName: string): boolean {
  const index = `${text} `.indexOf(` ${siteName} `);
  return index > 0 && MEMBERSHIP.test(text.slice(0, index));
}

function isPartOf(part: Site, site: Site, distanceM: number): boolean {
  const { normalized } = part.name;
  const isRoom = ROOM_NAME.test(normalized);
  if (part.pageviews >= INDEPENDENT_MIN_PAGEVIEWS && !isRoom) return false;
  if (part.pageviews > site.pageviews) return false;
  if (citesSite(normalized, site.name.normalized)) return true;
  if (site.name.kind === 'abbey' && distanceM <= NAMELESS_SITE_RADIUS_M) {
    if (ABBEY_CHURCH_NAME.test(normalized) && !ABBEY_CHURCH_NAME.test(site.name.normalized))
      return true;
  }
  if (
    site.name.kind === 'church' &&
    distanceM <= TOWER_RADIUS_M &&
    CHURCH_ANNEX_NAME.test(normalized)
  )
    return true;
  const isOutbuilding = isRoom || OUTBUILDING_NAME.test(normalized);
  if (!isOutbuilding && part.name.kind !== 'museum') return false;

  const { noun = '', kind } = site.name;
  // "Chapelle du château de Blois" belongs to "Château royal de Blois".
  if (distanceM <= NAMELESS_SITE_RADIUS_M && citesSite(normalized, noun)) {
    const otherWords = subtractWords(part.name.words, site.name.words);
    if (otherWords.length <= 2) return true;
  }
  if (!isOutbuilding || (kind === 'museum' && !isRoom)) return false;
  if (distanceM <= TOWER_RADIUS_M && TOWER_NAME.test(normalized)) {
    if (kind === 'castle' || kind === 'fort' || kind === 'abbey') return true;
  }
  return part.entry.cluster.some(
    ({ record: { descriptionFr } }) =>
      descriptionFr &&
      citesSite(normalizeSearchText(takeSentences(descriptionFr, 1)), site.name.normalized),
  );
}

function createSite(entry: CatalogueEntry): Site {
  const { place, cluster } = entry;
  const name = place.name === cluster[0].record.name ? cluster[0].name : parseName(place.name);
  return {
    lat: place.lat,
    lon: place.lon,
    entry,
    name,
    pageviews: findMaximum(cluster, 'monthlyPageviews'),
  };
}

/** Sets `parentSourceId` of the rooms, towers, chapels and gardens of a castle, an abbey or a museum. */
export function linkParts(entries: readonly CatalogueEntry[]): void {
  const sites = entries
    .filter(({ place }) =>
      ['castle', 'monument', 'museum', 'natural_site'].includes(place.category),
    )
    .map(createSite);
  const index = createPointIndex(
    sites.filter(({ entry, name }) => !entry.place.isImportedLandmark && SITE_KINDS.has(name.kind)),
  );
  for (const part of sites) {
    const parents = index
      .findWithin(
        part,
        part.entry.cluster[0].source === 'datatourisme' && part.name.kind === 'garden'
          ? LISTED_GARDEN_RADIUS_M
          : CITING_PART_RADIUS_M,
        (site) => site !== part,
      )
      .filter(({ point, distanceM }) => isPartOf(part, point, distanceM));
    const parent = greatest(parents, ({ point }) => point.pageviews)?.point.entry.place;
    if (parent) part.entry.place.parentSourceId = parent.sourceIds[0];
  }
}

/**
 * Links each part to the outermost site that contains it. Removes cycles, and links to a site that
 * no list shows, such as a closed castle whose gardens are open.
 */
export function flattenParts(places: readonly CataloguePlace[]): void {
  const parts = places.filter(({ parentSourceId }) => parentSourceId);
  const parentIds = new Set(parts.map(({ parentSourceId }) => parentSourceId));
  const parentsById = new Map<string | undefined, CataloguePlace>();
  for (const place of places.filter((place) => isVisitable(place) && !place.isImportedLandmark)) {
    for (const id of place.sourceIds) if (parentIds.has(id)) parentsById.set(id, place);
  }
  for (const part of parts) {
    const ancestors = new Set([part]);
    let site = part;
    for (
      let parent = parentsById.get(part.parentSourceId);
      parent && !ancestors.has(parent);
      parent = parentsById.get(parent.parentSourceId)
    ) {
      ancestors.add(parent);
      site = parent;
    }
    if (site !== part) site.parentSourceId = undefined;
    part.parentSourceId = site === part ? undefined : site.sourceIds[0];
    parentsById.set(site.sourceIds[0], site);
  }
}
