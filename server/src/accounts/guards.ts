import type { Request } from 'express';
import type { Context } from '../feature';
import { Refusal } from '../http/refusal';
import { findCaller, type Caller } from './sessions';

/** No caller for a missing or ended session. A failed look-up never passes for signed out. */
export const maybeSignedIn =
  (context: Context) =>
  async (request: Request): Promise<Caller | undefined> => {
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    if (!token) return undefined;
    return findCaller(context, token).catch((err: unknown) => {
      context.log.error({ err }, 'A session could not be looked up');
      throw new Refusal('unavailable', 'The session cannot be looked up.');
    });
  };

export const signedIn =
  (context: Context) =>
  async (request: Request): Promise<Caller> => {
    const caller = await maybeSignedIn(context)(request);
    if (caller) return caller;
    request.res?.set('WWW-Authenticate', 'Bearer');
    throw new Refusal('signed_out', 'This call needs a session. Sign in first.');
  };

export const editorOnly =
  (context: Context) =>
  async (request: Request): Promise<Caller> => {
    const caller = await signedIn(context)(request);
    if (!caller.user.editor) throw new Refusal('not_an_editor', 'This call is for editors.');
    return caller;
  };
