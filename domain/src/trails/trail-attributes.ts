export const TRAIL_SURFACES = ['paved', 'gravel', 'dirt', 'rock', 'mixed'] as const;
export type TrailSurface = (typeof TRAIL_SURFACES)[number];

/** In ascending order. */
export const TRAIL_DIFFICULTIES = ['easy', 'moderate', 'hard', 'expert'] as const;
export type TrailDifficulty = (typeof TRAIL_DIFFICULTIES)[number];

export const TRAIL_SHAPES = ['loop', 'out_and_back', 'one_way'] as const;
export type TrailShape = (typeof TRAIL_SHAPES)[number];

/** A part of a track, between two distances from its start. Stretches do not overlap. */
export interface TrackStretch {
  startM: number;
  endM: number;
  surface?: TrailSurface;
  /** OpenStreetMap's `sac_scale`, from 1 (T1) to 6 (T6). */
  sacScale?: number;
  isTunnelOrBridge?: boolean;
}

export interface PublishedStatistics {
  gainM?: number;
  lossM?: number;
  maxSlopePct?: number;
  durationMin?: number;
  difficulty?: TrailDifficulty;
}

/** The attributes that a source states for a trail, besides its track. */
export interface TrailAttributes {
  /** The source declares its lines generalised. */
  isSimplified?: boolean;
  /** The source declares that its lines stay within this distance of the surveyed ones. */
  toleranceM?: number;
  /** The source calls the walk a loop, so a line that does not close is only a part of it. */
  isDeclaredLoop?: boolean;
  /** True once the elevations are those of an elevation model. */
  hasModelElevation?: boolean;
  stretches?: TrackStretch[];
  published?: PublishedStatistics;
  publishedElevationRangeM?: [min: number, max: number];
}
