export function TripWatcher() {
  return null;
}
