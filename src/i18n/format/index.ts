import { t } from 'i18next';
import type { BaseUnit, CakeSize, Item, Order, Pan, Recipe, Unit } from '@/domain/records';
import { panOf, type Scale } from '@/domain/scaling';
import { bulkUnitOf, fromBase, toBase } from '@/domain/specUnits';
import { shownStock, type Purchase } from '@/domain/stock';
import type { DecimalMark } from '@/domain/typedNumbers';
import { setNumberLocale } from '..';
import { dateFormats } from './dates';
import { numberFormats } from './numbers';

export { NO_FIGURE } from './numbers';

interface Conventions {
  tag: string;
  mark: DecimalMark;
  firstWeekday: number;
  uses24Hours: boolean | undefined;
  currency: string;
}

/** Every figure and date on screen, in the phone's locale and the baker's currency. */
export function createFormat({ tag, mark, firstWeekday, uses24Hours, currency }: Conventions) {
  setNumberLocale(tag);
  const numbers = numberFormats(tag, currency);
  const dates = dateFormats(tag, uses24Hours);
  const { number, money, unitPrice, factor } = numbers;

  const qty = (value: number, unit: Unit) => `${number(value)} ${t(`unit.${unit}`)}`;
  const stock = (value: number, unit: BaseUnit) => qty(shownStock(value), unit);
  const per = (figure: string, unit: Unit) =>
    t('format.per', { figure, unit: t(`perUnit.${unit}`) });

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

  const customer = (order: Pick<Order, 'customerLabel'>) =>
    order.customerLabel || t('order.noName');

  return {
    numberStyle: { mark, currency },
    firstWeekday,
    uses24Hours,
    ...numbers,
    ...dates,
    moment: (at: Date) => t('format.moment', { date: dates.date(at), time: dates.time(at) }),
    drift: (value: number) =>
      t(value > 0 ? 'history.up' : 'history.down', { amount: money(Math.abs(value)) }),
    qty,
    stock,
    change: (value: number, unit: BaseUnit) =>
      (shownStock(value) > 0 ? '+' : '') + stock(value, unit),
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
    pan,
    size,
    yieldOf(recipe: Recipe) {
      const base = panOf(recipe);
      const servings = size({ by: 'servings', servings: recipe.baseServings });
      return base ? `${servings} · ${pan(base)}` : servings;
    },
    scale: (scale: Scale, recipe: Recipe) =>
      `${scale.size ? `${size(scale.size, recipe)}, ` : ''}${factor(scale.factor)}`,
    customer,
    order: (order: Pick<Order, 'customerLabel' | 'dueAt'>) =>
      `${customer(order)}, ${dates.date(order.dueAt)}`,
  };
}

export type Format = ReturnType<typeof createFormat>;
