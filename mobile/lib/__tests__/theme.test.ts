import { palettes } from '../theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

test('contrast is measured as WCAG 2 does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBe(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s theme', (_name, colors) => {
  const onEitherGround = (ink) => Math.min(contrast(ink, colors.paper), contrast(ink, colors.card));

  test.each(['ink', 'muted', 'accentInk', 'link', 'onTime', 'late', 'critical', 'neutral'])(
    'has readable %s text',
    (token) => {
      expect(onEitherGround(colors[token].ink ?? colors[token])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(Object.entries(colors).filter(([, value]) => value.fill))(
    'has readable text on %s',
    (_tone, { ink, fill }) => {
      expect(contrast(ink, fill)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('has visible edges on controls', () => {
    expect(onEitherGround(colors.outline)).toBeGreaterThanOrEqual(3);
  });
});
