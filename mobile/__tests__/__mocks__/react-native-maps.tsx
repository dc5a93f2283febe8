import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const Polyline = () => null;
export const UrlTile = (props) => <View testID="tile-layer" {...props} />;
export const Marker = (props) => <View accessible role="button" {...props} />;

/** Shows exactly the region that it opens on. */
export default function MapView({ ref, initialRegion, ...props }) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = initialRegion;
  const corner = (side) => ({
    latitude: latitude + side * latitudeDelta,
    longitude: longitude + side * longitudeDelta,
  });
  useImperativeHandle(ref, () => ({
    animateToRegion: () => undefined,
    getCamera: async () => ({ center: corner(0) }),
    getMapBoundaries: async () => ({ southWest: corner(-0.5), northEast: corner(0.5) }),
  }));
  return <View testID="phone-map" {...props} />;
}
