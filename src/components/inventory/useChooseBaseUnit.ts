import { useRef } from 'react';
import type { Item } from '@/domain/records';
import { baseUnitOf, type BaseUnit } from '@/domain/units';
import { useCheckItemUnused } from '@/hooks/mutations/items';
import { useFormat } from '@/hooks/useFormat';
import type { ItemForm, ItemValues } from '@/schemas/forms/item';
import { blankMeasure, settled } from '@/schemas/forms/measure';
import type { FormOf } from '../form/bound';
import { useAction } from '../form/useAction';

const IN_BASE_UNIT = ['pack', 'count', 'counted', 'low'] as const;

type InBaseUnit = Pick<ItemValues, (typeof IN_BASE_UNIT)[number]>;

/** A stored item's figures mean nothing in another unit, so they are asked anew. */
export function useChooseBaseUnit(
  form: FormOf<ItemForm>,
  saved: Item | undefined,
  onChange: (baseUnit: BaseUnit) => void,
) {
  const { numberStyle } = useFormat();
  const checkUnused = useCheckItemUnused();
  const run = useAction();
  // A slip to another unit and back must lose nothing.
  const typedIn = useRef<Partial<Record<BaseUnit, InBaseUnit>>>({});

  function startIn(unit: BaseUnit, typed: InBaseUnit): InBaseUnit {
    function carried(field: 'pack' | 'count' | 'low') {
      const read = settled(typed[field], numberStyle);
      return baseUnitOf(read.unit) === unit
        ? read
        : blankMeasure(
            unit,
            numberStyle,
            saved || read.unit !== baseUnitOf(read.unit) ? '' : read.text,
          );
    }
    return {
      pack: carried('pack'),
      count: carried('count'),
      low: carried('low'),
      counted: typed.counted || !!saved,
    };
  }

  async function choose(unit: BaseUnit) {
    const baseUnit = form.getValues('baseUnit');
    if (unit === baseUnit) return;
    if (saved && unit !== saved.baseUnit) await checkUnused(saved.id, 'baseUnit');
    const { pack, count, counted, low } = form.getValues();
    const typed = { pack, count, counted, low };
    if (pack.text !== '' || baseUnit === saved?.baseUnit) typedIn.current[baseUnit] = typed;
    const next = typedIn.current[unit] ?? startIn(unit, typed);

    form.setValue('baseUnit', unit, { shouldDirty: true });
    for (const field of IN_BASE_UNIT) form.setValue(field, next[field], { shouldDirty: true });
    form.clearErrors(IN_BASE_UNIT);
    onChange(unit);
  }

  return (unit: BaseUnit) => run(() => choose(unit));
}
