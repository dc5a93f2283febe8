const LINGER_MS = 5000;

// A live region speaks only of changes, so it has to be in the page before its first message.
const region = document.body.appendChild(document.createElement('div'));
region.role = 'log';
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

/** Has a screen reader say this, without moving its focus. */
export function announce(text: string): void {
  const message = region.appendChild(document.createElement('p'));
  message.textContent = text;
  setTimeout(() => message.remove(), LINGER_MS);
}
