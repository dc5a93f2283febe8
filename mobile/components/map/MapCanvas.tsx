import type { Bounds, Point } from '@perron/domain/geo';
import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, UrlTile, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { centreOf, type Viewport } from '../../lib/map/bounds';
import { DARK_MAP_STYLE } from '../../lib/map/dark-style';
import { MAX_ZOOM, zoomOf } from '@perron/domain/mercator';
import { useTileFiles } from '../../lib/map/use-tile-files';
import { useColors, useScheme } from '../../lib/theme';
import type { CanvasProps } from './canvas-props';
import { MapPin } from './MapPin';

const MOVE_MS = 300;
const MIDDLE = { x: 0.5, y: 0.5 };

const coordinate = ({ lat, lon }: Point) => ({ latitude: lat, longitude: lon });

const regionOf = (bounds: Bounds): Region => ({
  ...coordinate(centreOf(bounds)),
  latitudeDelta: bounds.north - bounds.south,
  longitudeDelta: bounds.east - bounds.west,
});

const hasGoogleKey = () => Boolean(Constants.expoConfig?.extra?.googleMaps?.[Platform.OS]);

/** Without a key an iPhone has Apple's map. Android has only Google's, which would end the app. */
export function MapCanvas(props: CanvasProps) {
  const { onBackdrop } = props;
  const possible = Platform.OS !== 'android' || hasGoogleKey();
  useEffect(() => {
    if (!possible) onBackdrop('none');
  }, [possible, onBackdrop]);
  return possible ? <PhoneMap {...props} /> : null;
}

function PhoneMap({ label, focus, pins, path, still, tiles, onMove, onPress, onBackdrop }: CanvasProps) {
  const scheme = useScheme();
  const colors = useColors();
  const reducedMotion = useReducedMotion();
  const map = useRef<MapView>(null);
  const [width, setWidth] = useState(0);
  const [viewport, setViewport] = useState<Viewport>();
  // Apple's map cannot be blanked, and Google's tiles may not be laid over another's map.
  const usableTiles = hasGoogleKey() ? tiles : undefined;
  const { batch, failed } = useTileFiles(usableTiles, viewport);
  const shownTiles = failed ? undefined : usableTiles;

  useEffect(() => onBackdrop(shownTiles ? 'tiles' : 'standard'), [shownTiles, onBackdrop]);
  useEffect(
    () => map.current?.animateToRegion(regionOf(focus), reducedMotion ? 1 : MOVE_MS),
    [focus, reducedMotion],
  );

  async function report() {
    if (!map.current || width === 0) return;
    const [{ northEast, southWest }, { center }] = await Promise.all([
      map.current.getMapBoundaries(),
      map.current.getCamera(),
    ]);
    const bounds = {
      south: southWest.latitude,
      west: southWest.longitude,
      north: northEast.latitude,
      east: northEast.longitude,
    };
    if (bounds.east <= bounds.west) return;
    const shown = {
      bounds,
      centre: { lat: center.latitude, lon: center.longitude },
      zoom: zoomOf(bounds, width),
    };
    setViewport(shown);
    onMove(shown);
  }
  // The map refuses to answer while it is being set up or taken down, and then there is nothing to report.
  const reportIfAble = () => void report().catch(() => undefined);

  return (
    <MapView
      ref={map}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      provider={hasGoogleKey() ? PROVIDER_GOOGLE : undefined}
      mapType={shownTiles ? 'none' : 'standard'}
      userInterfaceStyle={scheme}
      customMapStyle={scheme === 'dark' ? DARK_MAP_STYLE : []}
      initialRegion={regionOf(focus)}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onMapLoaded={reportIfAble}
      onRegionChangeComplete={reportIfAble}
      onPress={({ nativeEvent: { coordinate: at } }) => onPress?.({ lat: at.latitude, lon: at.longitude })}
    >
      {/* The layer has no way to redraw, so each batch of files gets a new one. */}
      {shownTiles && batch ? (
        <UrlTile key={batch} urlTemplate={shownTiles.fileTemplate()} zIndex={-1} />
      ) : null}
      {path && (
        <Polyline
          coordinates={path.map(coordinate)}
          strokeColor={colors.accentInk}
          strokeWidth={4}
          lineDashPattern={[2, 8]}
        />
      )}
      {pins.map((pin) => (
        <Marker
          key={`${pin.id} ${scheme}`}
          coordinate={coordinate(pin.at)}
          anchor={MIDDLE}
          accessibilityLabel={pin.label}
          onPress={pin.onPress}
        >
          <MapPin pin={pin} />
        </Marker>
      ))}
    </MapView>
  );
}
