import { onlineManager } from '@tanstack/react-query';
import { predictTides } from '@vadrouille/domain/tides/predict-tides';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createArchiveFiles, createPlaceEntry } from '../../../../test/factories/archive-factory';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { storeRegion } from '../../../test/storeRegion';
import { failWithNetworkError } from '../../../test/stubHttp';

const PLACE_PATH = `/places/${TEST_PLACE.id}`;
const TIDE_MODEL = {
  station: { name: 'Le Crouesty', distanceKm: 18, isAcrossInlet: true },
  hasTidalPassage: false,
  meanLevelM: 3.3,
  constituents: [['M2', 1.6, 103]],
  referenceConstituents: [['M2', 2.05, 109]],
};
const ZONE = {
  kind: 'vigilance',
  zoneName: 'Morbihan',
  url: 'https://vigilance.meteofrance.fr/fr',
};

function createBulletinReport(level, phenomenon) {
  const period = { startsAt: '2027-07-14T04:00:00.000Z', endsAt: '2027-07-14T22:00:00.000Z' };
  const ratings = [{ ...period, level, phenomenon }];
  const bulletin = { ...ZONE, ...period, issuedAt: period.startsAt, ratings, isDemo: false };
  return { bulletins: [bulletin], coverage: [ZONE] };
}

function openPlace(report, tideModel) {
  return renderApp(`/place/${TEST_PLACE.id}`, {
    routes: {
      ...createPlaceRoutes(),
      [`${PLACE_PATH}/conditions`]: { ...report, hasTides: tideModel !== undefined },
      [`${PLACE_PATH}/tides`]: ({ params }) => predictTides(tideModel, params.from, params.days),
    },
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-07-14T06:00Z') }));

it('says yes to today, and hedges a day without a bulletin or a forecast', async () => {
  await openPlace(createBulletinReport(1), TIDE_MODEL);
  await pressButton(/^Today: yes, a good day, Dry, 25°, light wind, .*low water \d\d:\d\d/i);
  expect(screen.getByText('No weather warning (green)')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: /Tomorrow: looks fine/ }));
  expect(screen.getByText('Weather warnings not available')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Tuesday: no forecast/ })).toBeOnTheScreen();
});

it('gives the level, validity and link of an orange bulletin', async () => {
  await openPlace(createBulletinReport(3, 'storm'));
  await pressButton('Today: not advised, Orange warning: thunderstorms');

  expect(screen.getByText(/^Morbihan · valid until .*14\sJul midnight/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'See on Météo-France' })).toBeOnTheScreen();
  expect(screen.queryByText('Tides', { includeHiddenElements: true })).toBeNull();
});

it('calls for care at a tidal passage, and promises no crossing', async () => {
  await openPlace(createBulletinReport(1), { ...TIDE_MODEL, hasTidalPassage: true });
  await pressButton(/^Today: take care, The sea covers the way: low water \d\d:\d\d/);

  expect(screen.getByText(/^Low water does not guarantee a safe crossing/)).toBeOnTheScreen();
});

it('predicts the tides of a saved place offline, and never shows an expired bulletin', async () => {
  const bbox = [-2.78, 47.627, -2.775, 47.63];
  const entry = {
    ...createPlaceEntry(TEST_PLACE),
    bulletinReport: createBulletinReport(1),
    tideModel: TIDE_MODEL,
  };
  await storeRegion({ bbox, files: createArchiveFiles({ bbox, entries: [entry] }) });
  jest.setSystemTime(new Date('2027-09-01T06:00Z'));
  onlineManager.setOnline(false);
  await renderApp(`/place/${TEST_PLACE.id}`, {
    routes: new Proxy({}, { get: () => failWithNetworkError }),
  });

  await pressButton(/^Tides, coefficient \d+/);
  await pressButton('Next day');
  expect(screen.getByText(/^Thursday,? 2\sSeptember/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tide curve: .*high water/i)).toBeOnTheScreen();
  expect(screen.getByText(/Le Crouesty, 18\skm away by sea. In this inlet/)).toBeOnTheScreen();
  await pressButton('Close');

  await pressButton(/^Today: no forecast/);
  expect(screen.getByText('Weather warnings not available')).toBeOnTheScreen();
  expect(screen.getByText(/^Saved for offline use on/)).toBeOnTheScreen();
});
