import { Pressable, View } from 'react-native';

import type { TaskPage } from '../../api/api.types';
import type { TaskFilter } from '../../lib/filterOfflineTasks';
import { AppText } from '../AppText';

export type TaskCounts = Pick<TaskPage, 'totalCount' | 'overdueCount' | 'dueTodayCount'>;

const TILES: { filter: TaskFilter; label: string; countKey: keyof TaskCounts }[] = [
  { filter: 'all', label: 'To do', countKey: 'totalCount' },
  { filter: 'overdue', label: 'Overdue', countKey: 'overdueCount' },
  { filter: 'dueToday', label: 'Due today', countKey: 'dueTodayCount' },
];

interface InboxCountsProps {
  counts: TaskCounts;
  activeFilter: TaskFilter;
  onFilterChange: (filter: TaskFilter) => void;
}

/** Three tiles, each of which filters the list to the tasks that it counts. */
export function InboxCounts({ counts, activeFilter, onFilterChange }: InboxCountsProps) {
  return (
    <View className="flex-row gap-card-gap">
      {TILES.map(({ filter, label, countKey }) => {
        const count = counts[countKey];
        const isActive = filter === activeFilter;
        const idleCountColor = filter === 'overdue' && count > 0 ? 'danger' : 'text';
        return (
          <Pressable
            key={filter}
            role="button"
            aria-label={`${label}: ${count}`}
            onPress={() => onFilterChange(filter)}
            className={`flex-1 rounded-control border py-3 pl-3 pr-1 active:opacity-70 ${isActive ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
          >
            <AppText
              variant="heading"
              color={isActive ? 'onPrimary' : idleCountColor}
              maxFontSizeMultiplier={1.2}
            >
              {count}
            </AppText>
            <AppText
              variant="secondary"
              color={isActive ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
