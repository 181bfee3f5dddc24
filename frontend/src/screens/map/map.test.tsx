import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { createRef, useMemo, useState } from 'react';
import { Platform, Text, View } from 'react-native';
import { create } from 'zustand';

import { MapLine } from '@/components/map/MapLine';
import { MapMarker } from '@/components/map/MapMarker';
import { MapView } from '@/components/map/MapView';
import { MovingMarker } from '@/components/map/MovingMarker';
import { PointPicker } from '@/components/map/PointPicker';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { clearFilters } from '@/features/filters/filtersStore';
import { AppProviders } from '@/shell/AppProviders';

import { advanceTime } from '../../../test/advanceTime';
import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { layOutMap, TEST_MAP_SIZE } from '../../../test/layOutMap';
import { nativeMapMethods } from '../../../test/nativeMapsMock';
import { renderApp, TEST_API_URL } from '../../../test/renderApp';
import { replyWithError, stubHttp } from '../../../test/stubHttp';

const IS_IOS = Platform.OS === 'ios';
const { id, lon, lat, name, category } = TEST_PLACE;
const bbox = [lon, lat, lon, lat];
const latLng = { latitude: lat, longitude: lon };
const pin = { id, lon, lat, bbox, placeCount: 1, place: { name, category } };
const cluster = { id: 'other', lon: 6, lat: 45, bbox: [5.9, 44.9, 6.1, 45.1], placeCount: 1200 };

const getMapProps = () => screen.getByTestId('native-map').props;

async function renderMap(Component, routes = {}) {
  stubHttp(routes);
  const services = {
    apiUrl: TEST_API_URL,
    locationProvider: createFakeLocationProvider(),
    crashReporter: { startReporting: jest.fn() },
  };
  const Providers = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  renderRouter({ index: Component }, { wrapper: Providers });
  await layOutMap();
}

async function renderMapTab(url, { routes: overrides, ...options } = {}) {
  const routes = {
    ...createPlaceRoutes(),
    '/clusters': { items: [pin, cluster], extent: bbox },
    '/places': { items: [], nextCursor: null },
    ...overrides,
  };
  const app = await renderApp(url, { routes, ...options });
  await layOutMap();
  return Object.assign(app, { routes });
}

/** Returns the center and zoom of the last north-up animation, from either platform's method. */
function getLastCamera() {
  if (!IS_IOS) return nativeMapMethods.animateCamera.mock.lastCall[0];
  const [{ latitude, longitude, longitudeDelta }] = nativeMapMethods.animateToRegion.mock.lastCall;
  const zoom = Math.log2((360 * TEST_MAP_SIZE.width) / 256 / longitudeDelta);
  return { center: { latitude, longitude }, zoom };
}

beforeEach(clearFilters);

