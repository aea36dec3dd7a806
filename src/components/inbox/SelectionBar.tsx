import { View } from 'react-native';

import type { BulkResult } from '../../hooks/useBulkDecision';
import type { TaskSelection } from '../../hooks/useTaskSelection';
import { MAX_BULK_TASK_COUNT } from '../../lib/bulkDecision';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { BottomActionBar } from '../BottomActionBar';
import { IconButton } from '../IconButton';
import { BulkPathChoice } from './BulkPathChoice';

interface SelectionBarProps {
  selection: TaskSelection;
  onDecided: (result: BulkResult) => void;
}

/** The actions of the Inbox while the user selects several tasks. */
export function SelectionBar({ selection, onDecided }: SelectionBarProps) {
  const { selectedTasks } = selection;
  const [firstTask] = selectedTasks;
  const isAtLimit = selectedTasks.length === MAX_BULK_TASK_COUNT;
  const hint = firstTask?.stepName ?? 'Choose tasks at the same step';

  return (
    <BottomActionBar>
      <View className="-mx-3 -my-1 flex-row items-center pr-1">
        <IconButton icon="close" label="Stop selecting" onPress={selection.stopSelecting} />
        <View accessible aria-live="polite" className="flex-1">
          <AppText
            variant="cardTitle"
            maxFontSizeMultiplier={1.4}
          >{`${selectedTasks.length} selected`}</AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {isAtLimit ? `At most ${MAX_BULK_TASK_COUNT} at a time` : hint}
          </AppText>
        </View>
        {selection.canSelectAll && (
          <AppButton
            label="Select all"
            accessibilityLabel="Select all at this step"
            variant="plain"
            size="compact"
            onPress={selection.selectAllAtStep}
            className="max-w-[40%]"
          />
        )}
      </View>
      {firstTask && <BulkPathChoice tasks={selectedTasks} firstTask={firstTask} onDecided={onDecided} />}
    </BottomActionBar>
  );
}
