import { onlineManager } from '@tanstack/react-query';
import { createSavedHours } from '@vadrouille/domain/offline/saved-hours';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  createArchiveFiles,
  createPlaceEntry,
} from '../../../../../test/factories/archive-factory';
import { createHours } from '../../../../../test/factories/hour-factory';
import weatherReport from '../../../../../test/fixtures/weather-report.json';
import { advanceTime } from '../../../../test/advanceTime';
import { createPlaceRoutes, TEST_PLACE } from '../../../../test/createPlaceRoutes';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { storeRegion } from '../../../../test/storeRegion';

const WEATHER_PATH = `/places/${TEST_PLACE.id}/weather`;
const { days, ...source } = weatherReport;
const REPORT = {
  ...source,
  date: '2027-07-14',
  snowElevationM: 2140,
  hours: createHours(undefined, (hour) => ({
    temperatureC: hour,
    snowDepthCm: 30,
    stepHours: 3,
    isInterpolated: hour % 3 !== 2,
    ...(hour >= 14 && hour < 17 && { stormRisk: 'high', precipitationMm: 2 }),
  })),
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-07-14T11:10Z') }));

async function openDay(label, routes) {
  const app = await renderApp(`/place/${TEST_PLACE.id}`, {
    routes: { ...createPlaceRoutes(), ...routes },
  });
  await pressButton(label);
  return app;
}

it('opens a day at the current hour, which a button or a touch moves', async () => {
  await openDay(/^Today: Sunny/, { [`${WEATHER_PATH}/hours`]: REPORT });
  expect(await screen.findByText('Temperature 13 °C')).toBeOnTheScreen();
  for (const text of [
    'Storms likely from 14:00 to 17:00',
    'Freezing level around 3,500 m',
    'Snow on the ground: about 30 cm at around 2,100 m',
    /one value every 3 hours/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  await pressButton('Next hour');
  expect(screen.getByText('Rain 6 mm in 3 h')).toBeOnTheScreen();

  const plot = screen.getByLabelText('Temperature by the hour, from 0 °C to 23 °C');
  fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 1000 } });
  expect(screen.getByText('Temperature 23 °C')).toBeOnTheScreen();
});

it('gives a seasonal day the chance of a dry day, and no hours', async () => {
  const report = { ...source, days: [...days.slice(0, -1), { ...days.at(-1), dryChancePct: 72 }] };
  await openDay(/72% chance of a dry day\. .*Typical/, { [WEATHER_PATH]: report });

  expect(await screen.findByText(/^No forecast covers this day yet/)).toBeOnTheScreen();
  expect(screen.queryByTestId('hour-chart')).toBeNull();
});

it('reads the hours of an offline region, with their age', async () => {
  const bbox = [-2.78, 47.627, -2.775, 47.63];
  const entry = {
    ...createPlaceEntry(TEST_PLACE),
    weather: weatherReport,
    savedHours: createSavedHours(REPORT),
  };
  await storeRegion({ bbox, files: createArchiveFiles({ bbox, entries: [entry] }) });
  await renderApp(`/place/${TEST_PLACE.id}`, { routes: createPlaceRoutes() });
  await screen.findAllByTestId('weather-day');
  await act(async () => onlineManager.setOnline(false));
  await advanceTime(5000);
  await pressButton(/^Today: Sunny/);

  expect(await screen.findByText('Storms likely from 14:00 to 17:00')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Saved weather, last updated/)).not.toHaveLength(0);
});