describe('MapView', () => {
  test('shows that tiles are loading, and reloads them after a 503', async () => {
    const getReply = jest
      .fn(() => '')
      .mockReturnValueOnce(replyWithError(503, 'service_unavailable'));
    const target = { center: { lon: 2, lat: 47 }, zoom: 6 };
    await renderMap(() => <MapView label="Map" initialTarget={target} />, {
      'HEAD /tiles/2x/6/32/22.png': getReply,
    });
    const failedLayer = screen.getByTestId('native-url-tile');

    await advanceTime(600);
    expect(screen.getByLabelText('Loading the map')).toBeOnTheScreen();
    await advanceTime(600);
    expect(screen.queryByLabelText('Loading the map')).toBeNull();
    expect(screen.getByTestId('native-url-tile') === failedLayer).toBe(false);
  });

  test('draws only our tiles, with their credit, and takes no gesture inside a page', async () => {
    await renderMap(() => <MapView label="Map" isInteractive={false} />);
    expect(getMapProps()).toMatchObject({
      mapType: IS_IOS ? 'standard' : 'none',
      scrollEnabled: false,
      zoomEnabled: false,
      toolbarEnabled: false,
    });
    const tileProps = screen.getByTestId('native-url-tile').props;
    expect(tileProps).toMatchObject({
      urlTemplate: `${TEST_API_URL}/tiles/2x/{z}/{x}/{y}.png`,
      tileSize: 512,
      maximumNativeZ: 16,
      shouldReplaceMapContent: true,
    });
    expect(tileProps.tileCachePath).toBeUndefined();
    expect(screen.getByText('© OpenStreetMap, IGN, refuges.info, GeoNames')).toBeVisible();
  });

  test('limits the zoom by level on Android, and by altitude on iOS', async () => {
    await renderMap(() => <MapView label="Map" />);
    const { minZoomLevel, maxZoomLevel, cameraZoomRange } = getMapProps();
    const altitudeRange = {
      minCenterCoordinateDistance: expect.closeTo(545, -1),
      maxCenterCoordinateDistance: expect.closeTo(8_930_000, -5),
    };
    expect({ minZoomLevel, maxZoomLevel, cameraZoomRange }).toEqual(
      IS_IOS ? { cameraZoomRange: altitudeRange } : { minZoomLevel: 4, maxZoomLevel: 18 },
    );
  });

  test('shows a message instead of the map on Android without a key', async () => {
    await renderMap(() => <MapView label="Map" />);
    Constants.expoConfig.extra = {};
    fireEvent(screen.getByTestId('map-view'), 'layout', { nativeEvent: { layout: TEST_MAP_SIZE } });
    expect(screen.queryAllByTestId('native-map')).toHaveLength(IS_IOS ? 1 : 0);
    expect(screen.queryAllByText(/ANDROID_MAPS_API_KEY/)).toHaveLength(IS_IOS ? 0 : 1);
  });

  test('draws segments apart, and moves a marker without rendering its screen', async () => {
    const markerRef = createRef();
    const segments = [[TEST_PLACE, cluster], [cluster], [cluster, { lon: 7, lat: 46 }]];
    const TrailScreen = jest.fn(() => (
      <MapView label="Map">
        <MapLine segments={segments} color="red" />
        <MovingMarker ref={markerRef} label="Cursor">
          <View />
        </MovingMarker>
      </MapView>
    ));
    await renderMap(TrailScreen);
    const lines = screen.getAllByTestId('native-polyline').map(({ props }) => props);
    expect(lines.map((line) => line.strokeColor)).toEqual(['#FFFFFF', '#FFFFFF', 'red', 'red']);
    expect(lines[2].coordinates).toEqual([latLng, { latitude: 45, longitude: 6 }]);

    TrailScreen.mockClear();
    act(() => markerRef.current.setCoordinates(TEST_PLACE));
    const marker = screen.getByTestId('native-marker');
    expect(marker.props.coordinate).toEqual(latLng);
    expect(TrailScreen).not.toHaveBeenCalled();
  });

  test('redraws a changed marker and a changed line', async () => {
    const useStopNumber = create(() => 1);
    await renderMap(function Trip() {
      const number = useStopNumber();
      const segments = useMemo(() => [[TEST_PLACE, { lon: number, lat }]], [number]);
      return (
        <MapView label="Map">
          <MapLine segments={segments} color="red" />
          <MapMarker coordinates={TEST_PLACE} label="Stop" appearanceKey={String(number)}>
            <Text>{number}</Text>
          </MapMarker>
        </MapView>
      );
    });
    await advanceTime(1000);
    act(() => useStopNumber.setState(2));
    await advanceTime(0);
    expect(screen.getByTestId('native-marker')).toHaveTextContent('2');
    const lines = screen.getAllByTestId('native-polyline');
    expect(lines.map(({ props }) => props.coordinates[1].longitude)).toEqual([2, 2]);
  });

  test('follows a position with a bearing, and separates gestures from animations', async () => {
    const mapRef = createRef();
    const onUserGesture = jest.fn();
    await renderMap(() => (
      <MapView ref={mapRef} label="Map" onUserGesture={onUserGesture}>
        <UserPositionMarker coordinates={TEST_PLACE} heading={100} />
      </MapView>
    ));
    const target = { center: TEST_PLACE, zoom: 16, bearing: 90 };
    act(() => mapRef.current.moveCamera(target, { durationMs: 1000 }));
    await advanceTime(20);
    expect(nativeMapMethods.animateCamera).toHaveBeenLastCalledWith(
      expect.objectContaining({ heading: 90, zoom: 16, altitude: expect.closeTo(2340, -1) }),
      { duration: 1000 },
    );
    const marker = screen.getByTestId('native-marker');
    expect(marker.props).toMatchObject({ flat: true, rotation: 100 });
    const [rotatedView] = marker.findAll(({ props }) => props.style?.transform);
    expect(rotatedView.props.style.transform).toEqual([{ rotate: IS_IOS ? '10deg' : '0deg' }]);

    getMapProps().onRegionChangeStart({}, { isGesture: false });
    expect(onUserGesture).not.toHaveBeenCalled();
    if (IS_IOS) getMapProps().onPanDrag();
    else getMapProps().onRegionChangeStart({}, { isGesture: true });
    expect(onUserGesture).toHaveBeenCalledTimes(1);

    // Only MapKit lets the user rotate the map.
    nativeMapMethods.getCamera.mockResolvedValueOnce({ heading: 70 });
    const region = { ...latLng, latitudeDelta: 0.01, longitudeDelta: 0.01 };
    await act(async () => getMapProps().onRegionChangeComplete(region));
    expect(rotatedView.props.style.transform).toEqual([{ rotate: IS_IOS ? '30deg' : '0deg' }]);
  });

  test('the point picker puts its pin where the map is pressed', async () => {
    await renderMap(function Form() {
      const [value, setValue] = useState(null);
      return <PointPicker label="Position" value={value} onChange={setValue} />;
    });
    expect(screen.queryByTestId('native-marker')).toBeNull();
    act(() => getMapProps().onPress({ nativeEvent: { coordinate: latLng } }));
    expect(screen.getByTestId('native-marker').props.coordinate).toEqual(latLng);
  });
});

