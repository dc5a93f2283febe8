import { expect, test } from 'vitest';
import { createLog } from '../log';

test("logs an error's codes and never its messages", () => {
  const lines = [];
  const cause = Object.assign(new Error('Key (email)=(kim@rail.example) exists'), { code: '23505' });
  const err = new Error('Failed query\nparams: kim@rail.example\n    at kim@rail.example', { cause });
  createLog('info', { write: (line) => lines.push(line) }).error({ err }, 'A request failed');
  expect(lines[0]).not.toContain('kim@');
  expect(JSON.parse(lines[0]).err.cause.code).toBe('23505');
});
