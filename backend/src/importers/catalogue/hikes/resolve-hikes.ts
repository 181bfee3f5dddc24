import type { CatalogueEntry } from '../catalogue-place';
import type { Candidate, Cluster } from '../merge/candidate';
import { listWholeCandidates, selectTrackCandidate } from '../merge/match-tracks';
import type { SkipReason, TrackSummary } from '../source-record';
import { parseHikeName } from './parse-hike-name';
import { parseStageName } from './parse-stage-name';

// These patterns are matched against the normalized name.

const CONNECTOR_NAME =
  /^(?:\d+\w? |sentiers? (?:de |d )?|chemin (?:de |d )?)?(?:liaison|acces|jonction|raccourci|raccord|raccordement|bretelle|deviation|diverticule|connexion|continuite|retour)s?\b|\b(?:variantes?|variant|alternative|extension \d|poteau \w\w \d+)\b/;

/** A loop may be named after a place called "La Jonction". */
const OPEN_CONNECTOR_NAME = /\b(?:liaison|jonction|raccourci|bretelle|deviation|retour \d|acces)\b/;

const NOT_ON_FOOT_NAME =
  /^(?:(?:boucle|circuit|parcours|piste|sentier|itineraire) )?(?:pedibus|vtt|equestre|cyclable|raquettes?|via ferrata)\b/;

/** Shows that a short line was published as a walk, and not as a section of a path network. */
const WALK_NAME =
  /\b(?:sentier|parcours|balade|promenade|randonnee|decouverte|cascades?|lacs?|belvedere|grottes?|gorges|sommet|pic|mont|chateau|tour|dolmen|menhir)\b/;

/** Matched against the raw name. A path network names each section by its two signposts. */
const SECTION_NAME = /^(?!.*(?:sentier|circuit|boucle|balade|chemin|parcours)).+(?: [-–/] ?|- )/i;

/** These sources list every signposted line. Other publishers choose their walks, however short. */
const NETWORK_SOURCE_ID = /^(?:osm|ign):/;

/** Lengths below which an open line is a fragment: any line, most lines, and a section. */
const WALK_MIN_LENGTH_M = 250;
const UNNAMED_WALK_MIN_LENGTH_M = 1500;
const SECTION_MIN_LENGTH_M = 2500;

function isDocumented(cluster: Cluster): boolean {
  return cluster.some(({ record }) => record.descriptionFr ?? record.wikipedia);
}

function isFragment({ record, name }: Candidate, track: TrackSummary): boolean {
  const { lengthM, isLoop, isApproximate } = track;
  if (!NETWORK_SOURCE_ID.test(record.id) && !isApproximate) return false;
  if (isLoop || lengthM >= SECTION_MIN_LENGTH_M) return false;
  if (lengthM < WALK_MIN_LENGTH_M) return true;
  if (parseStageName(record.name).isExplicit) return false;
  if (SECTION_NAME.test(record.name) || parseHikeName(record.name).kind === 'code') return true;
  return lengthM < UNNAMED_WALK_MIN_LENGTH_M && !WALK_NAME.test(name.normalized);
}

export function isConnectorName({ name: { normalized }, record }: Candidate): boolean {
  return (
    CONNECTOR_NAME.test(normalized) ||
    (!record.track?.isLoop && OPEN_CONNECTOR_NAME.test(normalized))
  );
}

function findHikeSkipReason(cluster: Cluster): SkipReason | undefined {
  const track = selectTrackCandidate(cluster)?.record.track;
  if (!track) return undefined;
  const walks = listWholeCandidates(cluster).filter(
    (candidate) => !isConnectorName(candidate) && !NOT_ON_FOOT_NAME.test(candidate.name.normalized),
  );
  if (walks.length === 0) return 'not_a_destination';
  if (isDocumented(cluster)) return undefined;
  if (walks.every((candidate) => isFragment(candidate, track))) return 'not_a_destination';
  const isUnnamed =
    track.isApproximate && walks.every(({ record }) => parseHikeName(record.name).kind === 'code');
  return isUnnamed ? 'unnamed' : undefined;
}

/** Returns the connectors, variants and fragments among `entries`, with the reason to skip each. */
export function resolveHikes(entries: readonly CatalogueEntry[]): Map<CatalogueEntry, SkipReason> {
  const skipReasons = new Map<CatalogueEntry, SkipReason>();
  for (const entry of entries) {
    const skipReason = entry.place.trackHash && findHikeSkipReason(entry.cluster);
    if (skipReason) skipReasons.set(entry, skipReason);
  }
  return skipReasons;
}
