import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';

import type {
  LocationPermission,
  LocationProvider,
  PositionListener,
  WatchOptions,
} from '@/services/location/locationProvider';

interface FakeLocationState {
  permission: LocationPermission;
  /** The user's answer to the permission prompt. */
  promptResult: LocationPermission;
  /** Null simulates a device without a fix. */
  coordinates: Coordinates | null;
  promptCount: number;
  /** The running position watch. */
  watch: WatchOptions | null;
  /** The running foreground subscription. */
  listener: PositionListener | null;
  isApproximate: boolean;
}

interface FakeLocationProvider extends LocationProvider {
  state: FakeLocationState;
  /** Delivers a fix, accurate by default, to the running watch and subscription. */
  emitFix(fix: Coordinates & Partial<PositionFix>): void;
}

function completeFix(fix: Coordinates & Partial<PositionFix>): PositionFix {
  const defaults = { accuracyM: 5, altitudeM: null, headingDeg: null, speedMps: null };
  return { ...defaults, timestampMs: Date.now(), ...fix };
}

/** A test can change `state` to simulate a move or a change in the system settings. */
export function createFakeLocationProvider(
  initialState: Partial<FakeLocationState> = {},
): FakeLocationProvider {
  const state: FakeLocationState = {
    permission: 'undetermined',
    promptResult: 'granted',
    coordinates: null,
    promptCount: 0,
    watch: null,
    listener: null,
    isApproximate: false,
    ...initialState,
  };
  return {
    state,
    async getPermission(): Promise<LocationPermission> {
      return state.permission;
    },
    async getAccess() {
      const { permission, isApproximate } = state;
      return { permission, isApproximate, canAskAgain: permission !== 'denied' };
    },
    subscribeToPosition(listener) {
      state.listener = listener;
      return () => (state.listener = null);
    },
    async requestPermission(): Promise<LocationPermission> {
      state.promptCount += 1;
      if (state.permission === 'undetermined') state.permission = state.promptResult;
      return state.permission;
    },
    async getCurrentPosition(): Promise<PositionFix> {
      if (!state.coordinates) throw new Error('state.coordinates is null');
      return completeFix(state.coordinates);
    },
    async startPositionWatch(options) {
      if (state.permission !== 'granted') throw new Error('state.permission is not granted');
      state.watch = options;
    },
    async stopPositionWatch() {
      state.watch = null;
    },
    emitFix(fix) {
      state.watch?.onFix(completeFix(fix));
      state.listener?.onFix(completeFix(fix));
    },
  };
}
