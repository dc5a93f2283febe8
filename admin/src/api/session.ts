const TOKEN = 'perron.token';
const EMAIL = 'perron.email';
const INSTALL = 'perron.install';

export const session = {
  token: () => localStorage.getItem(TOKEN),
  email: () => localStorage.getItem(EMAIL) ?? '',
  begin(token: string, email: string) {
    localStorage.setItem(TOKEN, token);
    localStorage.setItem(EMAIL, email);
  },
  end() {
    localStorage.removeItem(TOKEN);
    localStorage.removeItem(EMAIL);
  },
};

/** It outlives sessions: strangers cannot lock out a browser that has signed in before. */
export function installId(): string {
  // Unlike randomUUID, this also works on an intranet without TLS.
  const id = localStorage.getItem(INSTALL) ?? crypto.getRandomValues(new Uint32Array(4)).join('-');
  localStorage.setItem(INSTALL, id);
  return id;
}
