import { t } from 'i18next';
import { roundMoney, roundTo } from '@/domain/rounding';
import { intl } from './intl';

export const NO_FIGURE = '—';

// iOS has no signDisplay, so signs are written here.
export const minus = (value: number) => (value < 0 ? '−' : '');

/** Enough decimals for a value below 1 to keep its first few digits. */
const decimalsFor = (value: number, significant: number) =>
  value === 0 ? 0 : Math.min(20, significant - Math.ceil(Math.log10(Math.abs(value))));

export function numberFormats(tag: string, currency: string) {
  const digits = (value: number, least: number, most: number, useGrouping = true) =>
    intl(tag, 'number', Math.abs(value), {
      minimumFractionDigits: least,
      maximumFractionDigits: most,
      useGrouping,
    });

  function number(value: number, decimals = 3) {
    const rounded = roundTo(value, Math.max(decimals, decimalsFor(value, 1)));
    // "1,250 g" beside "1.25 kg" is too easily misread.
    return minus(rounded) + digits(rounded, 0, 12, Math.abs(rounded) >= 10_000);
  }

  // Her symbol is free text, so it goes where the locale puts a currency's code.
  const sample = intl(tag, 'number', 1, {
    style: 'currency',
    currency: 'EUR',
    currencyDisplay: 'code',
  });
  const symbolFollows = sample.search(/EUR|€/) > sample.indexOf(digits(1, 2, 2).charAt(0));
  const gap = /[a-z.ł]$/i.test(currency) ? '\u00A0' : '';

  function price(value: number, decimals: number) {
    const figure = digits(value, 2, decimals);
    return minus(value) + (symbolFollows ? `${figure}\u00A0${currency}` : currency + gap + figure);
  }

  const money = (value: number | null) =>
    value === null ? NO_FIGURE : price(roundMoney(value), 2);

  return {
    number,
    factor: (value: number) => `×${number(value, 4)}`,
    money,
    drift: (value: number) =>
      t(value > 0 ? 'history.up' : 'history.down', { amount: money(Math.abs(value)) }),
    unitPrice(cost: number) {
      const decimals = Math.max(2, decimalsFor(cost, 4));
      return price(roundTo(cost, decimals), decimals);
    },
    percent(value: number | null) {
      if (value === null) return NO_FIGURE;
      const rounded = roundTo(value, 1);
      return `${minus(rounded)}${digits(rounded, 1, 1)}%`;
    },
  };
}

export type NumberFormats = ReturnType<typeof numberFormats>;
