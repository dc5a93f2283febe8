import { CodeRequest, Session, SessionRequest } from '@perron/domain/account';
import { spokenLanguage } from '@perron/domain/language';
import type { Context } from '../feature';
import { callerLanguages } from '../http/caller';
import { endpoint } from '../http/endpoint';
import { applicantOf } from './applicant';
import { createCodes } from './codes';
import { signedIn } from './guards';
import { endSession, startSession } from './sessions';

export function signInEndpoints(context: Context) {
  const { db } = context;
  const codes = createCodes(context);
  return [
    endpoint(
      {
        method: 'post',
        path: '/v1/auth/code',
        summary: 'Send a sign-in code',
        status: 202,
        body: CodeRequest,
      },
      async ({ body, request }) =>
        codes.send(await applicantOf(db, request, body), spokenLanguage(callerLanguages(request))),
    ),
    endpoint(
      {
        method: 'post',
        path: '/v1/auth/session',
        summary: 'Sign in with a code',
        status: 201,
        body: SessionRequest,
        response: Session,
      },
      async ({ body: { code, ...address }, request }) => {
        const applicant = await applicantOf(db, request, address);
        await codes.redeem(applicant, code);
        return startSession(context, applicant);
      },
    ),
    endpoint(
      { method: 'delete', path: '/v1/auth/session', summary: 'Sign out', guard: signedIn(context) },
      ({ actor }) => endSession(db, actor.sessionId),
    ),
  ];
}