test("a place's full map moves to the user, and back to the place", async () => {
  const locationProvider = createFakeLocationProvider({ coordinates: { lon: 2, lat: 47 } });
  await renderMapTab(`/place/${id}/map`, { services: { locationProvider } });

  fireEvent.press(screen.getByRole('button', { name: 'Show my position' }));
  await screen.findByRole('image', { name: 'Your position' });
  expect(getLastCamera().center.longitude).toBeCloseTo(2);
  fireEvent.press(screen.getByRole('button', { name: 'Centre on the place' }));
  expect(getLastCamera().center.longitude).toBeCloseTo(lon);
});

describe('Map tab', () => {
  test('zooms into a cluster, opens a pin, and keeps the camera in the URL', async () => {
    const app = await renderMapTab('/map?category=beach');
    const cluster = await screen.findByRole('button', { name: '1,200 places' });
    expect(cluster).toHaveTextContent('1,200');
    fireEvent.press(cluster);
    expect(getLastCamera()).toMatchObject({
      center: { longitude: expect.closeTo(6, 1) },
      zoom: expect.closeTo(10.9, 1),
    });

    const region = { ...latLng, latitudeDelta: 0.18, longitudeDelta: (360 * 390) / 256 / 2 ** 12 };
    act(() => getMapProps().onRegionChangeComplete(region));
    await waitFor(() =>
      expect(app.requests.findLast(({ path }) => path === '/clusters').params).toMatchObject({
        category: 'beach',
        zoom: 12,
      }),
    );
    fireEvent.press(screen.getByRole('button', { name: `${name}, Beach` }));
    await waitFor(() => expect(app.getPathname()).toBe(`/place/${id}`));
    await act(async () => router.back());
    expect(app.getSearchParams()).toMatchObject({ center: '-2.77740,47.62870', zoom: '12.00' });
  });

  test('draws a map that was left before it was ready', async () => {
    Constants.expoConfig.extra = { hasAndroidMapKey: true };
    const routes = { '/clusters': { items: [cluster], extent: bbox } };
    await renderApp('/map', { routes });
    const nativeEvent = { layout: TEST_MAP_SIZE };
    fireEvent(await screen.findByTestId('map-view'), 'layout', { nativeEvent });
    await act(async () => router.navigate('/plan'));
    await act(async () => router.navigate('/map'));
    await layOutMap();
    expect(await screen.findByRole('button', { name: '1,200 places' })).toBeVisible();
  });

  test('requests the position on demand, and explains a denied permission', async () => {
    const locationProvider = createFakeLocationProvider({ coordinates: { lon, lat } });
    await renderMapTab('/map', { services: { locationProvider } });
    expect(locationProvider.state.promptCount).toBe(0);
    fireEvent.press(screen.getByRole('button', { name: 'Show my position' }));
    expect(await screen.findByRole('image', { name: 'Your position' })).toBeVisible();
    expect(getLastCamera()).toMatchObject({
      center: { latitude: expect.closeTo(lat), longitude: expect.closeTo(lon) },
      zoom: expect.closeTo(13),
    });

    screen.unmount();
    const deniedProvider = createFakeLocationProvider({ promptResult: 'denied' });
    await renderMapTab('/map', { services: { locationProvider: deniedProvider } });
    fireEvent.press(screen.getByRole('button', { name: 'Show my position' }));
    expect(await screen.findByText(/Allow location to see where you are/)).toBeVisible();
  });

  test('explains a failure, a lost connection and filters without a match', async () => {
    const { routes } = await renderMapTab('/map?q=zzz', {
      routes: { '/clusters': replyWithError(429, 'rate_limited') },
    });
    expect(await screen.findByText('Places couldn’t be loaded.')).toBeVisible();
    act(() => onlineManager.setOnline(false));
    expect(screen.getByText('Places will load when you’re back online.')).toBeVisible();

    routes['/clusters'] = ({ params }) =>
      params.q ? { items: [], extent: null } : { items: [cluster], extent: bbox };
    act(() => onlineManager.setOnline(true));
    fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));
    expect(await screen.findByRole('button', { name: '1,200 places' })).toBeVisible();
  });
});
