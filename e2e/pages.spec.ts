import { expect, test } from './support/fixtures';

test('the privacy and terms pages are readable on a phone', async ({ app, page }) => {
  await app.open('/legal/privacy');
  await app.look('legal-privacy');
  await page.getByRole('link', { name: 'Terms of use' }).click();
  await expect(page.getByRole('heading', { name: 'Travel information' })).toBeVisible();
});

test('an account can be deleted without the app', async ({ app, page, server }) => {
  const token = await server.signIn('kim@rail.example');
  await app.open('/legal/delete-account');
  await page.getByLabel('E-mail address or phone number').fill('kim@rail.example');
  await page.getByRole('button', { name: 'Send a code' }).click();
  await expect(page.getByRole('status')).toHaveText('We have sent you a code.');
  await app.look('legal-delete');

  await page.getByLabel('Six-digit code').fill(server.inbox.codeFor('kim@rail.example'));
  await page.getByRole('button', { name: 'Delete my account for good' }).click();
  await expect(page.getByRole('status')).toHaveText('Your account is deleted.');
  await server.api.get('/v1/me').auth(token, { type: 'bearer' }).expect(401);
});

test("a phone's shared link leads into the app", async ({ app, page }) => {
  await app.open('/shared#from=UT&to=ASD');
  await expect(page.getByRole('link', { name: 'Open in Perron' })).toHaveAttribute(
    'href',
    'perron://journey?from=UT&to=ASD',
  );
  await app.look('shared-link');
});
