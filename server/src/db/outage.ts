// SQLSTATE classes 08, 53 and 57 are a lost connection, exhausted resources, and a shutdown or timeout.
const OUTAGE_CODE = /^(08|53|57)\w{3}$|^E(CONN|TIMEDOUT|PIPE|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;
// The errors that pg itself raises carry no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Client .* not queryable|Query read timeout)/;

/** Whether this error says that the database is out of reach, so that trying again later may work. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code, severity } = error as { code?: unknown; severity?: unknown };
  if (severity === 'FATAL') return true;
  return OUTAGE_CODE.test(String(code)) || OUTAGE_MESSAGE.test(error.message) || isOutage(error.cause);
}
