import { createHash } from 'node:crypto';

/** What is stored in place of a secret or an address: it can be recognised, but not read. */
export const digest = (...parts: string[]) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
