import { useState } from 'react';
import { View } from 'react-native';

import type { TaskPage } from '../../api/api.types';
import type { TaskFilter } from '../../lib/filterOfflineTasks';
import { AppButton } from '../AppButton';
import { PillGroup, type PillOption } from '../PillGroup';
import { SearchField } from '../SearchField';
import { InboxCounts } from './InboxCounts';

const FILTER_OPTIONS: PillOption<TaskFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'overdue', label: 'Overdue' },
];

interface InboxControlsProps {
  page?: TaskPage;
  filter: TaskFilter;
  onFilterChange: (filter: TaskFilter) => void;
  searchText: string;
  onSearchTextChange: (text: string) => void;
  /** Omitted while selecting is impossible or already under way. */
  onStartSelecting?: () => void;
}

/** The counts, search and filters above the tasks. An empty Inbox has none. */
export function InboxControls({
  page,
  filter,
  onFilterChange,
  searchText,
  onSearchTextChange,
  onStartSelecting,
}: InboxControlsProps) {
  // The counts cover the whole Inbox, so the last ones stay while another filter loads.
  const [counts, setCounts] = useState(page);
  if (page && page !== counts) setCounts(page);

  if (counts?.totalCount === 0 && filter === 'all' && searchText === '') return null;
  return (
    <>
      {counts && <InboxCounts counts={counts} activeFilter={filter} onFilterChange={onFilterChange} />}
      <SearchField label="Search tasks" value={searchText} onChangeText={onSearchTextChange} />
      <View className="flex-row items-center">
        <View className="flex-1">
          <PillGroup label="Filter" options={FILTER_OPTIONS} value={filter} onChange={onFilterChange} />
        </View>
        {onStartSelecting && (
          <AppButton
            label="Select"
            accessibilityLabel="Select several tasks"
            variant="plain"
            size="compact"
            onPress={onStartSelecting}
            className="-my-1 -mr-2"
          />
        )}
      </View>
    </>
  );
}
