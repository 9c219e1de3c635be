import i18next, { t } from 'i18next';
import { clockOf, momentOf, type Day } from '@/domain/days';
import type { BaseUnit, CakeSize, Item, Order, Pan, Recipe, Unit } from '@/domain/records';
import { roundMoney, roundTo } from '@/domain/rounding';
import { panOf, type Scale } from '@/domain/scaling';
import { shownStock, type Purchase } from '@/domain/stock';
import { bulkUnitOf, fromBase, toBase } from '@/domain/specUnits';
import { phoneCalendar, phoneLocale } from '@/services/device/locale';

export const NO_FIGURE = '—';

/** Every figure and date on screen, in the phone's locale and the baker's currency. */
export function createFormat(currency: string) {
  const { tag, mark } = phoneLocale();
  const { uses24Hours, firstWeekday } = phoneCalendar();

  const intl = (value: number | Date, kind: string, options: object): string =>
    i18next.services.formatter?.format(value, kind, tag, options) ?? String(value);
  const date = (moment: Date | string, options: Intl.DateTimeFormatOptions) =>
    intl(new Date(moment), 'datetime', options);

  // iOS has no signDisplay, so signs are written here.
  const minus = (value: number) => (value < 0 ? '−' : '');
  const digits = (value: number, least: number, most: number, useGrouping = true) =>
    intl(Math.abs(value), 'number', {
      minimumFractionDigits: least,
      maximumFractionDigits: most,
      useGrouping,
    });

  /** Enough decimals for a value below 1 to keep its first few digits. */
  const decimalsFor = (value: number, significant: number) =>
    value === 0 ? 0 : Math.min(20, significant - Math.ceil(Math.log10(Math.abs(value))));

  function number(value: number, decimals = 3) {
    const rounded = roundTo(value, Math.max(decimals, decimalsFor(value, 1)));
    // "1,250 g" beside "715.625 g" is too easily misread.
    return minus(rounded) + digits(rounded, 0, 12, Math.abs(rounded) >= 10_000);
  }

  let symbolFollows: boolean | undefined;
  function price(value: number, decimals: number) {
    symbolFollows ??= !intl(1, 'number', { style: 'currency', currency: 'EUR' }).startsWith('€');
    const figure = digits(value, 2, decimals);
    const gap = /[a-z.ł]$/i.test(currency) ? '\u00A0' : '';
    return minus(value) + (symbolFollows ? `${figure}\u00A0${currency}` : currency + gap + figure);
  }

  const money = (value: number | null) =>
    value === null ? NO_FIGURE : price(roundMoney(value), 2);

  function unitPrice(cost: number) {
    const decimals = Math.max(2, decimalsFor(cost, 4));
    return price(roundTo(cost, decimals), decimals);
  }

  function percent(value: number | null) {
    if (value === null) return NO_FIGURE;
    const rounded = roundTo(value, 1);
    return `${minus(rounded)}${digits(rounded, 1, 1)}%`;
  }

  const qty = (value: number, unit: Unit) => `${number(value)} ${t(`unit.${unit}`)}`;
  const stock = (value: number, unit: BaseUnit) => qty(shownStock(value), unit);
  const per = (figure: string, unit: Unit) =>
    t('format.per', { figure, unit: t(`perUnit.${unit}`) });
  const factor = (value: number) => number(value, 4);

  function pan({ panShape, panA, panB, heightCm }: Pan) {
    const sides = panShape === 'rect' && panB ? `${number(panA)} × ${number(panB)}` : number(panA);
    const flat = t('format.pan', { shape: t(`shape.${panShape}`), sides });
    return heightCm ? t('format.panHigh', { pan: flat, height: number(heightCm) }) : flat;
  }

  /** A pan as high as the recipe's own goes without its height. */
  function size(cakeSize: CakeSize, recipe?: Recipe) {
    if (cakeSize.by === 'servings') return t('format.servings', { count: cakeSize.servings });
    return pan(cakeSize.heightCm === recipe?.heightCm ? { ...cakeSize, heightCm: null } : cakeSize);
  }

  function shortDate(moment: Date | string) {
    const year =
      new Date(moment).getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
    return date(moment, { weekday: 'short', day: 'numeric', month: 'short', year });
  }

  const customer = (order: Pick<Order, 'customerLabel'>) =>
    order.customerLabel || t('order.noName');

  return {
    typing: { mark, currency },
    firstWeekday,
    uses24Hours,
    number,
    money,
    drift: (value: number) =>
      t(value > 0 ? 'history.up' : 'history.down', { amount: money(Math.abs(value)) }),
    percent,
    qty,
    stock,
    change: (value: number, unit: BaseUnit) =>
      (shownStock(value) > 0 ? '+' : '') + stock(value, unit),
    unitPrice,
    unitCost: (cost: number, unit: BaseUnit) => per(unitPrice(cost), unit),
    bulkCost(cost: number, unit: BaseUnit) {
      const bulk = bulkUnitOf(unit);
      return bulk ? per(money(cost * toBase(1, bulk)), bulk) : null;
    },
    purchase: (item: Item, { packs, cost }: Purchase) =>
      t('format.purchase', {
        count: packs,
        pack: qty(fromBase(item.packQty, item.packUnit), item.packUnit),
        cost: money(cost),
      }),
    factor,
    pan,
    size,
    yieldOf(recipe: Recipe) {
      const base = panOf(recipe);
      const servings = size({ by: 'servings', servings: recipe.baseServings });
      return base ? `${servings} · ${pan(base)}` : servings;
    },
    scale: (scale: Scale, recipe: Recipe) =>
      `${scale.size ? `${size(scale.size, recipe)}, ` : ''}×${factor(scale.factor)}`,
    date: shortDate,
    // Asked for a 24-hour clock, Intl can write half past midnight as 24:30.
    time: (moment: Date | string) =>
      uses24Hours
        ? clockOf(new Date(moment))
        : date(moment, {
            hour: 'numeric',
            minute: '2-digit',
            hour12: uses24Hours === false || undefined,
          }),
    day: (day: Day) => shortDate(momentOf(day)),
    longDay: (day: Day) => date(momentOf(day), { day: 'numeric', month: 'long', year: 'numeric' }),
    weekday: (day: Day) => date(momentOf(day), { weekday: 'narrow' }),
    month: (day: Day) =>
      date(momentOf(day), { month: 'long', year: 'numeric', calendar: 'gregory' }),
    customer,
    order: (order: Pick<Order, 'customerLabel' | 'dueAt'>) =>
      `${customer(order)}, ${shortDate(order.dueAt)}`,
  };
}

export type Format = ReturnType<typeof createFormat>;
