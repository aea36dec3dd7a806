import * as Haptics from 'expo-haptics';

import type { HapticFeedback, HapticsService } from '../HapticsService';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createHapticsService(): HapticsService {
  return {
    playFeedback(feedback) {
      // Feedback is optional, so a rejection from a device without haptics is ignored.
      FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
    },
  };
}
