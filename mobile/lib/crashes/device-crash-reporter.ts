import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { noCrashReports } from './crash-reporter';
import { crashlyticsReporter } from './crashlytics';

/** Crashlytics, in a build that was given this system's Firebase file. */
export const deviceCrashReporter = () =>
  Constants.expoConfig?.extra?.crashlytics?.[Platform.OS]
    ? crashlyticsReporter(import('@react-native-firebase/crashlytics'))
    : noCrashReports;
