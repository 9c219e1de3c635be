import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import type { FullOrder } from '@/domain/records';
import { useFoundOrders, useQuotes } from '@/hooks/queries/orders';
import { useNow } from '@/hooks/useNow';
import { placeIn } from '../ui/cardRow';
import { EmptyState, NoMatch } from '../ui/EmptyState';
import { List } from '../ui/List';
import { ReadError } from '../ui/ReadError';
import { OrderRow } from './OrderRow';
import { useSummarise } from './useSummarise';

const PAGE = 20;

interface Props {
  orders: FullOrder[] | undefined;
  limit: number;
  onLimit: (limit: number) => void;
  empty: ReactElement;
}

function Results({ orders = [], limit, onLimit, empty }: Props) {
  const summarise = useSummarise(useNow());
  return (
    <List
      data={orders}
      initialNumToRender={7}
      onEndReached={() => orders.length === limit && onLimit(limit * 2)}
      ListEmptyComponent={empty}
      renderItem={({ item, index }) => (
        <OrderRow order={summarise(item)} {...placeIn(orders, index)} />
      )}
    />
  );
}

export function FoundOrders({ search, onClear }: { search: string; onClear: () => void }) {
  const [limit, onLimit] = useState(PAGE);
  const query = useFoundOrders(search, limit);
  const empty = query.data ? <NoMatch onShowAll={onClear} /> : <ReadError queries={[query]} />;
  return <Results orders={query.data} {...{ limit, onLimit, empty }} />;
}

export function OpenQuotes() {
  const [limit, onLimit] = useState(PAGE);
  const query = useQuotes(limit);
  const empty = query.data ? (
    <EmptyState icon="pricetag-outline" title={t('quote.noneTitle')} line={t('quote.noneLine')} />
  ) : (
    <ReadError queries={[query]} />
  );
  return <Results orders={query.data} {...{ limit, onLimit, empty }} />;
}
