const USUAL = { online: true, language: 'en-GB', timeZone: 'Europe/Amsterdam' };

/** The phone that the native modules in `__mocks__` report. Set its fields before rendering. */
export const device = {
  ...USUAL,
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
  reset: () => void Object.assign(device, USUAL),
};
