import { expect, test } from 'vitest';
import { FeedbackDraft, feedbackLength } from '../feedback';

test.each([
  ['spaces around it are not counted', ` ${'x'.repeat(1000)}\n`, 1000, true],
  ['an emoji counts once', '🚆'.repeat(1000), 1000, true],
  ['a separate accent counts too', `${'x'.repeat(999)}e\u0301`, 1001, false],
  ['only spaces are nothing', ' \n\t', 0, false],
])('a message’s length: %s', (_name, message, length, isAccepted) => {
  expect(feedbackLength(message)).toBe(length);
  expect(FeedbackDraft.safeParse({ category: 'idea', message }).success).toBe(isAccepted);
});
