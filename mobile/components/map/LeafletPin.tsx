import L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import type { Pin } from '../../lib/map/pin';
import { size } from '../../lib/theme';
import { MapPin } from './MapPin';

/** Draws the app's own pin inside a Leaflet marker. */
export function LeafletPin({ map, pin }: { map: L.Map; pin: Pin }) {
  const [content] = useState(() => document.createElement('div'));
  const press = useEffectEvent(() => pin.onPress?.());
  const { lat, lon } = pin.at;
  const pressable = pin.onPress !== undefined;

  useEffect(() => {
    const icon = L.divIcon({ html: content, className: '', iconSize: [size.touch, size.touch] });
    const marker = L.marker([lat, lon], {
      icon,
      interactive: pressable,
      keyboard: pressable,
      zIndexOffset: pressable ? 0 : 1000,
    })
      .on('click', () => press())
      .on('keypress', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && press())
      .on('add', () => {
        content.parentElement?.setAttribute('role', pressable ? 'button' : 'img');
        content.parentElement?.setAttribute('aria-label', pin.label);
      })
      .addTo(map);
    return () => void marker.remove();
  }, [map, content, lat, lon, pressable, pin.label]);

  return createPortal(<MapPin pin={pin} />, content);
}
