import { groupBy } from '@vadrouille/domain/collections/group-by';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { greatest, least, max, median, pairs, sum } from 'd3-array';

import type { Hike } from './describe-hikes';
import { parseHikeName } from './parse-hike-name';
import { parseStageName, type StageName } from './parse-stage-name';

/** Two stages are consecutive when their ends are this close. */
const JUNCTION_MAX_GAP_M = 1500;

/** Stages are of one route within this distance of each other: with its name, and without. */
const NAMED_ROUTE_MAX_GAP_M = 150_000;
const UNNAMED_ROUTE_MAX_GAP_M = 20_000;

/** Shorter lines that are not called stages are the sections of a local path network. */
const STAGE_MIN_LENGTH_M = 6000;

/** Lines without a number form a route from this total length. */
const CHAIN_MIN_LENGTH_M = 30_000;

/** Only a long route has such a name, so its lines form one route across gaps of this length. */
const LONG_ROUTE_NAME =
  /^(?:GRP? ?\d|via |voie |(?:de|du|des) .+ (?:à|aux?) |grande? t|traversée )/i;
const LONG_ROUTE_MAX_GAP_M = 40_000;

export interface Stage extends StageName {
  hike: Hike;
}

export interface LongRoute {
  /** Empty when the sources give none. */
  name: string;
  /** In walking order. */
  stages: Stage[];
  /** The hike that covers every stage. */
  wholeHike?: Hike;
}

function getRouteKey(routeName: string): string {
  return normalizeSearchText(routeName).replace(/^(?:les?|la|l) /, '');
}

function measureGapM({ hike: left }: Stage, { hike: right }: Stage): number {
  return Math.min(
    ...[left.place, left.end].flatMap((from) =>
      [right.place, right.end].map((to) => computeDistanceM(from, to)),
    ),
  );
}

/** Returns the connected components of `stages`, where an edge is a gap of at most `maxGapM`. */
function splitByGap(stages: readonly Stage[], maxGapM: number): Stage[][] {
  const remaining = new Set(stages);
  return stages.flatMap((first) => {
    if (!remaining.delete(first)) return [];
    const component = [first];
    for (const member of component) {
      for (const other of remaining) {
        if (measureGapM(member, other) <= maxGapM && remaining.delete(other)) component.push(other);
      }
    }
    return [component];
  });
}

/** The branches of one network may each number their stages from 1. */
function splitSeries(stages: Stage[]): Stage[][] {
  const numberCount = new Set(stages.map(({ stageNumber }) => stageNumber)).size;
  const isRepeated = stages.length >= 1.5 * numberCount;
  if (!isRepeated || stages.some(({ hike }) => hike.track.isApproximate)) return [stages];
  const series: Stage[][] = [];
  for (const stage of sortByNumber(stages)) {
    const previousStages = series.find(
      (others) =>
        others.at(-1)!.stageNumber !== stage.stageNumber &&
        measureGapM(others.at(-1)!, stage) <= JUNCTION_MAX_GAP_M,
    );
    if (previousStages) previousStages.push(stage);
    else series.push([stage]);
  }
  return series;
}

function sortByNumber(stages: readonly Stage[]): Stage[] {
  return stages.toSorted(({ stageNumber: left = '' }, { stageNumber: right = '' }) =>
    left.localeCompare(right, 'en', { numeric: true }),
  );
}

/** Numbered walks of one valley share a trailhead, whereas each stage starts where one ends. */
function isSequence(stages: readonly Stage[]): boolean {
  const areLinked = (left?: Stage, right?: Stage): boolean =>
    !!left && !!right && measureGapM(left, right) <= JUNCTION_MAX_GAP_M;
  const linkCount = stages.filter(
    (stage, index) => areLinked(stage, stages[index + 1]) && !areLinked(stage, stages[index + 2]),
  ).length;
  const medianLengthM = median(stages, ({ hike }) => hike.track.lengthM) ?? 0;
  return linkCount >= Math.max(2, stages.length / 3) && medianLengthM >= STAGE_MIN_LENGTH_M;
}

