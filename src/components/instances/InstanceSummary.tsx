import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { InstanceDetail } from '../../api/api.types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { describeCurrentHolder } from '../../lib/instanceText';
import { AppButton, AppText, StatusBadge, SurfaceCard } from '..';
import { InstanceProgress } from './InstanceCard';

export function InstanceSummary({ instance }: { instance: InstanceDetail }) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { taskId } = instance;

  function openTask() {
    if (!taskId) return;
    // When the task's form led here, going back avoids a second editor on the same draft.
    const previousParams = navigation.getState()?.routes.at(-2)?.params;
    if (previousParams && 'taskId' in previousParams && previousParams.taskId === taskId) navigation.goBack();
    else navigation.navigate('Form', { taskId });
  }

  return (
    <SurfaceCard className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <AppText role="heading" aria-level={2} variant="heading" selectable className="max-w-full">
          {instance.title}
        </AppText>
        <StatusBadge status={instance.status} />
      </View>
      <InstanceProgress instance={instance} />
      <AppText variant="secondary" color="textMuted">
        {describeCurrentHolder(instance, now)}
      </AppText>
      {taskId && <AppButton label="Open my task" variant="tinted" onPress={openTask} className="mt-1" />}
    </SurfaceCard>
  );
}
