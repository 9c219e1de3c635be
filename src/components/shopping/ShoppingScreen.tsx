import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf, type Day } from '@/domain/days';
import { compareNames } from '@/domain/names';
import { sum } from '@/domain/rounding';
import type { ShoppingLine } from '@/domain/shopping';
import { useShoppingList } from '@/hooks/queries/stock';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { BarFigure, barFigures } from '../form/BarFigure';
import { useLeave } from '../form/useLeave';
import { placeIn } from '../ui/cardRow';
import { Chips } from '../ui/Chips';
import { EmptyState } from '../ui/EmptyState';
import { AboveKeyboard } from '../ui/keyboard';
import { List } from '../ui/List';
import { ModalScreen, ScreenFooter } from '../ui/ModalScreen';
import { ReadError } from '../ui/ReadError';
import { PurchaseRow } from './PurchaseRow';
import { ShoppingRow } from './ShoppingRow';
import { useBasket, type BasketLine } from './useBasket';

const ALL = 'all';

type Changing = 'opened' | 'typed' | undefined;

const daysWithShopping = (lines: ShoppingLine[]): Day[] =>
  [
    ...new Set(
      lines.flatMap(({ shortfalls }) => shortfalls.map(({ order }) => dayOf(order.dueAt))),
    ),
  ].sort();

const costOf = (lines: ShoppingLine[]) => sum(lines.map(({ cost }) => cost));

export function ShoppingScreen() {
  const format = useFormat();
  const [chosenDay, setUpTo] = useState(ALL);
  const [changing, setChanging] = useState<Record<string, Changing>>({});
  const mark = ({ item }: ShoppingLine, state?: Changing) =>
    setChanging((others) => ({ ...others, [item.id]: state }));
  const { bought, buy, undo } = useBasket(mark);
  const days = daysWithShopping([...(useShoppingList().lines ?? []), ...bought]).slice(0, -1);
  const upTo = days.find((day) => day === chosenDay);
  const { query, lines } = useShoppingList(upTo);

  // A bought line keeps its place, so that the next one does not move under her thumb.
  const rows: BasketLine[] = [...bought, ...(lines ?? [])].sort((a, b) =>
    compareNames(a.item.name, b.item.name),
  );
  const isDirty = rows.some(({ item }) => changing[item.id] === 'typed');
  const { cancel } = useLeave('/inventory', isDirty);

  return (
    <ModalScreen title={t('shopping.title')} closeLabel={t('action.close')} onClose={cancel}>
      <AboveKeyboard>
        <List
          data={rows}
          keyExtractor={({ item, receipt }, index) => (receipt ? `${item.id} ${index}` : item.id)}
          ListHeaderComponent={
            <View style={styles.head}>
              {days.length > 0 && (
                <Chips
                  scrolls
                  label={t('shopping.for')}
                  options={[ALL, ...days]}
                  labelOf={(day) =>
                    day === ALL ? t('shopping.all') : t('shopping.upTo', { day: format.day(day) })
                  }
                  value={upTo ?? ALL}
                  onChange={setUpTo}
                />
              )}
              <ReadError queries={[query]} />
            </View>
          }
          ListEmptyComponent={
            lines && (
              <EmptyState
                icon="cart-outline"
                title={t('shopping.emptyTitle')}
                line={t('shopping.emptyLine')}
              />
            )
          }
          renderItem={({ item: line, index }) =>
            changing[line.item.id] && !line.receipt ? (
              <PurchaseRow
                line={line}
                onBuy={buy}
                onType={() => mark(line, 'typed')}
                onClose={() => mark(line)}
                {...placeIn(rows, index)}
              />
            ) : (
              <ShoppingRow
                line={line}
                onBuy={buy}
                onUndo={undo}
                onChange={() => mark(line, 'opened')}
                {...placeIn(rows, index)}
              />
            )
          }
        />
      </AboveKeyboard>
      <ScreenFooter>
        <View style={barFigures.line}>
          <BarFigure
            testID="shopping-total"
            label={t('shopping.total')}
            value={format.money(lines ? costOf(lines) : null)}
          />
          {bought.length > 0 && (
            <BarFigure label={t('shopping.spent')} value={format.money(costOf(bought))} />
          )}
        </View>
      </ScreenFooter>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ head: { paddingVertical: space.sm, gap: space.sm } });
