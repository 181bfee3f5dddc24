import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';
import type { TravelMode } from '@vadrouille/domain/routing/route';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocationAccess {
  permission: LocationPermission;
  /** Whether a request would show the system prompt. Android shows it again after one denial. */
  canAskAgain: boolean;
  /** The user allows only a position that is a few kilometers off. */
  isApproximate: boolean;
}

export interface PositionListener {
  onFix: (fix: PositionFix) => void;
  /** Receives degrees clockwise from north, or null while the compass is not calibrated. */
  onCompassHeading: (headingDeg: number | null) => void;
}

export interface PositionOptions {
  timeoutMs: number;
  /** Waits for a new satellite fix. The default may be a minute old and 100 m off. */
  isPrecise?: boolean;
}

export interface WatchOptions {
  mode: TravelMode;
  /** Shown by Android for as long as the watch runs. */
  notification: { title: string; body: string };
  onFix: (fix: PositionFix) => void;
}

/** The device's position and the foreground permission to read it. */
export interface LocationProvider {
  /** Never shows a system prompt. */
  getPermission(): Promise<LocationPermission>;
  /** The permission with its details. Never shows a system prompt. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when there is no fix within `timeoutMs`. Requires a granted permission. */
  getCurrentPosition(options: PositionOptions): Promise<PositionFix>;
  /** Delivers fixes in the foreground until the returned function is called. */
  subscribeToPosition(listener: PositionListener): () => void;
  /**
   * Delivers about one fix a second, on phones also with the screen locked. There is one watch at
   * a time, which a second call replaces. Rejects without the permission or with location off.
   */
  startPositionWatch(options: WatchOptions): Promise<void>;
  /** Also stops a watch that the system kept from a previous run of the app. */
  stopPositionWatch(): Promise<void>;
}
