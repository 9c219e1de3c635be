import { useQueryClient } from '@tanstack/react-query';
import type { TaskDraft } from '@/domain/drafts';
import { catalogKeys } from '../queries/catalog';
import { orderKeys } from '../queries/orders';
import { stockKeys } from '../queries/stock';
import { taskKeys, type LinkedTask } from '../queries/tasks';
import { useWrite } from './useWrite';

const touched = () => ({ invalidates: [taskKeys.lists] });

/** Creates the task where `id` is null. */
export const useSaveTask = (id: string | null) =>
  useWrite((repository, draft: TaskDraft) => repository.saveTask(id, draft), touched);

export const useDeleteTask = () =>
  useWrite((repository, id: string) => repository.deleteTask(id), touched);

export const useGenerateTasks = () =>
  useWrite((repository, orderId: string) => repository.generateTasks(orderId), touched);

/** A ticked task stays in its list until the list is next loaded, so a slip is easy to undo. */
export function useToggleTask() {
  const client = useQueryClient();
  return useWrite(
    async (repository, { id, done }: LinkedTask) => {
      const changedOrder = await repository.setTaskDone(id, !done);
      client.setQueriesData<LinkedTask[]>({ queryKey: taskKeys.lists }, (tasks) =>
        tasks?.map((task) => (task.id === id ? { ...task, done: !done } : task)),
      );
      return changedOrder;
    },
    (_, changedOrder) => ({
      invalidates: changedOrder ? [orderKeys.lists, catalogKeys.items, stockKeys.all] : [],
    }),
  );
}
