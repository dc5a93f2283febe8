import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** The options on Results. Each is named by the sentence that a screen reader says. */
export const options = (page: Page) => button(page, /^\d\d:\d\d (to|tot) \d\d:\d\d/);

/** Types into the search of a field such as "From", and takes the suggestion that starts with `name`. */
export async function choose(page: Page, field: string, name: string, typed = name) {
  await button(page, new RegExp(`^${field}:`)).click();
  await page.getByRole('searchbox').fill(typed);
  await page.getByRole('dialog').getByRole('button').filter({ hasText: name }).first().click();
}

/** From the Planner to Results. */
export async function plan(page: Page, from: string, to: string) {
  await choose(page, 'From', from);
  await choose(page, 'To', to);
  await button(page, 'Plan').click();
}
