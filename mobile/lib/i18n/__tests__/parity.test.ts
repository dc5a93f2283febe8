import en from '../en';
import nl from '../nl';

const texts = (words, path = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : texts(value, `${path}${key}.`),
  );

const placeholders = (words) =>
  Object.fromEntries(texts(words).map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]));

test('Dutch has the keys of English, with the same placeholders', () => {
  expect(placeholders(nl)).toEqual(placeholders(en));
});

test('no text is empty', () => {
  expect([...texts(en), ...texts(nl)].filter(([, text]) => text.trim() === '')).toEqual([]);
});
