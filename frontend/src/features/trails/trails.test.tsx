import { METERS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import { computeTrailStatistics } from '@vadrouille/domain/trails/trail-statistics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import 'react-native-gesture-handler/jestSetup';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFormatters } from '@/i18n/formatters';
import { saveFile } from '@/services/files/saveFile';

import weatherReport from '../../../../test/fixtures/weather-report.json';
import { advanceTime } from '../../../test/advanceTime';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { layOutMap } from '../../../test/layOutMap';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { replyWithError } from '../../../test/stubHttp';
import { listAxisTicksM } from './chart/elevationAxis';
import { ElevationChart } from './chart/ElevationChart';
import { buildPlotPaths } from './chart/plotGeometry';
import { sampleProfile } from './chart/sampleProfile';

jest.mock('@/services/files/saveFile', () => ({ saveFile: jest.fn() }));
jest.mock('./chart/ElevationChart', () => ({
  ElevationChart: jest.fn(jest.requireActual('./chart/ElevationChart').ElevationChart),
}));

const TRAIL_PATH = `/places/${TEST_PLACE.id}/trail`;
const PLOT_WIDTH = 200;

/** Returns 2 km of track heading north, with a point every 20 m. */
function createSegment(startLat, getElevationM) {
  return Array.from({ length: 101 }, (_, index) => {
    const position = [6, startLat + (index * 20) / METERS_PER_DEGREE];
    return getElevationM ? [...position, getElevationM(index * 20)] : position;
  });
}

function createTrail(segment, attributes) {
  const statistics = computeTrailStatistics([segment], attributes);
  return {
    ...statistics,
    placeId: TEST_PLACE.id,
    track: { type: 'LineString', coordinates: segment },
    elevationSource: statistics.highestPoint && 'file',
    maxElevationM: statistics.highestPoint?.elevationM ?? null,
    minElevationM: statistics.lowestPoint?.elevationM ?? null,
    isDemo: false,
  };
}

const CLIMB = createTrail(createSegment(45, (distanceM) => 1000 + distanceM / 5));

async function openTrail(trail, otherRoutes) {
  const place = { ...TEST_PLACE, name: 'Crêt de l’Œillon / nord', category: 'trail', trail };
  const routes = {
    ...createPlaceRoutes({ place }),
    [TRAIL_PATH]: trail,
    [`${TRAIL_PATH}/weather`]: { ...weatherReport, elevationM: 1400 },
    [`${TRAIL_PATH}/places`]: {
      items: [{ ...TEST_PLACE, trackDistanceKm: 1.2 }],
      nextCursor: null,
    },
    ...otherRoutes,
  };
  await renderApp(`/place/${place.id}`, { routes });
  return routes;
}

describe('Trail section', () => {
  it('moves the marker on a drag or a screen reader action, without rendering the section', async () => {
    await openTrail(CLIMB);
    const nativeEvent = { layout: { width: PLOT_WIDTH } };
    fireEvent(await screen.findByTestId('elevation-plot'), 'layout', { nativeEvent });
    await layOutMap();
    await screen.findByTestId('scrub-cursor');
    const getMarkerDistanceM = () => {
      const marker = screen
        .getAllByTestId('native-marker')
        .find(({ props }) => props.accessibilityLabel === 'Selected point');
      return (marker.props.coordinate.latitude - 45) * METERS_PER_DEGREE;
    };
    const slider = screen.getByRole('adjustable', { name: 'Position along the trail' });
    // The chart is not memoized, so it renders whenever one of its ancestors does.
    expect(ElevationChart).toHaveBeenCalled();
    ElevationChart.mockClear();

    await act(async () => {
      fireGestureHandler(getByGestureTestId('scrub'), [{ x: 20 }, { x: 60 }, { x: 100 }]);
      await jest.advanceTimersByTimeAsync(0);
    });
    expect(getMarkerDistanceM()).toBeCloseTo(1000);
    expect(slider).toHaveAccessibilityValue({ text: /^1\.0\skm, altitude 1,200\sm, slope \+20%$/ });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(getMarkerDistanceM()).toBeCloseTo(900);
    expect(ElevationChart).not.toHaveBeenCalled();
  });

  it('states the round trip of a one-way climb', async () => {
    await openTrail(CLIMB);
    const note = 'These figures are one way. Out and back: 4.0 km, 400 m of ascent, 1 h 48 min.';
    expect(await screen.findByText(note)).toBeOnTheScreen();
  });

  it('labels approximate, published and unknown statistics, and draws no chart', async () => {
    const published = { gainM: 310, durationMin: 150 };
    await openTrail(createTrail(createSegment(45), { isSimplified: true, published }));

    await screen.findByText(/^Approximate track/);
    for (const label of [
      'Distance, ≥ 2.0 km',
      'Publisher’s duration, 2 h 30 min',
      'Total ascent, 310 m',
      'Total descent, Unknown',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.queryByTestId('elevation-plot')).toBeNull();
    expect(screen.queryByTestId('highest-point-weather')).toBeNull();
  });

  it('keeps the summary when the track fails, then loads and exports it', async () => {
    const routes = await openTrail(CLIMB, {
      [TRAIL_PATH]: replyWithError(429, 'rate_limited'),
      [`${TRAIL_PATH}/gpx`]: '<gpx/>',
    });
    await screen.findByText('2.0 km · D+ 400 m · 1 h 4 min one way');
    routes[TRAIL_PATH] = CLIMB;
    await pressButton('Try again');
    await screen.findByText('After 1.2 km · Beach');
    await screen.findByTestId('trail-statistics');
    await pressButton('Export GPX');
    await advanceTime(0);

    expect(saveFile).toHaveBeenCalledWith({
      name: 'cret-de-l-oeillon-nord.gpx',
      mimeType: 'application/gpx+xml',
      content: '<gpx/>',
    });
  });
});

describe('elevation chart', () => {
  it.each([
    [10, 14],
    [-3, 6],
    [1000, 1000],
    [1035, 4806],
  ])('has an axis of at least 100 m that encloses %d to %d m', (minM, maxM) => {
    for (const units of ['metric', 'imperial']) {
      const ticksM = listAxisTicksM({ minM, maxM }, units);
      expect(ticksM.length).toBeLessThanOrEqual(5);
      expect(ticksM[0]).toBeLessThanOrEqual(minM);
      expect(ticksM.at(-1)).toBeGreaterThanOrEqual(Math.max(maxM, ticksM[0] + 100));
    }
  });

  it('colors each segment by its slope, and neither draws nor samples the gap', () => {
    const { profile } = computeTrailStatistics([
      createSegment(45, () => 1000),
      createSegment(46, (distanceM) => 1800 - distanceM / 5),
    ]);
    const plot = { profile, lengthM: 4000, width: PLOT_WIDTH, minM: 800, maxM: 1800 };
    const { linePath, areaPaths } = buildPlotPaths(plot);

    expect(linePath.match(/M/g)).toHaveLength(2);
    expect(areaPaths.map(Boolean)).toEqual([true, false, true, false]);
    expect(sampleProfile(profile, 1999).lat).toBeLessThan(45.02);
    expect(sampleProfile(profile, 2001).lat).toBeGreaterThan(46);
  });
});

it.each([
  [45, '45 min'],
  [119.6, '2 h'],
  [1920, '32 h'],
])('formats %d minutes as %s', (durationMin, expectedText) => {
  const text = createFormatters('en', 'metric').formatDuration(durationMin);
  expect(text.replaceAll('\u00A0', ' ')).toBe(expectedText);
});
