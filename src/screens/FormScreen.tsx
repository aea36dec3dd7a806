import { StartForm } from '../components/form/StartForm';
import { TaskForm } from '../components/form/TaskForm';
import type { AppScreenProps } from '../navigation/types';

export function FormScreen({ route: { params }, navigation }: AppScreenProps<'Form'>) {
  const handlers = {
    onBack: navigation.goBack,
    onDone: () => navigation.popTo('Tabs', { screen: 'Inbox' }),
  };
  // A notification can point the open screen at another form; the key gives that form its own state.
  return 'taskId' in params ? (
    <TaskForm key={params.taskId} taskId={params.taskId} {...handlers} />
  ) : (
    <StartForm key={JSON.stringify(params)} {...params} {...handlers} />
  );
}
