import { editorApi } from '@perron/dev/testing/editor';
import { expect, test } from './support/fixtures';
import { button } from './support/planner';

test('acceptance 11: Submit is disabled until the message is 1,000 characters or fewer', async ({
  app,
  page,
  server,
}) => {
  await app.open('/account');
  await button(page, 'Feedback').click();
  const message = page.getByRole('textbox', { name: 'Message' });
  const longest = `🚆${'On time. '.repeat(110)}Thank you`;
  await expect(button(page, 'Submit')).toBeDisabled();

  await message.fill(`${longest}!`);
  await expect(page.getByText('1,001 / 1,000')).toBeVisible();
  await expect(message).toHaveValue(`${longest}!`);
  await expect(button(page, 'Submit')).toBeDisabled();
  await app.look('feedback-too-long');

  await message.press('Backspace');
  await button(page, 'Submit').click();
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await app.look('feedback-sent');
  const received = await (await editorApi(server)).get('/feedback');
  expect(received.text).toContain(longest);
});

test('About names the version and the network, and opens the privacy page', async ({ app, page }) => {
  await app.open('/about');
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await expect(page.getByText(/^Timetable up to/)).toBeVisible();
  await app.look('about');
  await page.getByRole('link', { name: 'Privacy' }).click();
  await expect(page).toHaveURL(/\/legal\/privacy\?lang=en$/);
});
