import { groupBy } from '@vadrouille/domain/collections/group-by';
import { clampValue } from '@vadrouille/domain/math/clamp-value';
import { sum } from 'd3-array';

import { listSharedWords } from '../../../geography/names/compare-words';
import { parseName } from '../../../geography/names/parse-name';
import type { Hike } from '../hikes/describe-hikes';
import { isProse } from '../text/clean-text';
import { estimatePageviews } from './score-evidence';

/** Notability points. Every precise track scores above every approximate one. */
const POINTS = {
  preciseTrack: 100,
  properName: 20,
  prose: 40,
  extraSource: 10,
  loop: 35,
  dayHike: 50,
  climb: 60,
  sights: 200,
};

/** A hike with an approximate track keeps this share of its points. */
const APPROXIMATE_SHARE = 0.2;

/** Length points rise from 0 to all between the first two lengths, and fall between the last two. */
const DAY_HIKE_LENGTHS_M = [1500, 5000, 18_000, 35_000] as const;

/** The climb and the summed interest of sights that score all of their points. */
const FULL_CLIMB_M = 800;
const FULL_INTEREST = 900;

/** Each further sight of a hike counts this share of the previous one. */
const SIGHT_DECAY = 0.4;

/** A sight that the hike is named after is its goal, and counts this many times. */
const GOAL_FACTOR = 1.4;

/** The n-th hike to one sight keeps 1 / n^exponent of its points for sights. */
const SAME_SIGHT_DECAY_EXPONENT = 0.5;

/** The n-th hike of a department keeps 1 / n^exponent of its points above those of its track. */
const DEPARTMENT_DECAY_EXPONENT = 0.05;

function computeLengthShare(lengthM: number): number {
  const [minM, fullMinM, fullMaxM, maxM] = DAY_HIKE_LENGTHS_M;
  const share = Math.min(
    (lengthM - minM) / (fullMinM - minM),
    (maxM - lengthM) / (maxM - fullMaxM),
  );
  return clampValue(share, 0, 1);
}

function scoreRoute({ place, track, name, climbM }: Hike): number {
  const lengthShare = computeLengthShare(track.lengthM);
  return (
    (name.kind === 'proper' ? POINTS.properName : 0) +
    (isProse(place.descriptionFr) || isProse(place.descriptionEn) ? POINTS.prose : 0) +
    (place.credits.length > 1 ? POINTS.extraSource : 0) +
    (track.isLoop ? POINTS.loop : 0) +
    lengthShare * (POINTS.dayHike + POINTS.climb * Math.min(1, Math.sqrt(climbM / FULL_CLIMB_M)))
  );
}

/** A long route passes many sights only because it is long. */
function scoreSights({ sights, name, track }: Hike): number {
  if (sights.length === 0) return 0;
  const hikeName = parseName(name.text);
  const interest = sum(sights.slice(0, 4), ({ place, interest: sightInterest }, index) => {
    const isGoal = listSharedWords(hikeName, parseName(place.name)).length > 0;
    return sightInterest * SIGHT_DECAY ** index * (isGoal ? GOAL_FACTOR : 1);
  });
  const lengthFactor = (1 + computeLengthShare(track.lengthM)) / 2;
  return POINTS.sights * Math.min(1, interest / FULL_INTEREST) * lengthFactor;
}

interface ScoredHike {
  hike: Hike;
  routePoints: number;
  sightPoints: number;
}

function getPoints({ routePoints, sightPoints }: ScoredHike): number {
  return routePoints + sightPoints;
}

function listRankedGroups(
  hikes: readonly ScoredHike[],
  getKey: (hike: Hike) => unknown,
): ScoredHike[][] {
  const rankedHikes = hikes.toSorted((left, right) => getPoints(right) - getPoints(left));
  return [...groupBy(rankedHikes, ({ hike }) => getKey(hike)).values()];
}

/**
 * Sets the notability of the hikes that have no page views, from their sights, relief, length and
 * shape. Neither the walks to one sight nor those of one department fill the first page.
 */
export function rankHikes(hikes: readonly Hike[]): void {
  const scoredHikes = hikes
    .filter(({ place, cluster }) => estimatePageviews(place, cluster) === 0)
    .map((hike) => ({ hike, routePoints: scoreRoute(hike), sightPoints: scoreSights(hike) }));
  const preciseHikes = scoredHikes.filter(({ hike }) => !hike.track.isApproximate);
  for (const scoredHike of scoredHikes) {
    scoredHike.hike.place.notability = Math.round(APPROXIMATE_SHARE * getPoints(scoredHike));
  }
  for (const group of listRankedGroups(preciseHikes, ({ sights }) => sights[0])) {
    for (const [index, scoredHike] of group.entries()) {
      scoredHike.sightPoints /= (index + 1) ** SAME_SIGHT_DECAY_EXPONENT;
    }
  }
  for (const group of listRankedGroups(preciseHikes, ({ place }) => place.departmentCode)) {
    for (const [index, scoredHike] of group.entries()) {
      const points = getPoints(scoredHike) / (index + 1) ** DEPARTMENT_DECAY_EXPONENT;
      scoredHike.hike.place.notability = Math.round(POINTS.preciseTrack + points);
    }
  }
}
