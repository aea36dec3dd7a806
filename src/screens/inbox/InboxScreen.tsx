import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { ListDetailLayout, StateMessage } from '../../components';
import { AccountTabHeader } from '../../components/AccountTabHeader';
import { TaskForm } from '../../components/form/TaskForm';
import { BulkResultSheet } from '../../components/inbox/BulkResultSheet';
import { InboxControls } from '../../components/inbox/InboxControls';
import { InboxFallback } from '../../components/inbox/InboxFallback';
import { SelectionBar } from '../../components/inbox/SelectionBar';
import { TaskList } from '../../components/inbox/TaskList';
import { RefreshFailureBanner } from '../../components/states/ResourceStates';
import { SyncBanners } from '../../components/sync/SyncBanners';
import type { BulkResult } from '../../hooks/useBulkDecision';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useHardwareBackButton } from '../../hooks/useHardwareBackButton';
import { useTaskList } from '../../hooks/useTasks';
import { useTaskSelection } from '../../hooks/useTaskSelection';
import type { TaskFilter } from '../../lib/filterOfflineTasks';
import type { TabScreenProps } from '../../navigation/types';

export function InboxScreen({ navigation }: TabScreenProps<'Inbox'>) {
  const [filter, setFilter] = useState<TaskFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const list = useTaskList({ filter, query });

  const pushForm = useCallback((taskId: string) => navigation.navigate('Form', { taskId }), [navigation]);
  const { isSplit, selectedId: openTaskId, openDetail, closeDetail } = useDetailSelection(pushForm);

  const selection = useTaskSelection(list.items);
  const [bulkResult, setBulkResult] = useState<BulkResult>();
  useHardwareBackButton(selection.stopSelecting, useIsFocused() && selection.isActive);

  function showAllTasks() {
    setFilter('all');
    setSearchText('');
  }

  function showBulkResult(result: BulkResult) {
    selection.stopSelecting();
    if (result.outcomes.some(({ task }) => task.id === openTaskId)) closeDetail();
    setBulkResult(result);
  }

  const header = (
    <>
      <SyncBanners updatedAt={list.updatedAt} />
      <RefreshFailureBanner resource={list} />
      <InboxControls
        page={list.data}
        filter={filter}
        onFilterChange={setFilter}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        onStartSelecting={list.items.length > 1 && !selection.isActive ? selection.startSelecting : undefined}
      />
    </>
  );

  return (
    <ListDetailLayout
      detail={
        openTaskId && (
          <TaskForm
            key={openTaskId}
            taskId={openTaskId}
            onDone={closeDetail}
            onBack={isSplit ? undefined : closeDetail}
          />
        )
      }
      placeholder={
        <StateMessage
          icon="file-tray-outline"
          tone="neutral"
          title="No task open"
          message="Choose a task to read and answer it here."
        />
      }
      onCloseDetail={closeDetail}
    >
      <AccountTabHeader title="Inbox" />
      <TaskList
        list={list}
        selection={selection}
        openTaskId={openTaskId}
        onOpenTask={openDetail}
        header={header}
        fallback={<InboxFallback list={list} filter={filter} query={query} onShowAll={showAllTasks} />}
      />
      {selection.isActive && <SelectionBar selection={selection} onDecided={showBulkResult} />}
      {bulkResult && <BulkResultSheet result={bulkResult} onClose={() => setBulkResult(undefined)} />}
    </ListDetailLayout>
  );
}
