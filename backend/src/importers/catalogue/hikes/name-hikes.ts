import { groupBy } from '@vadrouille/domain/collections/group-by';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { appendComplement } from '@vadrouille/domain/i18n/french-grammar';
import { PLACE_NAME_MAX_LENGTH } from '@vadrouille/domain/places/limits';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import type { Geography } from '../../../geography/create-geography';
import { parseName } from '../../../geography/names/parse-name';
import { listWholeCandidates } from '../merge/match-tracks';
import { shortenName } from '../text/clean-text';
import type { Hike } from './describe-hikes';
import { listLongRoutes, type LongRoute, type Stage } from './list-long-routes';

/** A name that this many hikes share identifies none of them. */
const COMMON_NAME_MIN_COUNT = 3;

/** A hamlet farther from a point of the track is not on the way. */
const LOCALITY_MAX_DISTANCE_M = 800;

/** A one-way line of this length is known by both of its ends. */
const SECTION_MIN_LENGTH_M = 15_000;

const SIGHT_NAME_MAX_LENGTH = 40;

/** The names that take "de" and not "depuis": "Parcours sportif de Gap". */
const THEMED_NAME =
  /^(?:parcours|sentier|circuit) (?:de |d'|du )?(?:sportif|santé|botanique|découverte|interprétation|patrimoine|pédagogique)$/i;

/** A name that ends with the bare noun of its sight: "Tour du lac". */
const BARE_SIGHT_NOUN =
  /(?<=(?:du|de la|[Ll]e|[Ll]a) |[Ll]')(?:lac|étang|château|cascade|grotte)$/i;

const ENDS_LABEL = /^(.+?) (?:[-–/à]|->) (.+)$/;

function includesName(text: string, name: string): boolean {
  return ` ${normalizeSearchText(text)} `.includes(` ${normalizeSearchText(name)} `);
}

/** Adds the commune of the start. One that is inferred without outlines is only near it. */
function appendStart(text: string, { place }: Hike, preposition: 'de' | 'depuis'): string {
  if (!place.commune) return text;
  if (place.isCommuneApproximate) return appendComplement(`${text} près`, place.commune);
  return preposition === 'de'
    ? appendComplement(text, place.commune)
    : `${text} depuis ${place.commune}`;
}

function findLocalityName(position: Coordinates, { communes }: Geography): string | undefined {
  const [nearest] = communes.findLocalities(position);
  return nearest && nearest.distanceM <= LOCALITY_MAX_DISTANCE_M ? nearest.point.name : undefined;
}

/** Returns undefined when both ends have the same name, or one has none. */
function formatEnds({ place, end }: Hike, geography: Geography): string | undefined {
  const { commune: endCommune, isCommuneApproximate } = geography.findAreas(end);
  // A hamlet beside an end is a fact, while a commune that no outline confirms is a guess.
  const [startName, endName] =
    endCommune === place.commune || isCommuneApproximate || place.isCommuneApproximate
      ? [place, end].map((position) => findLocalityName(position, geography))
      : [place.commune, endCommune];
  return startName && endName && startName !== endName ? `${startName} – ${endName}` : undefined;
}

function listSightNames({ sights }: Hike, startName: string): string[] {
  return sights
    .filter(({ place }) => place.access !== 'exterior_only' || place.wikipediaUrl)
    .map(({ place }) => place.name)
    .filter((name) => name.length <= SIGHT_NAME_MAX_LENGTH && !/[(\d]/.test(name))
    .filter((name) => name !== startName && !parseName(name).isGeneric);
}

/** Builds a name from the start and the main place on the way. */
function createName(hike: Hike, startName: string, geography: Geography): string {
  const { isLoop } = hike.track;
  const [sightName] = listSightNames(hike, startName);
  if (sightName) {
    if (!includesName(sightName, startName)) return appendStart(sightName, hike, 'depuis');
    return `${sightName} ${isLoop ? 'en boucle' : 'à pied'}`;
  }
  const ends = !isLoop && formatEnds(hike, geography);
  if (ends) return ends;
  const name = appendStart(isLoop ? 'Boucle' : 'Sentier', hike, 'de');
  const localityName = findLocalityName(hike.midpoint, geography);
  return localityName && localityName !== startName ? `${name} par ${localityName}` : name;
}

/** Completes a name that many walks could have. */
function qualifyName(hike: Hike, startName: string, geography: Geography): string {
  const { text } = hike.name;
  const noun = BARE_SIGHT_NOUN.exec(text)?.[0].toLowerCase();
  const sightName = listSightNames(hike, startName).find((name) =>
    name.toLowerCase().startsWith(`${noun} `),
  );
  if (noun && sightName) return text.slice(0, -noun.length) + noun + sightName.slice(noun.length);
  if (includesName(text, startName) || text.includes('depuis ')) return text;
  const { isLoop, isApproximate, lengthM } = hike.track;
  const isSection = !isLoop && (isApproximate || lengthM >= SECTION_MIN_LENGTH_M);
  const ends = isSection && formatEnds(hike, geography);
  if (ends) return `${text.replace(/, .* - .*/, '')} : ${ends}`;
  return appendStart(text, hike, THEMED_NAME.test(text) ? 'de' : 'depuis');
}

function formatStageName(stage: Stage, routeName: string, geography: Geography): string {
  const { hike, stageNumber, label } = stage;
  const title = [routeName, stageNumber && `étape ${stageNumber}`].filter(Boolean).join(', ');
  // A coarse line may be only a piece of the stage that its label describes.
  const ends =
    ENDS_LABEL.test(label) && !hike.track.isApproximate
      ? label.replace(/ (?:[-/]|->) /g, ' – ')
      : formatEnds(hike, geography);
  const names = [ends && `${title} : ${ends}`, appendStart(title, hike, 'depuis')];
  return capitalizeText(
    names.find((name) => name && name.length <= PLACE_NAME_MAX_LENGTH) ?? title,
  );
}

function applyLongRoute({ name, stages, wholeHike }: LongRoute, geography: Geography): void {
  const [first, last] = [stages[0]!.hike, stages.at(-1)!.hike];
  const route = {
    routeKey: String(first.place.sourceIds[0]),
    routeName: name || (formatEnds({ ...first, end: last.end }, geography) ?? first.place.name),
  };
  for (const [stageIndex, stage] of stages.entries()) {
    const { hike, stageNumber = null } = stage;
    hike.place.name = formatStageName(stage, name, geography);
    hike.place.trailStage = { ...route, stageIndex, stageNumber };
  }
  if (wholeHike) wholeHike.place.trailStage ??= { ...route, stageIndex: null, stageNumber: null };
}

/** Tells apart the hikes of one commune that have the same name: by a hamlet, else by length. */
function distinguishHomonyms(hikes: readonly Hike[], geography: Geography): void {
  const listSuffixes = [
    (hike: Hike): string => {
      const localityName = findLocalityName(hike.midpoint, geography);
      const isNew = localityName && !includesName(hike.place.name, localityName);
      return isNew && !hike.place.name.includes(' par ') ? ` par ${localityName}` : '';
    },
    ({ track: { lengthM, isLoop, isApproximate } }: Hike): string =>
      isLoop && !isApproximate ? ` (${Math.max(1, Math.round(lengthM / 1000))} km)` : '',
  ];
  for (const formatSuffix of listSuffixes) {
    const groups = groupBy(hikes, ({ place }) => `${place.commune}|${place.name.toLowerCase()}`);
    for (const homonyms of groups.values()) {
      if (new Set(homonyms.length > 1 ? homonyms.map(formatSuffix) : []).size < 2) continue;
      for (const hike of homonyms) hike.place.name += formatSuffix(hike);
    }
  }
}

/** Sets the name and the long route of each hike. The names of its sources stay searchable. */
export function nameHikes(hikes: readonly Hike[], geography: Geography): void {
  for (const homonyms of groupBy(hikes, ({ name }) => normalizeSearchText(name.text)).values()) {
    for (const hike of homonyms) {
      const { place, name, sourceName } = hike;
      const isCommon = name.kind === 'generic' || homonyms.length >= COMMON_NAME_MIN_COUNT;
      const isCode = name.kind === 'code' || name.text === place.commune;
      if (!place.commune) place.name = name.kind === 'proper' ? name.text : sourceName;
      else if (isCode) place.name = createName(hike, place.commune, geography);
      else place.name = isCommon ? qualifyName(hike, place.commune, geography) : name.text;
    }
  }
  for (const route of listLongRoutes(hikes)) applyLongRoute(route, geography);
  distinguishHomonyms(hikes, geography);
  for (const { place, cluster } of hikes) {
    place.name = shortenName(place.name);
    const sourceNames = listWholeCandidates(cluster).map(({ record }) => record.name);
    place.otherNames = [...new Set(sourceNames)].filter((name) => !includesName(place.name, name));
  }
}
