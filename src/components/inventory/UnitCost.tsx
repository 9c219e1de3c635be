import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { unitCostOf } from '@/domain/costing';
import type { BaseUnit } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { NO_FIGURE } from '@/i18n/format';
import type { ItemForm } from '@/schemas/forms/item';
import type { ControlOf } from '../form/bound';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';

interface Props {
  control: ControlOf<ItemForm>;
  schema: ItemForm;
  baseUnit: BaseUnit;
}

export function UnitCost({ control, schema, baseUnit }: Props) {
  const format = useFormat();
  const pack = schema.shape.pack.safeParse(useWatch({ control, name: 'pack' })).data;
  const cost = pack && unitCostOf(pack);
  return (
    <Card>
      <Figure
        size="strong"
        testID="item-unit-cost"
        label={t('item.unitCost')}
        detail={cost === undefined ? t('item.unitCostHint') : format.bulkCost(cost, baseUnit)}
        value={cost === undefined ? NO_FIGURE : format.unitCost(cost, baseUnit)}
      />
    </Card>
  );
}
