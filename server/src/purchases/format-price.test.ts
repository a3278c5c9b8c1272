import { code as findCurrency } from 'currency-codes';

import { formatPrice } from './format-price';

test.each([
  [499, 'EUR', '€4.99'],
  [500, 'USD', '$5.00'],
  [5, 'GBP', '£0.05'],
  [1200, 'JPY', '¥1,200'],
  [1250, 'KWD', 'KWD\u00a01.250'],
  [149_000, 'HUF', 'HUF\u00a01,490.00'],
])('formats %i minor units of %s as %s', (minorUnits, currencyCode, expectedText) => {
  expect(formatPrice(minorUnits, findCurrency(currencyCode))).toBe(expectedText);
});
