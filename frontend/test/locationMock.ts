import { Platform } from 'react-native';

export const { Accuracy, ActivityType } = jest.requireActual('expo-location');

const IS_ANDROID = Platform.OS === 'android';
/** Android prompts until the second denial, and iOS once. */
const MAX_DENIAL_COUNT = IS_ANDROID ? 2 : 1;

/** The phone behind this replacement of expo-location. `answer` is the user's reply to a prompt. */
export const device = {};

export function resetDevice(overrides) {
  Object.assign(device, {
    grant: 'precise',
    answer: 'precise',
    denialCount: 0,
    hasNetwork: true,
    hasSignal: true,
    lastLocation: null,
    positionWatches: new Set(),
    headingWatches: new Set(),
    ...overrides,
  });
}

function measureLocation({ accuracy }) {
  const usesSatellites = !IS_ANDROID || accuracy >= Accuracy.High;
  if (!device.hasSignal || !(usesSatellites || device.hasNetwork)) return null;
  const unknownValue = IS_ANDROID ? 0 : -1;
  const { lon, lat, ...measures } = device.position;
  const coords = {
    longitude: lon,
    latitude: lat,
    accuracy: device.grant === 'precise' ? 8 : 2000,
    altitude: 0,
    altitudeAccuracy: unknownValue,
    heading: unknownValue,
    speed: unknownValue,
    ...measures,
  };
  device.lastLocation = { coords, timestamp: Date.now() };
  return device.lastLocation;
}

export function moveDevice(position) {
  device.position = position;
  for (const { options, callback } of device.positionWatches) {
    const location = measureLocation(options);
    if (location) callback(location);
  }
}

function assertPermission() {
  if (!device.grant) throw new Error('Not authorized to use location services');
}

function addWatch(watches, watch) {
  assertPermission();
  watches.add(watch);
  return { remove: () => watches.delete(watch) };
}

export async function getForegroundPermissionsAsync() {
  const { grant, denialCount } = device;
  const deniedStatus = denialCount > 0 ? 'denied' : 'undetermined';
  return {
    status: grant ? 'granted' : deniedStatus,
    canAskAgain: Boolean(grant) || denialCount < MAX_DENIAL_COUNT,
    ...(IS_ANDROID
      ? { android: { accuracy: { precise: 'fine', approximate: 'coarse' }[grant] ?? 'none' } }
      : { ios: { accuracy: grant === 'approximate' ? 'reduced' : 'full' } }),
  };
}

export async function requestForegroundPermissionsAsync() {
  const isUpgradable = IS_ANDROID && device.grant === 'approximate';
  if ((!device.grant || isUpgradable) && device.denialCount < MAX_DENIAL_COUNT) {
    if (device.answer === device.grant) device.denialCount += 1;
    device.grant = device.answer;
  }
  return getForegroundPermissionsAsync();
}

export async function getLastKnownPositionAsync({ maxAge }) {
  assertPermission();
  return Date.now() - device.lastLocation?.timestamp <= maxAge ? device.lastLocation : null;
}

export async function getCurrentPositionAsync(options) {
  assertPermission();
  return measureLocation(options) ?? new Promise(() => undefined);
}

export const watchPositionAsync = async (options, callback) =>
  addWatch(device.positionWatches, { options, callback });
export const watchHeadingAsync = async (callback) => addWatch(device.headingWatches, callback);
export const hasServicesEnabledAsync = async () => true;
export const hasStartedLocationUpdatesAsync = async () => false;
export const startLocationUpdatesAsync = async () => assertPermission();
