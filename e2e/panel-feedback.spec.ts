import { editorApi } from '@perron/dev/testing/editor';
import { expect, test } from './support/fixtures';
import { look } from './support/look';
import { openSection, pageTitle, press, signInToPanel } from './support/panel';

const QUESTION = 'Can I take a <b>tandem</b> on the night train to Rotterdam?';

test('reads, filters, marks, answers and removes feedback', async ({ page, server }) => {
  const send = async (draft) => (await server.api.post('/v1/feedback').send(draft).expect(201)).body.feedback;
  await send({ category: 'idea', message: 'Show where on the platform the bike carriage stops. '.repeat(6) });
  await send({
    category: 'bug',
    message: 'The lift at Gouda has been out of order since Monday.',
    appVersion: '1.0.0',
  });
  const question = await send({
    category: 'question',
    message: QUESTION,
    appVersion: '1.0.0',
    replyTo: 'sam@mail.example',
  });

  await signInToPanel(page, server);
  await expect(page.getByRole('link', { name: 'Feedback' })).toContainText('3 new');
  await openSection(page, 'Feedback');
  await page.getByRole('link', { name: 'The lift at Gouda' }).click();
  await expect(page.getByText('no e-mail address to answer to')).toBeVisible();
  await press(page, 'Read');
  await expect(page.getByRole('banner')).toContainText('2 new');

  await openSection(page, 'Feedback');
  await expect(page.getByRole('row')).toHaveCount(4);
  await look(page, 'panel-feedback');
  await press(page, 'New');
  await expect(page.getByRole('row')).toHaveCount(3);
  await page.getByRole('searchbox').fill('TAND rotter');
  await expect(page.getByRole('row')).toHaveCount(2);
  await page.getByRole('link', { name: QUESTION }).click();

  await page.getByLabel('Your answer').fill('Yes, with a <i>bike</i> ticket.');
  const kim = await editorApi(server, 'kim@rail.example');
  await kim
    .post(`/feedback/${question.id}/answers`)
    .send({ text: 'We will ask the crew.', version: 1 })
    .expect(201);
  await press(page, 'Send answer');
  await expect(page.getByRole('alert')).toContainText('Another editor has just handled this message');
  await expect(page.getByText('Answer by kim@rail.example')).toBeVisible();
  await look(page, 'panel-answer');

  await press(page, 'Send answer');
  await expect(page.getByLabel('Your answer')).toHaveValue('');
  await expect(
    page.getByRole('paragraph').filter({ hasText: 'Yes, with a <i>bike</i> ticket.' }),
  ).toBeVisible();
  expect(server.inbox.messages.at(-1)).toMatchObject({
    to: 'sam@mail.example',
    text: `Yes, with a <i>bike</i> ticket.\n\nYou wrote:\n> ${QUESTION}\n`,
  });

  await press(page, 'Remove');
  await press(page, 'Remove message');
  await expect(pageTitle(page)).toHaveText('Feedback');
  await kim.get(`/feedback/${question.id}`).expect(404);
});
