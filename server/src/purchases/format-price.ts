import type { CurrencyCodeRecord } from 'currency-codes';

/** Formats `minorUnits` of `currency` in English, the language of the app. */
export function formatPrice(minorUnits: number, currency: CurrencyCodeRecord): string {
  // Intl's default precision is not the minor unit: it has 0 digits for HUF, and ISO 4217 has 2.
  return (minorUnits / 10 ** currency.digits).toLocaleString('en', {
    style: 'currency',
    currency: currency.code,
    minimumFractionDigits: currency.digits,
    maximumFractionDigits: currency.digits,
  });
}
