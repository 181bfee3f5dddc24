import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceLabel } from '@vadrouille/domain/places/place-label';
import { sum } from 'd3-array';

import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import { isListedSight } from '../filter/filter-listing';
import { type Cluster, findMaximum } from '../merge/candidate';
import { selectTrackCandidate } from '../merge/match-tracks';
import type { TrackSummary } from '../source-record';
import { hasEarlyWikidataId } from '../sources';
import { isProse } from '../text/clean-text';

/** Notability points that each piece of evidence adds. */
const POINTS = {
  properName: 30,
  pageviewDecade: 135,
  sitelinkDecade: 70,
  article: 30,
  earlyWikidataId: 250,
  prose: 50,
  shortDescription: 10,
  commonsPhoto: 30,
  importedPhoto: 80,
  listedSight: 60,
  famousVillage: 120,
  extraSource: 10,
  marketWeekday: 12,
  marketHall: 40,
  preciseTrack: 250,
  dayHike: 40,
  outdoorArticle: 50,
  privateProperty: -30,
};

/** A place scores the points of its best label only. */
const LABEL_POINTS: Record<PlaceLabel, number> = {
  unesco: 80,
  grand_site: 70,
  national_park: 60,
  most_beautiful_village: 80,
  most_beautiful_detour: 30,
  town_of_character: 40,
  classified_monument: 40,
  registered_monument: 20,
  historic_monument: 20,
  classified_site: 40,
  registered_site: 20,
  museum_of_france: 50,
  illustrious_house: 30,
  remarkable_garden: 30,
  exceptional_forest: 30,
  private_property: 0,
};

/** People read less about a lake than about a monument that as many people visit. */
const OUTDOOR_CATEGORIES: readonly PlaceCategory[] = [
  'beach',
  'waterfall',
  'lake',
  'natural_site',
  'panorama',
  'viewpoint',
];

/** Bots wrote an article on every commune in about 30 languages. */
const COMMUNE_BOT_SITELINK_COUNT = 30;

/** Metres: the range of track lengths that suit a day's walk. */
const DAY_HIKE_MIN_LENGTH_M = 3000;
const DAY_HIKE_MAX_LENGTH_M = 25_000;

/** Conservative estimates of monthly page views, used for ranking only. */
const MAJOR_SITE_PAGEVIEWS = 2000;
const SITE_COMPONENT_PAGEVIEWS = 100;
const PAGEVIEWS_PER_SITELINK = 30;
const ESTIMATE_MIN_SITELINK_COUNT = 8;

export function scorePageviews(monthlyPageviews: number): number {
  return POINTS.pageviewDecade * Math.log10(1 + monthlyPageviews);
}

function isMajorLabel(label: string): boolean {
  return label === 'unesco' || label === 'grand_site';
}

/** Returns the measured monthly page views, or an estimate for a famous place that lacks them. */
export function estimatePageviews({ labels }: CataloguePlace, cluster: Cluster): number {
  const pageviews = findMaximum(cluster, 'monthlyPageviews');
  if (pageviews > 0) return pageviews;
  const isMajorSite = labels.some(isMajorLabel);
  if (isMajorSite && (cluster[0].record.wikidata || cluster[0].source === 'other')) {
    // Tourist offices give the label of a large site to everything within it.
    const hasOwnLabel = cluster.some(
      ({ source, record }) => source !== 'datatourisme' && record.labels?.some(isMajorLabel),
    );
    return hasOwnLabel ? MAJOR_SITE_PAGEVIEWS : SITE_COMPONENT_PAGEVIEWS;
  }
  const sitelinkCount = findMaximum(cluster, 'sitelinkCount');
  // Without a known noun, the item may be a shipwreck or an event.
  return cluster[0].name.kind && sitelinkCount >= ESTIMATE_MIN_SITELINK_COUNT
    ? sitelinkCount * PAGEVIEWS_PER_SITELINK
    : 0;
}

function scoreTrack(track: TrackSummary | undefined): number {
  if (!track) return 0;
  const isDayHike =
    track.lengthM >= DAY_HIKE_MIN_LENGTH_M && track.lengthM <= DAY_HIKE_MAX_LENGTH_M;
  return (track.isApproximate ? 0 : POINTS.preciseTrack) + (isDayHike ? POINTS.dayHike : 0);
}

function scoreDescription({ descriptionFr, descriptionEn }: CataloguePlace): number {
  if (isProse(descriptionFr) || isProse(descriptionEn)) return POINTS.prose;
  return (descriptionFr ?? descriptionEn) ? POINTS.shortDescription : 0;
}

/** Sums the points of all source attributes of a place, except its page views. */
export function scoreEvidence(
  place: CataloguePlace,
  cluster: Cluster,
  hasImportedPhoto: boolean,
): number {
  const botSitelinkCount = place.category === 'village' ? COMMUNE_BOT_SITELINK_COUNT : 0;
  const sitelinkCount = Math.max(0, findMaximum(cluster, 'sitelinkCount') - botSitelinkCount);
  const conditionalPoints: [condition: unknown, points: number][] = [
    [cluster.some(({ name }) => !name.isGeneric), POINTS.properName],
    [place.wikipediaUrl, POINTS.article],
    [place.wikipediaUrl && OUTDOOR_CATEGORIES.includes(place.category), POINTS.outdoorArticle],
    [cluster.some(({ record }) => record.commonsFile), POINTS.commonsPhoto],
    [cluster[0].source === 'osm' && hasEarlyWikidataId(cluster[0].record), POINTS.earlyWikidataId],
    [hasImportedPhoto, POINTS.importedPhoto],
    [isListedSight(cluster, place.category), POINTS.listedSight],
    // It stands for the article, sitelinks and photo that the other villages score.
    [cluster.some(({ source }) => source === 'geonames'), POINTS.famousVillage],
    [place.labels.includes('private_property'), POINTS.privateProperty],
    [place.category === 'market' && /\b(?:halles?|couvert)\b/i.test(place.name), POINTS.marketHall],
  ];
  return (
    sum(conditionalPoints, ([condition, points]) => (condition ? points : 0)) +
    POINTS.sitelinkDecade * Math.log10(1 + sitelinkCount) +
    Math.max(0, ...place.labels.map((label) => LABEL_POINTS[label])) +
    POINTS.extraSource * Math.max(0, place.credits.length - 1) +
    POINTS.marketWeekday * place.marketWeekdays.length +
    scoreDescription(place) +
    scoreTrack(selectTrackCandidate(cluster)?.record.track)
  );
}
