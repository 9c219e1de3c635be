import type { UseQueryResult } from '@tanstack/react-query';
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
  query: UseQueryResult<FullOrder[]>;
  limit: number;
  onLimit: (limit: number) => void;
  empty: ReactElement;
}

function Results({ query, limit, onLimit, empty }: Props) {
  const summarise = useSummarise(useNow());
  const orders = query.data ?? [];
  return (
    <List
      data={orders}
      initialNumToRender={7}
      onEndReached={() => orders.length === limit && onLimit(limit * 2)}
      ListHeaderComponent={<ReadError queries={[query]} />}
      ListEmptyComponent={query.data && empty}
      renderItem={({ item, index }) => (
        <OrderRow order={summarise(item)} {...placeIn(orders, index)} />
      )}
    />
  );
}

export function FoundOrders({ search, onClear }: { search: string; onClear: () => void }) {
  const [limit, onLimit] = useState(PAGE);
  const query = useFoundOrders(search, limit);
  const empty = <NoMatch onShowAll={onClear} />;
  return <Results {...{ query, limit, onLimit, empty }} />;
}

export function OpenQuotes() {
  const [limit, onLimit] = useState(PAGE);
  const query = useQuotes(limit);
  const empty = (
    <EmptyState icon="pricetag-outline" title={t('quote.noneTitle')} line={t('quote.noneLine')} />
  );
  return <Results {...{ query, limit, onLimit, empty }} />;
}
