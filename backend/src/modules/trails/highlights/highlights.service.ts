import { locateOnTrack } from '@vadrouille/domain/trails/locate-on-track';
import { measureTrack, type MeasuredSegment, type Track } from '@vadrouille/domain/trails/track';
import { listTrackBoxes } from '@vadrouille/domain/trails/track-boxes';
import {
  getTrailPlaceRadiusM,
  TRAIL_HIGHLIGHTS,
  TRAIL_LAKE_RADIUS_M,
} from '@vadrouille/domain/trails/trail-highlights';
import type { TrailSummary } from '@vadrouille/domain/trails/trail-summary';

import { decodeTrack } from '../../../geography/track-codec';
import type { Database } from '../../../infrastructure/database/database';
import { writePlaceBatches } from '../../places/place-batches.service';
import { saveTrailSummaries } from '../../places/place-editing.service';
import { describeTrack } from '../describe-track';
import { classifySite } from './classify-site';
import {
  listSiteCandidates,
  listSitesInBoxes,
  listStaleTrailIds,
  readPlaceNames,
  replaceSites,
  takeStaleTrails,
} from './highlights.repository';
import { listNamedHighlights } from './hike-name';
import { reachesLargeLake, reachesSea } from './shores';

interface SummarizedTrail {
  placeId: string;
  line: Track;
  summary: TrailSummary;
}

/** Sets the `highlights` of each summary, with two queries for all. */
export async function addHighlights(
  database: Database,
  trails: readonly SummarizedTrail[],
): Promise<SummarizedTrail[]> {
  const namesById = await readPlaceNames(
    database,
    trails.map(({ placeId }) => placeId),
  );
  const searches = trails.map((trail) => ({
    trail,
    highlights: new Set(listNamedHighlights(namesById.get(trail.placeId) ?? '')),
    segments: undefined as MeasuredSegment[] | undefined,
  }));
  const boxes = searches.flatMap((search) =>
    listTrackBoxes(search.trail.line, TRAIL_LAKE_RADIUS_M).map((bbox) => ({ bbox, search })),
  );
  const sites = await listSitesInBoxes(
    database,
    boxes.map(({ bbox }) => bbox),
  );
  for (const site of sites) {
    const { search } = boxes[site.boxIndex]!;
    if (search.highlights.has(site.highlight)) continue;
    search.segments ??= measureTrack(search.trail.line);
    const { offsetM } = locateOnTrack(search.segments, site);
    if (offsetM <= getTrailPlaceRadiusM(site.highlight)) search.highlights.add(site.highlight);
  }
  return searches.map(({ trail, highlights }) => {
    if (reachesSea(trail.line)) highlights.add('sea');
    if (reachesLargeLake(trail.line)) highlights.add('lake');
    const orderedHighlights = TRAIL_HIGHLIGHTS.filter((highlight) => highlights.has(highlight));
    return { ...trail, summary: { ...trail.summary, highlights: orderedHighlights } };
  });
}

/** Records the current state of `placeIds`, or of every place, and marks the trails that it affects. */
export async function syncHighlightSites(
  database: Database,
  placeIds?: readonly string[],
): Promise<void> {
  const sites = (await listSiteCandidates(database, placeIds)).flatMap((place) => {
    const highlight = classifySite(place);
    return highlight ? [{ placeId: place.id, highlight, lon: place.lon, lat: place.lat }] : [];
  });
  await replaceSites(database, sites, placeIds);
}

async function refreshTrailBatch(
  transaction: Database,
  placeIds: readonly string[],
): Promise<void> {
  const trails = (await takeStaleTrails(transaction, placeIds)).map(({ placeId, trackData }) => ({
    placeId,
    ...describeTrack(decodeTrack(trackData)),
  }));
  await saveTrailSummaries(transaction, await addHighlights(transaction, trails));
}

/** Recomputes the summaries that `syncHighlightSites` has marked. `database` is not a transaction. */
export async function refreshStaleHighlights(database: Database): Promise<void> {
  await writePlaceBatches(database, await listStaleTrailIds(database), refreshTrailBatch);
}
