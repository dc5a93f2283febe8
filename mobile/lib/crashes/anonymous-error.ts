const ERROR_NAME = /^[A-Za-z]*(Error|Exception)$/;
const STACK_FRAME = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/**
 * An error's kind and where it was thrown, and nothing else. Any message may quote an address or a journey,
 * and no filter can recognise every place name, so the message is never kept.
 */
export function anonymousError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`Thrown ${typeof thrown}`);
  const name = ERROR_NAME.test(thrown.name) ? thrown.name : 'Error';
  const messageLines = new Set(thrown.message.split('\n'));
  const frames = (thrown.stack ?? '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line) && !messageLines.has(line))
    .map((frame) => frame.replace(/\?\S*(?=:\d+:\d+)/, ''));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
