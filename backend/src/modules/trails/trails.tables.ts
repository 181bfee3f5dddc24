import type { Track } from '@vadrouille/domain/trails/track';
import type { TrailSummary } from '@vadrouille/domain/trails/trail-summary';

/** Increment it when `places.trail` or `trails.line` change: the next import recomputes them. */
export const TRAIL_RULES_VERSION = 2;

interface TrailsTable {
  placeId: string;
  /** The hash of the source's track. Null for a submitted track. */
  trackHash: string | null;
  /** The result of `encodeTrack`, with any missing elevation filled. */
  trackData: Buffer;
  /** The newest fine elevation model when the track was filled, or 0. Null if it needs none. */
  latestModelId: number | null;
  /** The `TRAIL_RULES_VERSION` of its statistics. */
  rulesVersion: number;
  /** The simplified track as an indexed `geography`, for `ST_DWithin`. */
  line: string;
  /** The routing graph that `trackData` was last matched to. Writing a track resets it. */
  matchedGraphId: string | null;
  /** The parts of `line` that the last match left off the network. Null if it matched none. */
  unmatchedLine: string | null;
  /** True from a change of a nearby place until the summary is recomputed. */
  hasStaleHighlights: boolean;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    trails: TrailsTable;
  }
}

export type TrailInput = Pick<TrailsTable, 'placeId' | 'trackHash' | 'trackData'>;

export interface TrailWrite extends Omit<
  TrailsTable,
  'line' | 'matchedGraphId' | 'unmatchedLine' | 'rulesVersion' | 'hasStaleHighlights'
> {
  /** Without elevations. */
  line: Track;
  summary: TrailSummary;
}
