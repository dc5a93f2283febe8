import { noCrashReports } from './crash-reporter';

/** Crashlytics has no browser SDK. */
export const deviceCrashReporter = () => noCrashReports;
