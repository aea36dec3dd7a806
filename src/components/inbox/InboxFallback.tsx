import { useNavigation } from '@react-navigation/native';

import type { TaskPage } from '../../api/api.types';
import type { CachedList } from '../../hooks/useCachedList';
import type { TaskFilter } from '../../lib/filterOfflineTasks';
import { AppButton } from '../AppButton';
import { SkeletonRows } from '../states/SkeletonRows';
import { LoadErrorState, NoResultsState, StateMessage } from '../states/StateMessage';

interface InboxFallbackProps {
  list: CachedList<TaskPage>;
  filter: TaskFilter;
  query: string;
  onShowAll: () => void;
}

/** What the Inbox shows when it has no rows. */
export function InboxFallback({ list, filter, query, onShowAll }: InboxFallbackProps) {
  const navigation = useNavigation();

  if (!list.data) {
    if (!list.error) return <SkeletonRows />;
    return (
      <LoadErrorState title="Couldn’t load your tasks" message={list.error.message} onRetry={list.refresh} />
    );
  }
  if (query) return <NoResultsState query={query} onClear={onShowAll} />;
  if (filter !== 'all') {
    return (
      <StateMessage
        icon="time-outline"
        tone="success"
        title={filter === 'overdue' ? 'Nothing is overdue' : 'Nothing is due today'}
        message="Your other tasks are under All."
      >
        <AppButton label="Show all" variant="secondary" onPress={onShowAll} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="checkmark-done-outline"
      tone="success"
      title="You’re all caught up"
      message="New tasks appear here as soon as they are assigned to you."
    >
      <AppButton
        label="Start a workflow"
        icon="add"
        variant="secondary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Start' })}
      />
    </StateMessage>
  );
}
