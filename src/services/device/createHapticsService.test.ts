import * as Haptics from 'expo-haptics';

import { createHapticsService } from './createHapticsService';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

it.each([
  ['success', Haptics.NotificationFeedbackType.Success],
  ['error', Haptics.NotificationFeedbackType.Error],
] as const)('plays the system pattern for %s', (feedback, expected) => {
  createHapticsService().playFeedback(feedback);

  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(expected);
});
