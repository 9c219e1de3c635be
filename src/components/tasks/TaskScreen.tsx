import { useLocalSearchParams } from 'expo-router';
import { useSavedTask } from '@/hooks/queries/tasks';
import { NEW } from '../navigation/routes';
import { Loaded } from '../ui/Loaded';
import { TaskEditor } from './TaskEditor';

function StoredTask({ id }: { id: string }) {
  return (
    <Loaded query={useSavedTask(id)} home="/tasks">
      {(task) => <TaskEditor saved={task} />}
    </Loaded>
  );
}

export function TaskScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === NEW ? <TaskEditor /> : <StoredTask id={id} />;
}
