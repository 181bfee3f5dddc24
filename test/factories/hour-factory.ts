/** Returns 24 dry and calm hours from Paris midnight. `getOverrides` receives the hour of the day. */
export function createHours(midnight = '2027-07-13T22:00Z', getOverrides = (_hour) => ({})) {
  return Array.from({ length: 24 }, (_, hour) => ({
    time: new Date(Date.parse(midnight) + hour * 3_600_000).toISOString(),
    temperatureC: 20,
    feltTemperatureC: 19,
    windKmh: 10,
    gustKmh: 15,
    precipitationMm: 0,
    isSnow: false,
    cloudCover: 0.2,
    uvIndex: 3,
    stormRisk: 'none',
    freezingLevelM: 3500,
    snowDepthCm: 0,
    stepHours: 1,
    isInterpolated: false,
    ...getOverrides(hour),
  }));
}
