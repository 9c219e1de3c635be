import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import type { Item } from '@/domain/records';
import { searchByName } from '@/domain/search';
import { levelOf } from '@/domain/stock';
import { useItems } from '@/hooks/queries/catalog';
import { useRemember, useRemembered } from '@/hooks/queries/remembered';
import { useOnItemSaved } from '../navigation/justSaved';
import { ShoppingButton } from '../shopping/ShoppingButton';
import { placeIn } from '../ui/cardRow';
import { Chips } from '../ui/Chips';
import { EmptyState, NoMatch } from '../ui/EmptyState';
import { List } from '../ui/List';
import { SearchField } from '../ui/SearchField';
import { TabScreen } from '../ui/TabScreen';
import { ItemRow } from './ItemRow';

const FILTERS = ['all', 'ingredient', 'material', 'short'] as const;

function passes(item: Item, filter: (typeof FILTERS)[number]) {
  if (filter === 'short') return levelOf(item.stock, item.lowThreshold) !== 'fine';
  return filter === 'all' || item.kind === filter;
}

export function InventoryScreen() {
  const itemList = useItems();
  const [search, setSearch] = useState('');
  const remembered = useRemembered('inventoryFilter');
  const setFilter = useRemember('inventoryFilter');
  const filter = FILTERS.find((known) => known === remembered) ?? 'all';
  const view = filter + search;

  // An item that she has just saved stays in sight until she filters again.
  const [justSaved, setJustSaved] = useState<{ id: string; view: string }>();
  useOnItemSaved((id) => setJustSaved({ id, view }));
  if (justSaved && justSaved.view !== view) setJustSaved(undefined);
  const found = new Set(searchByName(itemList, search));
  const items = itemList.filter(
    (item) => item.id === justSaved?.id || (found.has(item) && passes(item, filter)),
  );

  const addItem = () =>
    router.push({
      pathname: '/item/new',
      params: { ...(filter === 'material' && { kind: filter }) },
    });

  function showAll() {
    setSearch('');
    setFilter('all');
  }

  const hasItems = itemList.length > 0;
  return (
    <TabScreen
      title={t('tab.inventory')}
      add={{ label: t('inventory.add'), onPress: addItem }}
      aside={hasItems && <ShoppingButton />}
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
        key={view}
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
