import { render, screen, userEvent } from '@testing-library/react-native';

import { AppButton, type AppButtonProps } from './AppButton';

async function pressButton(props: Partial<AppButtonProps>) {
  const onPress = jest.fn();
  render(<AppButton label="Approve" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Approve' }));
  return onPress;
}

describe('AppButton', () => {
  it('calls onPress', async () => {
    expect(await pressButton({})).toHaveBeenCalledTimes(1);
  });

  it.each([{ isBusy: true }, { isDisabled: true }])('ignores a press with %j', async (props) => {
    expect(await pressButton(props)).not.toHaveBeenCalled();
  });

  it('reports the busy state to screen readers', () => {
    render(<AppButton label="Approve" isBusy onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Approve' })).toBeBusy();
  });
});
