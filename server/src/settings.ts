import { Bounds } from '@perron/domain/geo';
import express from 'express';
import { z } from 'zod';

const list = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);
const seconds = z.coerce.number<string>().positive().max(2_000_000);
const port = z.coerce.number().int().min(0).max(65_535);
const webAddress = z.url({ protocol: /^https?$/ });

const json = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('not JSON');
    return z.NEVER;
  }
});

const trustProxy = z.string().transform((text, context) => {
  const value = /^(\d+|true|false)$/.test(text) ? (JSON.parse(text) as number | boolean) : text;
  try {
    express().set('trust proxy', value);
  } catch {
    context.addIssue('not a proxy setting');
  }
  return value;
});

/** Each description says what is expected, and is shown when the setting is missing or wrong. */
const schema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe("PostgreSQL's address, such as postgres://user:password@host/perron"),
  HOST: z.string().default('0.0.0.0').describe('the address to listen on'),
  PORT: port.default(3000).describe('a port number'),
  GTFS_URL: list
    .pipe(z.array(z.string()).min(1))
    .describe('addresses or paths of GTFS files, comma-separated'),
  GTFS_REFRESH_SECONDS: seconds.default(3600).describe('a number of seconds above 0'),
  GTFS_AGENCIES: list.optional().describe('agency ids, comma-separated'),
  GTFS_RT_URLS: list.default([]).describe('addresses or paths of GTFS-Realtime feeds, comma-separated'),
  GTFS_RT_POLL_SECONDS: list
    .pipe(z.array(seconds).min(1))
    .default([20])
    .describe('a number of seconds above 0, or one for each of GTFS_RT_URLS'),
  GTFS_RT_STALE_SECONDS: seconds.default(300).describe('a number of seconds above 0'),
  FEED_HEADERS: json
    .pipe(z.record(webAddress, z.record(z.string(), z.string())))
    .default({})
    .describe('JSON such as {"https://feeds.example/": {"X-Api-Key": "…"}}'),
  NETWORK_NAME: z.string().optional().describe('the name that travellers know the network by'),
  MAP_BOUNDS: list
    .pipe(z.array(z.coerce.number<string>()).length(4))
    .transform(([west, south, east, north]) => ({ west, south, east, north }))
    .pipe(Bounds.refine(({ south, north }) => south < north))
    .optional()
    .describe('west,south,east,north in degrees'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .optional()
    .describe('an address such as smtp://user:password@host:587'),
  MAIL_FROM: z
    .string()
    .refine((sender) => z.regexes.html5Email.test(/<(.*)>$/.exec(sender)?.[1] ?? sender))
    .optional()
    .describe('a sender such as Perron <perron@rail.example>'),
  SMS_GATEWAY_DOMAIN: z.hostname().toLowerCase().optional().describe("the mail-to-SMS gateway's domain"),
  SMS_PREFIXES: list
    .pipe(z.array(z.string().regex(/^\+\d+$/)).min(1))
    .optional()
    .describe('number prefixes such as +316, comma-separated'),
  PUSH_GATEWAY_URL: webAddress.optional().describe("the push gateway's http(s) address"),
  PUSH_GATEWAY_TOKEN: z.string().optional().describe("the push gateway's bearer token"),
  PUSH_IOS_TOPIC: z.string().default('app.perron').describe("the iOS app's bundle identifier"),
  DELAY_CHECK_SECONDS: seconds.default(120).describe('a number of seconds above 0'),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(600).describe('a whole number above 0'),
  TRUST_PROXY: trustProxy
    .default('loopback, linklocal, uniquelocal')
    .describe('a number of proxies, or their addresses or subnets, comma-separated'),
  METRICS_HOST: z.string().default('127.0.0.1').describe('the address to serve metrics on'),
  METRICS_PORT: port.optional().describe('a port number'),
  OPERATOR_NAME: z.string().optional().describe("the operator's legal name"),
  OPERATOR_EMAIL: z.email().optional().describe("the operator's e-mail address"),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
});

export type Settings = z.infer<typeof schema>;
type Name = keyof Settings;
type Environment = Record<string, string | undefined>;

/** Settings that are of no use without another. */
const COMPANIONS: [Name, Name][] = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['SMS_GATEWAY_DOMAIN', 'SMS_PREFIXES'],
  ['SMS_GATEWAY_DOMAIN', 'SMTP_URL'],
];

// The value is never repeated, because it may hold a password.
const fault = (name: Name, what: string) => `${name} ${what}. Expected ${schema.shape[name].description}.`;

/** For operator commands, which need only some of the settings. An empty value counts as not set. */
export function readSomeSettings<N extends Name>(environment: Environment, names: N[]): Pick<Settings, N> {
  const faults: string[] = [];
  const entries = names.map((name) => {
    const text = environment[name]?.trim() || undefined;
    const result = schema.shape[name].safeParse(text);
    if (!result.success) faults.push(fault(name, text ? 'is not valid' : 'is not set'));
    return [name, result.data];
  });
  if (faults.length > 0) throw new Error(faults.join('\n'));
  return Object.fromEntries(entries) as Pick<Settings, N>;
}

export function readSettings(environment: Environment): Settings {
  const settings = readSomeSettings(environment, schema.keyof().options);
  for (const [given, needed] of COMPANIONS) {
    if (settings[given] && !settings[needed]) throw new Error(fault(needed, `is needed with ${given}`));
  }
  if (![1, settings.GTFS_RT_URLS.length].includes(settings.GTFS_RT_POLL_SECONDS.length)) {
    throw new Error(fault('GTFS_RT_POLL_SECONDS', 'is not valid'));
  }
  return settings;
}
