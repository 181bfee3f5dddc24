import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The camera methods of every mocked map view. */
export const nativeMapMethods = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
  setCamera: jest.fn(),
};

function createHostView(testID) {
  return function HostView(props) {
    return <View {...props} testID={testID} />;
  };
}

export const Marker = createHostView('native-marker');
export const Polygon = createHostView('native-polygon');
export const Polyline = createHostView('native-polyline');
export const UrlTile = createHostView('native-url-tile');

/** Replaces react-native-maps, whose components become views that expose their props. */
export default function NativeMapView({ ref, ...props }) {
  useImperativeHandle(ref, () => nativeMapMethods);
  return <View {...props} testID="native-map" />;
}
