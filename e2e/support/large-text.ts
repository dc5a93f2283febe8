import type { Page } from '@playwright/test';

/** Does to the open screen what a phone's 200% text size does. Icons and serif titles have their own limits there. */
export const doubleText = (page: Page) =>
  page.getByRole('main').evaluate((screen) => {
    for (const text of screen.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
      const scale = fontFamily.startsWith('Inter') ? 2 : fontFamily.startsWith('Playfair') ? 1.4 : 1;
      text.style.fontSize = `${scale * parseFloat(fontSize)}px`;
      text.style.lineHeight = `${scale * parseFloat(lineHeight)}px`;
    }
  });

/** The times and platforms that break over two lines, or stick out of anything that holds them. */
export const cutFigures = (page: Page) =>
  page.getByRole('main').evaluate((screen) => {
    const figures = [...screen.querySelectorAll('[dir=auto]')].filter(
      (text) => getComputedStyle(text).fontVariantNumeric === 'tabular-nums',
    );
    if (figures.length === 0) throw new Error('The screen shows no time or platform');

    const cut = figures.filter((figure) => {
      const range = document.createRange();
      range.selectNodeContents(figure);
      const { left, right } = range.getBoundingClientRect();
      for (
        let holder = figure.parentElement;
        holder && screen.contains(holder);
        holder = holder.parentElement
      ) {
        if (getComputedStyle(holder).display === 'contents') continue;
        const box = holder.getBoundingClientRect();
        if (left < box.left - 1 || right > box.right + 1) return true;
      }
      return range.getClientRects().length > 1;
    });
    return cut.map(({ textContent }) => textContent);
  });
