import { formatWithSigma } from '../format-fireball.ts';

it.each([
  [85.934, 0.263, '85.9 ± 0.3'],
  [13.914, 0.032, '13.91 ± 0.03'],
  [27.434, 0.096, '27.4 ± 0.1'],
  [27.434, 0.0001, '27.43 ± 0.01'],
  [61.2, 4.4, '61 ± 4'],
])('formats %f ± %f as %s', (value, sigma, expected) => {
  expect(formatWithSigma(value, sigma, 2)).toBe(expected);
});
