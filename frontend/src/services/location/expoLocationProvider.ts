import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { getCurrentPosition, subscribeToPosition } from './foregroundPosition';
import type { LocationAccess, LocationPermission, LocationProvider } from './locationProvider';
import { startPositionWatch, stopPositionWatch } from './positionWatch';

export const expoLocationProvider: LocationProvider = {
  async getPermission(): Promise<LocationPermission> {
    return (await Location.getForegroundPermissionsAsync()).status;
  },

  async getAccess(): Promise<LocationAccess> {
    const { status, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
    return {
      permission: status,
      // On the web, expo-location reports `canAskAgain` for a blocked site too.
      canAskAgain: canAskAgain && !(Platform.OS === 'web' && status === 'denied'),
      isApproximate: android?.accuracy === 'coarse' || ios?.accuracy === 'reduced',
    };
  },

  async requestPermission(): Promise<LocationPermission> {
    return (await Location.requestForegroundPermissionsAsync()).status;
  },

  getCurrentPosition,
  subscribeToPosition,
  startPositionWatch,
  stopPositionWatch,
};
