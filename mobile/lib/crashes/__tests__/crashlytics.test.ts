import { lateJourney } from '@perron/dev-mobile/backend/sample-journeys';
import { noCrashReports } from '../crash-reporter';
import { crashlyticsReporter } from '../crashlytics';
import { deviceCrashReporter } from '../device-crash-reporter';
import { inspect } from 'node:util';

const PRIVATE = /ada@example|Alder|Harbour|IC 215|Quay/;
const settled = () => new Promise((resolve) => setTimeout(resolve));

const leaks = [
  new Error('No account for ada@example.org'),
  new TypeError(JSON.stringify(lateJourney(), null, 2)),
  new Error('Late\n    at Alder 08:07:00'),
  Object.assign(new Error('Refused', { cause: 'ada@example.org' }), { journey: lateJourney() }),
  Object.assign(new Error(), { name: 'Harbour' }),
  Object.assign(new Error('12 Quay Street'), { message: 'changed after it was thrown' }),
  Object.assign(new Error(), {
    stack: 'Error\n    at open (https://perron.example/journey?from=Alder:10:4)',
  }),
  'ada@example.org',
  lateJourney(),
];

/** Like the real SDK, it hooks uncaught errors as it starts. */
async function startReporter() {
  const received = [];
  const reporter = crashlyticsReporter(
    Promise.resolve({
      getCrashlytics: () => ErrorUtils.setGlobalHandler((error, fatal) => received.push({ error, fatal })),
      recordError: (_crashlytics, error, name) => received.push({ error, name }),
    }),
  );
  await settled();
  return { reporter, received };
}

const usualHandler = ErrorUtils.getGlobalHandler();
afterEach(() => ErrorUtils.setGlobalHandler(usualHandler));

test('no e-mail address or journey reaches Crashlytics, from an error or a crash', async () => {
  const { reporter, received } = await startReporter();
  for (const leak of leaks) {
    reporter.record(leak);
    ErrorUtils.getGlobalHandler()(leak, true);
  }
  await settled();
  expect(received).toHaveLength(2 * leaks.length);
  expect(received.filter(({ fatal }) => fatal)).toHaveLength(leaks.length);
  expect(inspect(received, { depth: null, showHidden: true })).not.toMatch(PRIVATE);
});

test('a report still says what kind of error it was, and where', async () => {
  const { reporter, received } = await startReporter();
  reporter.record(new RangeError('Invalid time value'));
  await settled();
  expect(received[0].name).toBe('RangeError');
  expect(received[0].error.stack).toMatch(/crashlytics\.test\.ts:\d+:\d+/);
});

test('a reporter that cannot start stays quiet', async () => {
  const recordError = jest.fn();
  const getCrashlytics = () => {
    throw new Error('No Firebase app');
  };
  crashlyticsReporter(Promise.resolve({ getCrashlytics, recordError })).record(new Error());
  await settled();
  expect(recordError).not.toHaveBeenCalled();
});

test("a build without Firebase's files reports nothing", () => {
  expect(deviceCrashReporter()).toBe(noCrashReports);
});
