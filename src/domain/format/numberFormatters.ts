import { formatAmountInput, type Money } from '../money';
import { cleanText, normalizeDigits } from '../text';

import type { Locale } from './locale';

export interface NumberFormatters {
  /** `$`, `CHF` */
  currencySymbol: string;
  /** `$1,350.00`, `¥8,000` */
  formatMoney: (amount: Money) => string;
  /** The text of an amount field: `1350.00`, or `8000` in a currency with no minor unit. */
  formatMoneyInput: (amount: Money) => string;
  /** `2,418` */
  formatNumber: (value: number) => string;
  /** `1 visit`, `2,418 visits`. The default `pluralNoun` appends "s". */
  formatCount: (count: number, singularNoun: string, pluralNoun?: string) => string;
}

export function createNumberFormatters(locale: Locale, currencyCode: string): NumberFormatters {
  const currencyOptions = { style: 'currency', currency: currencyCode } as const;
  const wholeAmountFormat = new Intl.NumberFormat(locale.languageTag, currencyOptions);
  const minorUnitDigits = wholeAmountFormat.resolvedOptions().minimumFractionDigits ?? 0;
  // A currency with no minor unit would otherwise round a stored fraction away.
  const fractionDigits = Math.max(2, minorUnitDigits);
  const fractionalAmountFormat = new Intl.NumberFormat(locale.languageTag, {
    ...currencyOptions,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  const numberFormat = new Intl.NumberFormat(locale.languageTag);

  // Hermes on iOS has no formatToParts, so the symbol is a formatted zero without its digits.
  const formattedZero = normalizeDigits(wholeAmountFormat.format(0));

  return {
    currencySymbol: cleanText(formattedZero.replace(/0(\D0+)?/, '')),
    formatMoney: (amount) =>
      (amount.endsWith('.00') ? wholeAmountFormat : fractionalAmountFormat).format(Number(amount)),
    formatMoneyInput: (amount) =>
      minorUnitDigits === 0 && amount.endsWith('.00')
        ? amount.replace('.00', '')
        : formatAmountInput(amount, locale.decimalSeparator),
    formatNumber: (value) => numberFormat.format(value),
    formatCount: (count, singularNoun, pluralNoun = `${singularNoun}s`) =>
      `${numberFormat.format(count)} ${count === 1 ? singularNoun : pluralNoun}`,
  };
}
