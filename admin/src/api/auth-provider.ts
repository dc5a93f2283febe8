import type { Session } from '@perron/domain/account';
import type { AuthProvider } from 'react-admin';
import { ask, codeOf } from './http';
import { session } from './session';

export class NotAnEditor extends Error {
  constructor(email: string) {
    super(`${email} is not an editor. Ask whoever runs Perron to add this address.`);
  }
}

async function signOut() {
  if (session.token()) await ask('auth/session', { method: 'DELETE' }).catch(() => undefined);
  session.end();
}

export const authProvider: AuthProvider = {
  async login({ email, code }: { email: string; code: string }) {
    const { token, user } = await ask<Session>('auth/session', { method: 'POST', body: { email, code } });
    session.begin(token, email);
    if (user.editor) return;
    await signOut();
    throw new NotAnEditor(email);
  },

  logout: signOut,

  checkAuth: () => (session.token() ? Promise.resolve() : Promise.reject({ message: false })),

  async checkError(error) {
    if (codeOf(error) === 'not_an_editor') throw new NotAnEditor(session.email());
    if (codeOf(error) === 'signed_out') throw new Error('Your session has ended. Sign in again.');
  },
};
