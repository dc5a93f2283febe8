import { serverForTest } from '@perron/dev/testing/server-for-test';
import { expect, test } from 'vitest';

test("serves each page in the reader's language, with the operator's name as text", async () => {
  const { api } = await serverForTest({
    settings: { OPERATOR_NAME: 'Rail & <Co>', OPERATOR_EMAIL: 'privacy@rail.example' },
  });
  const { text } = await api
    .get('/legal/privacy')
    .expect(200)
    .expect('Content-Security-Policy', /script-src 'self'/);
  expect(text).toContain('Rail &amp; &lt;Co&gt;');
  expect(text).toContain('mailto:privacy@rail.example');
  await api
    .get('/legal/terms')
    .set('Accept-Language', 'fr, nl-BE;q=0.8')
    .expect(/Gebruiksvoorwaarden/);
  await api
    .get('/legal/delete-account?lang=en')
    .set('Accept-Language', 'nl')
    .expect(/Delete your account/);
});
