import type { TestServer } from '@perron/dev/testing/test-server';
import { expect, type Page } from '@playwright/test';
import type { Phone } from './phone';
import { button, options } from './planner';

/** The cards on Saved. Each is named by the sentence that a screen reader says. */
export const savedTrips = (page: Page) => button(page, /^.+, \d\d:\d\d (to|tot) \d\d:\d\d,/);

export const pushBanner = (page: Page) => page.getByRole('alert', { name: 'Push notification' });

export const tapPush = (page: Page) => pushBanner(page).getByRole('button').first().click();

/** Opens Results between two station ids, saves the first option, and ends on Saved. */
export async function saveTrip({ page, open }: Phone, from: string, to: string, depart: string) {
  await open(`/results?${new URLSearchParams({ from, to, depart })}`);
  await options(page).first().click();
  await button(page, /^(Save trip|Bewaar reis)$/).click();
  await expect(page).toHaveURL(/\/saved$/);
}

/** On Saved, makes its one trip repeat on working days. */
export async function repeatTrip(page: Page) {
  await button(page, /^Trip settings/).click();
  await page.getByRole('switch', { name: 'Repeat', exact: true }).click();
  await button(page, 'Close').click();
}

/** From any tab to Account, signed in with the mailed code. */
export async function signIn({ page, tab }: Phone, { inbox }: TestServer, email: string) {
  await tab('Account');
  await button(page, 'Sign in').click();
  await page.getByLabel('Email address').fill(email);
  await button(page, 'Send code').click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(inbox.codeFor(email) ?? '');
  await expect(page.getByText('Signed in as')).toBeVisible();
}
