export const MAX_REGION_COUNT = 10;
export const MAX_REGION_BYTES = 500_000_000;
export const REGION_NAME_MAX_LENGTH = 80;

/** About 80 km square. A larger box is rejected whatever the size of its tiles. */
export const MAX_REGION_TILE_COUNT = 50_000;

/** The server pauses a build whose status no client has requested for this long. */
export const BUILD_IDLE_TIMEOUT_MS = 5 * 60_000;
