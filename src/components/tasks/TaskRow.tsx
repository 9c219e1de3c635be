import { router } from 'expo-router';
import { t } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import { isCancelled } from '@/domain/statuses';
import { stepOf } from '@/domain/tasks';
import { useToggleTask } from '@/hooks/mutations/tasks';
import type { LinkedTask } from '@/hooks/queries/tasks';
import { useFormat } from '@/hooks/useFormat';
import { customerName } from '@/i18n/names';
import { useAction } from '../form/useAction';
import type { Place } from '../ui/cardRow';
import { CheckRow, checkStyles } from '../ui/CheckRow';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { toast } from '../ui/Toast';
import { ShoppingSummary } from './ShoppingToday';

const ICONS = {
  shopping: 'cart-outline',
  baking: 'flame-outline',
  decorating: 'color-palette-outline',
  packing: 'cube-outline',
  delivery: 'car-outline',
  other: 'bookmark-outline',
} as const;

interface Props extends Place {
  task: LinkedTask;
  overdue: boolean;
}

export const TaskRow = memo(function TaskRow({ task, overdue, ...place }: Props) {
  const format = useFormat();
  const toggleTask = useToggleTask();
  const run = useAction();
  const { order, done } = task;
  const facts = [
    overdue && t('list.overdue'),
    t(`category.${task.category}`),
    task.dueAt && format.date(task.dueAt),
    order &&
      t(isCancelled(order) ? 'task.forCancelled' : 'task.forOrder', { order: format.order(order) }),
  ];
  const openTone = overdue ? 'bad' : 'ink';

  async function toggle() {
    const changed = await toggleTask.mutateAsync(task);
    if (!changed) return;
    toast.success(
      t('task.orderIsNow', {
        customer: customerName(changed),
        status: t(`status.${changed.status}`),
      }),
    );
  }

  return (
    <CheckRow
      testID={`task-row-${task.id}`}
      label={task.title}
      checked={done}
      onToggle={() => run(toggle)}
      onPress={() => router.push(`/task/${task.id}`)}
      {...place}
    >
      <Icon name={ICONS[task.category]} />
      <View style={layout.fill}>
        <Text tone={done ? 'muted' : openTone} style={done && checkStyles.struck}>
          {task.title}
        </Text>
        {!done && stepOf(task) === 'shopping' && <ShoppingSummary orderId={task.orderId} />}
        <Text variant="caption" tone={overdue ? 'bad' : 'muted'}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </CheckRow>
  );
});
