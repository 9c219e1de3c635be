import { t } from 'i18next';
import { inPackUnits, type Amount } from '@/domain/kitchenMeasures';
import type { Item } from '@/domain/records';
import { shownStock } from '@/domain/stock';
import { writeFraction } from '@/domain/typedAmounts';
import type { DecimalMark } from '@/domain/typedNumbers';
import { priceUnitsOf } from '@/domain/unitChoices';
import { sizeOf, type Measure } from '@/domain/units';
import { minus, type NumberFormats } from './numbers';

/** An item's quantities are shown in the kind of unit that it is bought in. */
interface Bought {
  packMeasure: Pick<Measure, 'unit' | 'system'>;
}

export function quantityFormats({ number, money, unitPrice }: NumberFormats, mark: DecimalMark) {
  function measure({ amount, unit, fraction }: Amount & { fraction?: boolean }) {
    const word =
      unit === 'pcs' && amount === 1
        ? t('unit.piece')
        : t(`unit.${unit}`, { context: amount > 1 || amount === 0 ? 'several' : undefined });
    return `${fraction ? writeFraction(amount, mark) : number(amount)} ${word}`;
  }

  const qty = (value: number, { packMeasure }: Bought) =>
    minus(value) + inPackUnits(Math.abs(value), packMeasure).map(measure).join(' ');
  const stock = (value: number, item: Bought) => qty(shownStock(value), item);

  return {
    measure,
    qty,
    stock,
    change: (value: number, item: Bought) =>
      (shownStock(value) > 0 ? '+' : '') + stock(value, item),
    /** The price of a small unit, then that of a large one where there is one. */
    unitCosts: (cost: number, { packMeasure: { unit: packUnit, system } }: Bought) =>
      priceUnitsOf(packUnit).map((unit, index) =>
        t('format.per', {
          figure: (index === 0 ? unitPrice : money)(cost * sizeOf({ unit, system })),
          unit: t(unit === 'pcs' ? 'unit.piece' : `unit.${unit}`),
        }),
      ),
    pack: ({ packMeasure, packPrice }: Item) =>
      t('format.pack', { pack: measure(packMeasure), price: money(packPrice) }),
    packs: ({ packMeasure }: Item, count: number) =>
      t('format.packs', { count, packs: number(count), pack: measure(packMeasure) }),
  };
}
