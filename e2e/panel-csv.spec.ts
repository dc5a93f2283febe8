import { readFile } from 'node:fs/promises';
import { editorApi } from '@perron/dev/testing/editor';
import { expect, test } from './support/fixtures';
import { look } from './support/look';
import { openSection, pageTitle, press, signInToPanel } from './support/panel';

const HEADER = 'Station;Name;Category;Mon;Tue;Wed;Thu;Fri;Sat;Sun';
const WEEK = '9:00-18:00;9:00-18:00;9:00-18:00;9:00-18:00;9:00-18:00;10:00-16:00;closed';

const upload = (page, content) =>
  page
    .locator('input[type=file]')
    .setInputFiles({ name: 'shops.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });

test('imports a spreadsheet after its preview, and its export changes nothing', async ({ page, server }) => {
  const kim = await editorApi(server, 'kim@rail.example');
  const { body: kiosk } = await kim
    .post('/shops')
    .send({ stationId: 'UT', name: 'Kiosk', category: 'Snacks' });
  await signInToPanel(page, server);
  await openSection(page, 'Shops');
  await page.getByRole('link', { name: 'Import' }).click();
  await expect(pageTitle(page)).toHaveText('Import shops');
  await look(page, 'panel-import');

  await upload(
    page,
    ['Our shops', '', HEADER, `Gouda;Books;;${WEEK}`, `Atlantis;;;${WEEK}`, 'Delft;Deli;;9-5'].join('\r\n'),
  );
  await expect(page.getByRole('table', { name: 'Problems' }).getByRole('row')).toContainText([
    'Row',
    '5station',
    '5name',
    '6monday',
  ]);
  await expect(page.getByRole('button', { name: /^Import/ })).toBeHidden();
  await look(page, 'panel-import-problems');

  await upload(
    page,
    [HEADER, `Gouda;=Books;Books;${WEEK}`, `Utrecht Centraal;Kiosk;Coffee;${WEEK}`].join('\r\n'),
  );
  await expect(page.getByRole('table', { name: 'Changes' })).toContainText('Snacks → Coffee');
  await look(page, 'panel-import-preview');

  await kim
    .put(`/shops/${kiosk.id}`)
    .send({ ...kiosk, category: 'Sweets' })
    .expect(200);
  await press(page, 'Import 2 changes');
  await expect(page.getByRole('alert')).toContainText('changed since the preview');
  await expect(page.getByRole('table', { name: 'Changes' })).toContainText('Sweets → Coffee');
  await press(page, 'Import 2 changes');
  await expect(pageTitle(page)).toHaveText('Shops');
  await expect(page.getByRole('row', { name: '=Books' })).toContainText('Mon–Fri09:00–18:00');

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export all')]);
  expect(download.suggestedFilename()).toBe('perron-shops-2026-06-10.csv');
  await page.getByRole('link', { name: 'Import' }).click();
  await upload(page, await readFile(await download.path()));
  await expect(page.getByText('Nothing to import')).toBeVisible();
});
