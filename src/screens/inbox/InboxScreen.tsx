import { useCallback, useState } from 'react';

import { ScreenFrame } from '../../components';
import { AccountTabHeader } from '../../components/AccountTabHeader';
import { InboxControls } from '../../components/inbox/InboxControls';
import { InboxFallback } from '../../components/inbox/InboxFallback';
import { TaskList } from '../../components/inbox/TaskList';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useTaskList } from '../../hooks/useTasks';
import { useTaskSelection } from '../../hooks/useTaskSelection';
import type { TaskFilter } from '../../lib/filterOfflineTasks';
import type { TabScreenProps } from '../../navigation/types';

export function InboxScreen({ navigation }: TabScreenProps<'Inbox'>) {
  const [filter, setFilter] = useState<TaskFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const list = useTaskList({ filter, query });
  const selection = useTaskSelection(list.items);
  const pushForm = useCallback((taskId: string) => navigation.navigate('Form', { taskId }), [navigation]);

  function showAllTasks() {
    setFilter('all');
    setSearchText('');
  }

  return (
    <ScreenFrame>
      <AccountTabHeader title="Inbox" />
      <TaskList
        list={list}
        selection={selection}
        onOpenTask={pushForm}
        header={
          <InboxControls
            page={list.data}
            filter={filter}
            onFilterChange={setFilter}
            searchText={searchText}
            onSearchTextChange={setSearchText}
          />
        }
        fallback={<InboxFallback list={list} filter={filter} query={query} onShowAll={showAllTasks} />}
      />
    </ScreenFrame>
  );
}
