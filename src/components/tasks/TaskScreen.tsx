import { useLocalSearchParams } from 'expo-router';
import { useSavedTask } from '@/hooks/tasks';
import { Loaded } from '../shell/Loaded';
import { NEW } from '../shell/navigation';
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
