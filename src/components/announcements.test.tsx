import { act, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useShowToast } from '../hooks/useShowToast';
import { LabeledInput } from './LabeledInput';
import { UiProviders } from './UiProviders';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('announces a field error with the label of its field', () => {
  render(<LabeledInput label="Amount" error="Enter a number" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Amount. Enter a number');
});

it('shows and announces a toast', async () => {
  const { result } = renderHook(useShowToast, { wrapper: UiProviders });

  result.current('Request sent');
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.getByRole('alert', { name: 'Request sent' })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Request sent');
});