/** Follows the lines from `first`, end to end, in either direction. */
function followChain(first: Stage, stages: readonly Stage[], maxGapM: number): Stage[] {
  const remaining = new Set(stages);
  const chain: Stage[] = [];
  let entry: Coordinates = first.hike.place;
  for (let stage: Stage | undefined = first; stage;) {
    remaining.delete(stage);
    chain.push(stage);
    const { place: start, end }: Hike = stage.hike;
    const exit: Coordinates =
      computeDistanceM(entry, start) <= computeDistanceM(entry, end) ? end : start;
    const measureEntryGapM = ({ hike }: Stage): number =>
      Math.min(computeDistanceM(exit, hike.place), computeDistanceM(exit, hike.end));
    stage = least(remaining, measureEntryGapM);
    if (stage && measureEntryGapM(stage) > maxGapM) break;
    entry = exit;
  }
  return chain;
}

/** Orders the stages that have no number by their geometry. Branches are left out. */
function listChains(stages: readonly Stage[], routeName: string): Stage[][] {
  const maxGapM = LONG_ROUTE_NAME.test(routeName) ? LONG_ROUTE_MAX_GAP_M : JUNCTION_MAX_GAP_M;
  const longStages = stages.filter(({ hike }) => hike.track.lengthM >= STAGE_MIN_LENGTH_M);
  return splitByGap(longStages, maxGapM)
    .map((component) => {
      const chains = component.map((first) => followChain(first, component, maxGapM));
      // The longest chain, and among equals that with the smallest gaps.
      const scoreChain = (chain: Stage[]): number =>
        sum(pairs(chain, measureGapM), (gapM) => 2 * maxGapM - gapM);
      return greatest(chains, scoreChain) ?? [];
    })
    .filter((chain) => sum(chain, ({ hike }) => hike.track.lengthM) >= CHAIN_MIN_LENGTH_M);
}

function listSequences(stages: readonly Stage[], routeName: string): Stage[][] {
  const { kind } = parseHikeName(routeName);
  const maxGapM = routeName ? NAMED_ROUTE_MAX_GAP_M : UNNAMED_ROUTE_MAX_GAP_M;
  const numberedStages = stages.filter(
    ({ stageNumber, isExplicit }) => isExplicit || (stageNumber && kind !== 'code'),
  );
  const sequences = splitByGap(numberedStages, maxGapM)
    .flatMap(splitSeries)
    .map(sortByNumber)
    .filter(
      (sequence) =>
        sequence.some(({ isExplicit }) => isExplicit) ||
        LONG_ROUTE_NAME.test(routeName) ||
        isSequence(sequence),
    );
  if (sequences.length > 0 || kind !== 'proper') return sequences;
  return listChains(
    stages.filter(({ stageNumber }) => !stageNumber),
    routeName,
  );
}

function findWholeHike(stages: readonly Stage[], homonyms: readonly Hike[]): Hike | undefined {
  const stageHikes = stages.map(({ hike }) => hike);
  const totalLengthM = sum(stageHikes, ({ track }) => track.lengthM);
  const minLengthM = Math.max(
    0.8 * totalLengthM,
    max(stageHikes, ({ track }) => track.lengthM)!,
  );
  return homonyms.find(
    (hike) =>
      hike.track.lengthM > minLengthM &&
      stageHikes.some(({ place }) => computeDistanceM(place, hike.place) < hike.track.lengthM / 2),
  );
}

/** Groups the stages among `hikes` by route. A route has a single stage when the others are absent. */
export function listLongRoutes(hikes: readonly Hike[]): LongRoute[] {
  const hikesByKey = groupBy(hikes, ({ name }) => getRouteKey(name.text));
  const possibleStages = hikes
    .map((hike): Stage => ({ hike, ...parseStageName(hike.sourceName) }))
    .filter(({ hike, isExplicit }) => isExplicit || !hike.track.isLoop);
  return [...groupBy(possibleStages, ({ routeName }) => getRouteKey(routeName))].flatMap(
    ([routeKey, candidates]) => {
      const [{ routeName, isExplicit }] = candidates;
      if (candidates.length === 1 && !isExplicit) return [];
      return listSequences(candidates, routeName)
        .filter((stages) => stages.length > 1 || stages[0]?.isExplicit)
        .map((stages) => ({
          name: routeName,
          stages,
          wholeHike: findWholeHike(stages, hikesByKey.get(routeKey) ?? []),
        }));
    },
  );
}
