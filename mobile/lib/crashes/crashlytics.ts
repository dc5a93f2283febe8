import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { anonymousError } from './anonymous-error';
import type { CrashReporter } from './crash-reporter';

type Sdk = Pick<typeof Crashlytics, 'getCrashlytics' | 'recordError'>;

function start({ getCrashlytics, recordError }: Sdk) {
  const crashlytics = getCrashlytics();
  // Crashlytics has just hooked uncaught errors, and would send their messages as they are.
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => reportCrash(anonymousError(error), fatal));
  return (error: Error) => recordError(crashlytics, error, error.name);
}

export function crashlyticsReporter(sdk: Promise<Sdk>): CrashReporter {
  // A reporter that cannot start has nowhere to say so, and must not take the app down.
  const started = sdk.then(start).catch(() => undefined);
  return { record: (error) => void started.then((send) => send?.(anonymousError(error))) };
}
