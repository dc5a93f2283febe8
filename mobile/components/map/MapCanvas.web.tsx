import 'leaflet/dist/leaflet.css';
import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MAX_ZOOM } from '@perron/domain/mercator';
import { storedTileLayer } from '../../lib/map/leaflet-tiles';
import { useOnline } from '../../lib/query/online';
import { useColors } from '../../lib/theme';
import type { CanvasProps } from './canvas-props';
import { LeafletPin } from './LeafletPin';

const STILL: L.MapOptions = {
  dragging: false,
  touchZoom: false,
  doubleClickZoom: false,
  scrollWheelZoom: false,
  boxZoom: false,
  keyboard: false,
};

const pointOf = (at: L.LatLng) => ({ lat: at.lat, lon: at.wrap().lng });

export function MapCanvas({
  label,
  focus,
  pins,
  path,
  still,
  tiles,
  onMove,
  onPress,
  onBackdrop,
}: CanvasProps) {
  const { accentInk } = useColors();
  const online = useOnline();
  const holder = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();

  const press = useEffectEvent(({ latlng }: L.LeafletMouseEvent) => onPress?.(pointOf(latlng)));
  const report = useEffectEvent((moved: L.Map) => {
    const box = moved.getBounds();
    const bounds = { south: box.getSouth(), west: box.getWest(), north: box.getNorth(), east: box.getEast() };
    onMove({ bounds, centre: pointOf(moved.getCenter()), zoom: moved.getZoom() });
  });

  useEffect(() => {
    const element = holder.current;
    if (!element) return;
    const created = L.map(element, {
      attributionControl: false,
      zoomControl: false,
      // Leaflet's zoom animation throws when its screen closes before it ends.
      zoomAnimation: false,
      fadeAnimation: false,
      trackResize: false,
      zoomSnap: 0.25,
      minZoom: 3,
      maxZoom: MAX_ZOOM,
      ...(still && STILL),
    });
    created.on('moveend', () => report(created)).on('click', (event) => press(event));
    // A screen that lies behind another has no size, and no view can be fitted to that.
    const sizes = new ResizeObserver(() => {
      if (element.clientHeight > 0) setMap(created.invalidateSize());
    });
    sizes.observe(element);
    return () => {
      sizes.disconnect();
      created.off('moveend').remove();
    };
  }, [still]);

  useEffect(() => {
    map?.fitBounds(L.latLngBounds([focus.south, focus.west], [focus.north, focus.east]), { animate: false });
  }, [map, focus]);

  useEffect(() => {
    if (!tiles) onBackdrop('none');
    if (!map || !tiles) return;
    const layer = storedTileLayer(tiles)
      .on('tileload', () => onBackdrop('tiles'))
      .on('tileerror', () => onBackdrop('none'))
      .addTo(map);
    return () => void layer.off('tileload tileerror').remove();
  }, [map, tiles, online, onBackdrop]);

  useEffect(() => {
    if (!map || !path) return;
    const points = path.map(({ lat, lon }) => L.latLng(lat, lon));
    const line = L.polyline(points, {
      color: accentInk,
      weight: 5,
      dashArray: '0 9',
      interactive: false,
    }).addTo(map);
    return () => void line.remove();
  }, [map, path, accentInk]);

  return (
    <>
      <div
        ref={holder}
        role={still ? undefined : 'group'}
        aria-label={still ? undefined : label}
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: 'none' }}
      />
      {map && pins.map((pin) => <LeafletPin key={pin.id} map={map} pin={pin} />)}
    </>
  );
}
