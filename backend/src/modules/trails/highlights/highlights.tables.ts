import type { TrailHighlight } from '@vadrouille/domain/trails/trail-highlights';

/** A place as the highlights of the trails last saw it. A difference tells which are stale. */
export interface HighlightSite {
  placeId: string;
  /** A hike's row holds what its name attests, only so that a new name marks it as stale. */
  highlight: TrailHighlight | `name:${string}`;
  lon: number;
  lat: number;
}

declare module '../../../infrastructure/database/tables' {
  interface Tables {
    highlightSites: HighlightSite;
  }
}
