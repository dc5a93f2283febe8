import type { Point } from '@perron/domain/geo';
import * as Location from 'expo-location';

const RECENT_MS = 60_000;
const PATIENCE_MS = 12_000;
// `maximumAge` is for browsers, where expo-location would accept a position of any age.
const OPTIONS = { accuracy: Location.Accuracy.Balanced, maximumAge: RECENT_MS };

export interface Fix {
  status: 'unasked' | 'found' | 'denied' | 'unavailable';
  position?: Point;
}

/** expo-location has no timeout of its own, and indoors a fix may never come. */
const currentPosition = () =>
  new Promise<Location.LocationObject>((resolve, reject) => {
    const timer = setTimeout(reject, PATIENCE_MS);
    Location.getCurrentPositionAsync(OPTIONS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** Never rejects. Without `mayPrompt` it uses only a permission that was given before. */
export async function devicePosition({ mayPrompt }: { mayPrompt: boolean }): Promise<Fix> {
  try {
    const { granted } = await (mayPrompt
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return { status: mayPrompt ? 'denied' : 'unasked' };
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ?? (await currentPosition());
    return { status: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}
