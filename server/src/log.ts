import { pino, stdTimeFunctions, type DestinationStream, type LevelWithSilent } from 'pino';

/** An error without its message: those of Drizzle and nodemailer repeat addresses, tokens and journeys. */
function withoutMessage(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, responseCode } = error as { code?: unknown; responseCode?: unknown };
  return {
    type: error.constructor.name,
    code,
    responseCode,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
    cause: error.cause === undefined ? undefined : withoutMessage(error.cause),
  };
}

/** JSON lines. Log an error as `{ err }`. */
export const createLog = (level: LevelWithSilent, destination?: DestinationStream) =>
  pino(
    {
      level,
      base: undefined,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: withoutMessage },
    },
    destination,
  );
