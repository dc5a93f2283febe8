import { z } from 'zod';
import { Instant, Text } from './values';

export const Email = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** International form; spaces, dots, dashes and brackets are forgiven. */
const Phone = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s().-]/g, ''))
  .regex(/^\+[1-9]\d{6,14}$/);

export const SignInCode = z
  .string()
  .trim()
  .regex(/^\d{6}$/);

export const CodeRequest = z.union([z.object({ email: Email }), z.object({ phone: Phone })]);
export type CodeRequest = z.infer<typeof CodeRequest>;

export const SessionRequest = CodeRequest.and(z.object({ code: SignInCode }));
export type SessionRequest = z.infer<typeof SessionRequest>;

export const ThresholdMin = z.int().min(1).max(240);

export const AlertPreferences = z.object({
  /** Off silences every push of the account. */
  notify: z.boolean(),
  /** The default for new trips. */
  thresholdMin: ThresholdMin,
  /** A warning the evening before about works and timetable changes. */
  eveningBefore: z.boolean(),
});
export type AlertPreferences = z.infer<typeof AlertPreferences>;

export const User = AlertPreferences.extend({
  id: z.string(),
  email: z.string().optional(),
  phone: z.string().optional(),
  /** The one that this session's device has registered. */
  pushToken: z.string().optional(),
  editor: z.boolean(),
  createdAt: Instant,
}).meta({ id: 'User' });
export type User = z.infer<typeof User>;

export const Me = z.object({ user: User });

export const Session = z.object({ token: z.string(), user: User });
export type Session = z.infer<typeof Session>;

export const PushRegistration = z.object({
  token: z.string().regex(/^[ -~]{1,2000}$/, 'Expected a device token'),
  platform: z.enum(['ios', 'android']),
  locale: Text.max(35).optional(),
});
export type PushRegistration = z.infer<typeof PushRegistration>;
