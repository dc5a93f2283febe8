/** Limits that the app and the server both hold to. */
export const LIMITS = {
  planDaysBack: 1,
  planDaysAhead: 90,
  transfers: 7,
  walkM: 2000,
  boardHours: 2,
  searchLength: 200,
  journeysPerRefresh: 50,
  savedTrips: 50,
  expiredTrips: 20,
  recentSearches: 10,
  feedbackLength: 1000,
  feedbackPerHour: 5,
} as const;

export const DEFAULTS = {
  minTransferMin: 3,
  stepFreeTransferMin: 10,
  walkSpeedKmh: 4.5,
  thresholdMin: 5,
} as const;
