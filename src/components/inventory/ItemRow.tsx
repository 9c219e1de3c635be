import { router } from 'expo-router';
import { t } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import { unitCostOf } from '@/domain/costing';
import type { Item } from '@/domain/records';
import { levelOf } from '@/domain/stock';
import { useFormat } from '@/hooks/useFormat';
import { cardRow, type Place } from '../ui/cardRow';
import { Figure } from '../ui/Figure';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LevelBadge } from './LevelBadge';

export const ItemRow = memo(function ItemRow({ item, ...place }: { item: Item } & Place) {
  const format = useFormat();
  const facts = [t(`kind.${item.kind}`), ...format.unitCosts(unitCostOf(item), item)];
  return (
    <Touchable
      testID={`item-row-${item.id}`}
      onPress={() => router.push(`/item/${item.id}`)}
      style={[cardRow(place), layout.cell]}
    >
      <Figure label={item.name} value={format.stock(item.stock, item)} />
      <View style={layout.row}>
        <Text variant="caption" tone="muted" style={layout.fill}>
          {facts.join(' · ')}
        </Text>
        <LevelBadge level={levelOf(item.stock, item.lowThreshold)} />
      </View>
    </Touchable>
  );
});
