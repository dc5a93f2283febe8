import { palettes } from '../theme';

const { card, hairline, muted, outline, paper } = palettes.dark;

/** Google's map in Perron's dark theme. The tiles and the standard map take the same rules. */
export const DARK_MAP_STYLE = [
  { elementType: 'geometry', stylers: [{ color: card }] },
  { elementType: 'labels.text.fill', stylers: [{ color: muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: card }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: hairline }] },
  { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: outline }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: paper }] },
];
