import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import type { LocationPermission, LocationProvider } from '@/services/location/locationProvider';

interface FakeLocationState {
  permission: LocationPermission;
  /** The user's answer to the permission prompt. */
  promptResult: LocationPermission;
  /** Null simulates a device without a fix. */
  coordinates: Coordinates | null;
  promptCount: number;
}

/** A test can change `state` to simulate a move or a change in the system settings. */
export function createFakeLocationProvider(
  initialState: Partial<FakeLocationState> = {},
): LocationProvider & { state: FakeLocationState } {
  const state: FakeLocationState = {
    permission: 'undetermined',
    promptResult: 'granted',
    coordinates: null,
    promptCount: 0,
    ...initialState,
  };
  return {
    state,
    async getPermission(): Promise<LocationPermission> {
      return state.permission;
    },
    async requestPermission(): Promise<LocationPermission> {
      state.promptCount += 1;
      if (state.permission === 'undetermined') state.permission = state.promptResult;
      return state.permission;
    },
    async getCurrentPosition(): Promise<Coordinates> {
      if (!state.coordinates) throw new Error('state.coordinates is null');
      return state.coordinates;
    },
  };
}
