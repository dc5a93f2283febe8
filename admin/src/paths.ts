export const stationPath = (stationId: string) => `/stations/${encodeURIComponent(stationId)}/show`;

/** The form for a new record, with its station filled in. */
export const addPath = (resource: string, stationId: string) =>
  `/${resource}/create?${new URLSearchParams({ stationId })}`;
