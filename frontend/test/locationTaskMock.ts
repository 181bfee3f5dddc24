export const mockDevice = { permission: 'granted', isLocationOn: true, taskOptions: null };

/** The part of expo-location that a navigation's background task uses. */
export const expoLocation = {
  Accuracy: { Highest: 5, BestForNavigation: 6 },
  ActivityType: { AutomotiveNavigation: 2, Fitness: 3 },
  getForegroundPermissionsAsync: async () => ({ status: mockDevice.permission }),
  requestForegroundPermissionsAsync: async () => ({ status: mockDevice.permission }),
  hasServicesEnabledAsync: async () => mockDevice.isLocationOn,
  hasStartedLocationUpdatesAsync: async () => mockDevice.taskOptions !== null,
  startLocationUpdatesAsync: jest.fn(async (_name, options) => (mockDevice.taskOptions = options)),
  stopLocationUpdatesAsync: async () => (mockDevice.taskOptions = null),
};
