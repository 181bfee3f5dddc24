import { useIsFocused } from 'expo-router';
import { useImperativeHandle, useState } from 'react';
import { Platform, View } from 'react-native';

/** The camera methods of every mocked map view, called with the camera that takes effect. */
export const nativeMapMethods = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
  setCamera: jest.fn(),
  getCamera: jest.fn(async () => ({ heading: 0 })),
};

function createHostView(testID) {
  return function HostView(props) {
    return <View {...props} testID={testID} />;
  };
}

export const Circle = createHostView('native-circle');
export const Polygon = createHostView('native-polygon');
export const UrlTile = createHostView('native-url-tile');

/** Android shows a snapshot of `children`, which `redraw` replaces. */
export function Marker({ ref, children, ...props }) {
  const [snapshot, setSnapshot] = useState(children);
  useImperativeHandle(ref, () => ({ redraw: () => setSnapshot(children) }));
  return (
    <View {...props} testID="native-marker">
      {Platform.OS === 'android' ? snapshot : children}
    </View>
  );
}

/** Android caches the first props, and draws them whenever the map is attached again. */
export function Polyline(props) {
  const [firstProps] = useState(props);
  return <View {...(Platform.OS === 'android' ? firstProps : props)} testID="native-polyline" />;
}

/** Replaces react-native-maps, whose components become views that expose their props. */
export default function NativeMapView({ ref, children, onMapReady, ...props }) {
  const [status, setStatus] = useState('loading');
  const isFocused = useIsFocused();
  // Android keeps the children of a map that was detached while loading in a list it never draws.
  if (Platform.OS === 'android' && status === 'loading' && !isFocused) setStatus('blank');

  const restrictCamera = (camera) =>
    Platform.OS === 'ios' && !props.rotateEnabled ? { ...camera, heading: 0 } : camera;
  useImperativeHandle(ref, () => ({
    ...nativeMapMethods,
    setCamera: (camera) => nativeMapMethods.setCamera(restrictCamera(camera)),
    animateCamera: (camera, options) =>
      nativeMapMethods.animateCamera(restrictCamera(camera), options),
  }));

  function handleMapReady() {
    if (status === 'loading') setStatus('ready');
    onMapReady();
  }

  return (
    <View {...props} onMapReady={handleMapReady} testID="native-map">
      {status === 'ready' && children}
    </View>
  );
}
