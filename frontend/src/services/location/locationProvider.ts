import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface PositionOptions {
  timeoutMs: number;
  /** Waits for a new satellite fix. The default may be a minute old and 100 m off. */
  isPrecise?: boolean;
}

/** The device's position and the foreground permission to read it. */
export interface LocationProvider {
  /** Never shows a system prompt. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when there is no fix within `timeoutMs`. Requires a granted permission. */
  getCurrentPosition(options: PositionOptions): Promise<Coordinates>;
}
