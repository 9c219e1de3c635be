import { router } from 'expo-router';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToggleTask } from '@/hooks/mutations/tasks';
import type { LinkedTask } from '@/hooks/queries/tasks';
import { useFormat } from '@/hooks/useFormat';
import { space, TOUCH } from '@/theme';
import { useAction } from '../form/useAction';
import { cardRow, type Place } from '../ui/cardRow';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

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
  const toggle = useToggleTask();
  const run = useAction();
  const facts = [
    overdue && t('list.overdue'),
    t(`category.${task.category}`),
    task.dueAt && format.date(task.dueAt),
    task.order && t('task.forOrder', { order: format.order(task.order) }),
  ];
  const openTone = overdue ? 'bad' : 'ink';

  return (
    <View style={[cardRow(place), layout.abreast]} testID={`task-row-${task.id}`}>
      <Touchable
        onPress={() => router.push(`/task/${task.id}`)}
        style={[layout.fill, layout.row, styles.words]}
      >
        <Icon name={ICONS[task.category]} />
        <View style={layout.fill}>
          <Text tone={task.done ? 'muted' : openTone} style={task.done && styles.done}>
            {task.title}
          </Text>
          <Text variant="caption" tone={overdue ? 'bad' : 'muted'}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={task.done}
        aria-label={task.title}
        onPress={() => run(() => toggle.mutateAsync(task))}
        style={styles.box}
      >
        <Icon name={task.done ? 'checkbox' : 'square-outline'} size="large" />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  words: { paddingLeft: space.md, paddingVertical: space.sm + space.xs },
  done: { textDecorationLine: 'line-through' },
  box: { width: TOUCH + space.md, alignItems: 'center', justifyContent: 'center' },
});
