const TERMINAL_EVERY_MS = 200;
const LOG_EVERY_MS = 3000;

/** Tells on standard error how far long work has come: in place on a terminal, else a line now and then. */
export function progressLine() {
  const { stderr } = process;
  let shownAt = performance.now();
  const clear = () => void (stderr.isTTY && stderr.cursorTo(0) && stderr.clearLine(0));
  return {
    show(what: string, fraction: number): void {
      if (performance.now() - shownAt < (stderr.isTTY ? TERMINAL_EVERY_MS : LOG_EVERY_MS)) return;
      shownAt = performance.now();
      clear();
      stderr.write(`${what}: ${Math.floor(fraction * 100)}%${stderr.isTTY ? '' : '\n'}`);
    },
    clear,
  };
}
