import { t } from 'i18next';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { unitCostOf } from '@/domain/costing';
import type { Item } from '@/domain/records';
import { searchByName } from '@/domain/search';
import { levelOf } from '@/domain/stock';
import { useItemList } from '@/hooks/catalog';
import { useRemember, useRemembered } from '@/hooks/remembered';
import { useFormat } from '@/hooks/settings';
import { NEW, useShow } from '../shell/navigation';
import { Chips } from '../ui/Chips';
import { EmptyState, NoMatch } from '../ui/EmptyState';
import { Figure } from '../ui/Figure';
import { SearchField } from '../ui/Input';
import { layout } from '../ui/layout';
import { cardRow, List, placeIn, TabScreen, type Place } from '../ui/List';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LevelBadge } from './LevelBadge';

const FILTERS = ['all', 'ingredient', 'material', 'short'] as const;

function passes(item: Item, filter: (typeof FILTERS)[number]) {
  if (filter === 'short') return levelOf(item.stock, item.lowThreshold) !== 'fine';
  return filter === 'all' || item.kind === filter;
}

const ItemRow = memo(function ItemRow({ item, ...place }: { item: Item } & Place) {
  const format = useFormat();
  const show = useShow();
  const cost = unitCostOf(item);
  const facts = [
    t(`kind.${item.kind}`),
    format.unitCost(cost, item.baseUnit),
    format.bulkCost(cost, item.baseUnit),
  ];
  return (
    <Touchable
      testID={`item-row-${item.id}`}
      onPress={() => show('item/[id]', { id: item.id })}
      style={[cardRow(place), layout.cell]}
    >
      <Figure label={item.name} value={format.stock(item.stock, item.baseUnit)} />
      <View style={layout.row}>
        <Text variant="caption" tone="muted" style={layout.fill}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <LevelBadge level={levelOf(item.stock, item.lowThreshold)} />
      </View>
    </Touchable>
  );
});

export function InventoryScreen() {
  const show = useShow();
  const itemList = useItemList();
  const [search, setSearch] = useState('');
  const remembered = useRemembered('inventoryFilter');
  const setFilter = useRemember('inventoryFilter');
  const filter = FILTERS.find((known) => known === remembered) ?? 'all';
  const items = searchByName(itemList, search).filter((item) => passes(item, filter));

  const addItem = () =>
    show('item/[id]', { id: NEW, ...(filter === 'material' && { kind: filter }) });

  function showAll() {
    setSearch('');
    setFilter('all');
  }

  const hasItems = itemList.length > 0;
  return (
    <TabScreen
      title={t('tab.inventory')}
      add={{ label: t('inventory.add'), onPress: addItem }}
      controls={
        hasItems && (
          <>
            <SearchField label={t('inventory.search')} value={search} onChange={setSearch} />
            <Chips
              scrolls
              label={t('list.show')}
              options={FILTERS}
              labelOf={(option) => t(`inventory.filter.${option}`)}
              value={filter}
              onChange={setFilter}
            />
          </>
        )
      }
    >
      <List
        key={filter + search}
        data={items}
        renderItem={({ item, index }) => <ItemRow item={item} {...placeIn(items, index)} />}
        ListEmptyComponent={
          hasItems ? (
            <NoMatch onShowAll={showAll} />
          ) : (
            <EmptyState
              icon="basket-outline"
              title={t('inventory.emptyTitle')}
              line={t('inventory.emptyLine')}
              action={{ label: t('inventory.addIngredient'), onPress: addItem }}
            />
          )
        }
      />
    </TabScreen>
  );
}
