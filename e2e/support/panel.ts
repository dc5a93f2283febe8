import { SAMPLE_EDITOR } from '@perron/dev/sample/editor';
import type { TestServer } from '@perron/dev/testing/test-server';
import type { OpeningSpan } from '@perron/domain/opening-hours';
import { grantEditor } from '@perron/server/accounts/users';
import { expect, type Page } from '@playwright/test';

const DAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const pageTitle = (page: Page) => page.getByRole('heading', { level: 1 });

export const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

export async function askForCode(page: Page, server: TestServer, email: string): Promise<string> {
  await page.getByLabel('E-mail address').fill(email);
  await press(page, 'Send code');
  await expect(pageTitle(page)).toHaveText('Check your mail');
  return server.inbox.codeFor(email) ?? '';
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await press(page, 'Sign in');
}

/** Makes that address an editor, and signs in with the mailed code. */
export async function signInToPanel(page: Page, server: TestServer, email = SAMPLE_EDITOR): Promise<void> {
  await grantEditor(server.context.db, email);
  await page.goto(`${server.url}/admin/`);
  await enterCode(page, await askForCode(page, server, email));
  await expect(pageTitle(page)).toHaveText('Stations');
}

export async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('banner').getByRole('link', { name }).click();
  await expect(pageTitle(page)).toHaveText(name);
}

export async function openStation(page: Page, name: string): Promise<void> {
  await openSection(page, 'Stations');
  await page.getByRole('searchbox').fill(name);
  await page.waitForURL(/filter=.*q/);
  await page.getByRole('link', { name, exact: true }).click();
  await expect(pageTitle(page)).toHaveText(name);
}

export async function addHours(page: Page, { day, open, close }: OpeningSpan): Promise<void> {
  const row = page.getByRole('group', { name: DAYS[day] });
  await row.getByRole('button', { name: 'Add hours' }).click();
  await row.getByLabel('Opens').last().fill(open);
  await row.getByLabel('Closes').last().fill(close);
}

interface NewShop {
  /** Its name. */
  station: string;
  name: string;
  category: string;
  hours: OpeningSpan[];
}

export async function addShop(page: Page, { station, name, category, hours }: NewShop): Promise<void> {
  await openStation(page, station);
  await page.getByRole('link', { name: 'Add shop' }).click();
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Category').fill(category);
  for (const span of hours) await addHours(page, span);
  await press(page, 'Save');
  await expect(page.getByRole('region', { name: 'Shops' })).toContainText(name);
}
