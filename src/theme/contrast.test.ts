import { colors, tones } from './colors';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5].map(at => {
    const share = parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const pairs = (fronts, grounds) =>
  fronts.flatMap(front => grounds.map(ground => [front, ground]));
const steps = step => Object.values(tones).map(tone => tone[step]);
const below = (least, list) =>
  list.filter(([front, ground]) => !(contrast(front, ground) >= least));

test('the measure agrees with known WCAG ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test('every dark text reads on every light ground', () => {
  const texts = [
    colors.ink,
    colors.inkSoft,
    colors.inkFaint,
    colors.brand,
    ...steps('dark'),
  ];
  const grounds = [
    colors.page,
    colors.card,
    colors.sunken,
    colors.brandPale,
    ...steps('pale'),
  ];
  expect(below(4.5, pairs(texts, grounds))).toEqual([]);
});

test('light text reads on every dark ground', () => {
  const greens = [colors.brand, colors.brandDeep, colors.brandBright];
  const others = [colors.night, tones.red.solid, tones.red.dark, tones.blue.solid];
  expect(below(4.5, pairs([colors.onBrand], [...greens, ...others]))).toEqual([]);
  expect(below(4.5, pairs([colors.onBrandSoft], greens))).toEqual([]);
});

test('outlines, strips and meters stand out from the page and from cards', () => {
  expect(
    below(3, pairs([colors.outline, ...steps('solid')], [colors.page, colors.card])),
  ).toEqual([]);
});

test.each(Object.keys(tones))('the role %s is the dark step of its tone', tone => {
  expect(colors[tone]).toBe(tones[tone].dark);
});
