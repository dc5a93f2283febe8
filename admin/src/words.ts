/** "Bike parking" for `bike_parking`. */
export const inWords = (code: string) => code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ');

export const figure = (count: number) => count.toLocaleString('en');

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${figure(count)} ${count === 1 ? one : many}`;

/** By weekday; 0 is Sunday. */
export const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** The segments of a filter: "All", then each of these codes in words. */
export const allOr = (codes: readonly string[]) => [
  { value: '', label: 'All' },
  ...codes.map((value) => ({ value, label: inWords(value) })),
];
