import { act, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useShowToast } from '../hooks/useShowToast';
import { LabeledInput } from './LabeledInput';
import { NoticeBanner } from './NoticeBanner';
import { PermissionState } from './states/StateMessage';
import { UiProviders } from './UiProviders';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('announces a field error with the label of its field', () => {
  render(<LabeledInput label="Amount" error="Enter a number" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Amount. Enter a number');
});

it('announces a warning that offers a remedy', () => {
  render(
    <NoticeBanner
      tone="warning"
      message="The server is busy."
      action={{ label: 'Retry', onPress: jest.fn() }}
    />,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The server is busy.');
});

it('does not announce a standing warning', () => {
  render(<NoticeBanner tone="warning" message="Offline" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('announces a denied permission', () => {
  render(
    <PermissionState
      icon="camera-outline"
      title="Camera access is off"
      message="Allow it."
      onOpenSettings={jest.fn()}
    />,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Camera access is off. Allow it.');
});

it('shows and announces a toast', async () => {
  const { result } = renderHook(useShowToast, { wrapper: UiProviders });

  result.current('Request sent');
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.getByRole('alert', { name: 'Request sent' })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Request sent');
});
