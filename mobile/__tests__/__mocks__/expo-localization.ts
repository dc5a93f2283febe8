import { device } from '../support/device';

export const getLocales = () => [{ languageTag: device.language }];
export const getCalendars = () => [{ timeZone: device.timeZone }];
export { getLocales as useLocales, getCalendars as useCalendars };
