import { router, useNavigation } from 'expo-router';
import { t } from 'i18next';
import groupBy from 'lodash/groupBy';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { dayOf } from '@/domain/days';
import { TASK_CATEGORIES } from '@/domain/records';
import { isTaskOverdue } from '@/domain/tasks';
import { useTasks, type TaskFilter } from '@/hooks/queries/tasks';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useOnTaskSaved } from '../navigation/justSaved';
import { ShoppingButton } from '../shopping/ShoppingButton';
import { placeIn } from '../ui/cardRow';
import { Chips } from '../ui/Chips';
import { EmptyState, NoMatch } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { List, ListHeading } from '../ui/List';
import { ReadError } from '../ui/ReadError';
import { TabScreen } from '../ui/TabScreen';
import { TaskRow } from './TaskRow';

const PAGE = 50;
const OPEN: TaskFilter = { done: false };

export function TasksScreen() {
  const format = useFormat();
  const now = useNow();
  const [{ filter, limit }, setView] = useState({ filter: OPEN, limit: PAGE });
  const setFilter = (change: TaskFilter) => setView({ filter: change, limit: PAGE });
  const addTask = () => router.push('/task/new');
  useOnTaskSaved(({ done, category }) => {
    if (done !== filter.done || category !== (filter.category ?? category)) setFilter({ done });
  });
  const query = useTasks(filter, limit);
  const tasks = query.data ?? [];

  // What she has ticked leaves the list once she does.
  const navigation = useNavigation();
  const { refetch } = query;
  const hasTicked = tasks.some(({ done }) => done !== filter.done);
  useEffect(
    () => (hasTicked ? navigation.addListener('blur', () => refetch()) : undefined),
    [hasTicked, navigation, refetch],
  );

  const days = groupBy(tasks, ({ dueAt }) => (dueAt ? dayOf(dueAt) : ''));
  const rows = Object.entries(days).flatMap(([day, group]) =>
    group.map((task, index) => ({ key: task.id, day, task, place: placeIn(group, index) })),
  );

  function dayTitle(day: string) {
    if (day === '') return t('task.noDate');
    return day === dayOf(now) ? t('orders.today') : format.day(day);
  }

  const empty =
    filter.done || filter.category ? (
      <NoMatch onShowAll={() => setFilter(OPEN)} />
    ) : (
      <EmptyState
        icon="checkbox-outline"
        title={t('tasks.emptyTitle')}
        line={t('tasks.emptyLine')}
        action={{ label: t('tasks.create'), onPress: addTask }}
      />
    );

  return (
    <TabScreen
      title={t('tab.tasks')}
      add={{ label: t('tasks.add'), onPress: addTask }}
      aside={
        <Chips
          label={t('list.show')}
          options={['open', 'done']}
          labelOf={(state) => t(`tasks.${state}`)}
          value={filter.done ? 'done' : 'open'}
          onChange={(state) => setFilter({ ...filter, done: state === 'done' })}
        />
      }
      controls={
        <Chips
          scrolls
          label={t('task.category')}
          options={['all', ...TASK_CATEGORIES]}
          labelOf={(category) => t(`category.${category}`)}
          value={filter.category ?? 'all'}
          onChange={(category) =>
            setFilter({ ...filter, category: category === 'all' ? undefined : category })
          }
        />
      }
    >
      <List
        data={rows}
        ListHeaderComponent={
          <View style={layout.stack}>
            <ShoppingButton />
            <ReadError queries={[query]} />
          </View>
        }
        onEndReached={() => tasks.length === limit && setView({ filter, limit: limit * 2 })}
        ListEmptyComponent={query.data && empty}
        renderItem={({ item: { day, task, place } }) => (
          <>
            {place.first && <ListHeading text={dayTitle(day)} />}
            <TaskRow task={task} overdue={isTaskOverdue(task, now)} {...place} />
          </>
        )}
      />
    </TabScreen>
  );
}
