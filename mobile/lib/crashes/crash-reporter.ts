export interface CrashReporter {
  /** Reports an error that the app survived. */
  record(error: unknown): void;
}

export const noCrashReports: CrashReporter = { record: () => undefined };
