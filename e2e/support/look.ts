import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Lets a change of theme be drawn, and its transitions end. */
const settle = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
  });

/** Checks what is on screen with axe in both themes, and saves a picture of each, in SCREENSHOTS if that is set. */
export async function look(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    // Pictures that someone will look at also wait for the map to change its tiles.
    if (process.env.SCREENSHOTS && (await page.locator('.leaflet-container').count()))
      await page.waitForTimeout(2000);
    await page.screenshot({
      path: join(process.env.SCREENSHOTS ?? test.info().outputDir, `${name}-${colorScheme}.png`),
    });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
    expect.soft(found, `axe on ${name}, ${colorScheme}`).toEqual([]);
  }
}
