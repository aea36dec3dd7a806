import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, ScrollView } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { UiProviders } from '../UiProviders';
import { ActionMenuSheet } from './ActionMenuSheet';
import { ModalSheet } from './ModalSheet';
import { SheetsHiddenContext } from './SheetStack';

const handleClose = jest.fn();

function Sheets({ visibleTitles, isHidden = false }: { visibleTitles: string[]; isHidden?: boolean }) {
  return (
    <SheetsHiddenContext value={isHidden}>
      {['First', 'Second'].map((title) => (
        <ModalSheet
          key={title}
          title={title}
          isVisible={visibleTitles.includes(title)}
          onClose={handleClose}
        />
      ))}
    </SheetsHiddenContext>
  );
}

/** Closing, native dismissal and opening each start their timer after a render. */
async function finishAnimations() {
  for (let phase = 0; phase < 3; phase += 1) await act(() => jest.advanceTimersByTimeAsync(500));
}

async function renderFirstSheet() {
  render(<Sheets visibleTitles={['First']} />, { wrapper: UiProviders });
  await finishAnimations();
}

beforeEach(() => {
  jest.useFakeTimers();
  handleClose.mockClear();
});

describe('ModalSheet', () => {
  it('closes on the Android back button', async () => {
    await renderFirstSheet();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(handleClose).toHaveBeenCalledTimes(1);
  });

  it('presents a sheet only after the previous one has closed', async () => {
    await renderFirstSheet();

    screen.rerender(<Sheets visibleTitles={['Second']} />);
    expect(screen.queryByText('Second')).toBeNull();
    await finishAnimations();

    expect(screen.queryByText('First')).toBeNull();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('restores a sheet after the one that replaced it closes', async () => {
    await renderFirstSheet();
    screen.rerender(<Sheets visibleTitles={['First', 'Second']} />);
    await finishAnimations();
    expect(screen.queryByText('First')).toBeNull();

    screen.rerender(<Sheets visibleTitles={['First']} />);
    await finishAnimations();

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it('presents the next sheet when an open one unmounts', async () => {
    await renderFirstSheet();

    screen.rerender(<ModalSheet title="Third" isVisible onClose={handleClose} />);
    await finishAnimations();

    expect(screen.getByText('Third')).toBeOnTheScreen();
  });

  it('disappears without an animation while sheets are hidden', async () => {
    await renderFirstSheet();

    screen.rerender(<Sheets visibleTitles={['First']} isHidden />);

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  it('returns when sheets are no longer hidden', async () => {
    await renderFirstSheet();
    screen.rerender(<Sheets visibleTitles={['First']} isHidden />);

    screen.rerender(<Sheets visibleTitles={['First']} />);
    await finishAnimations();

    expect(screen.getByText('First')).toBeOnTheScreen();
  });
});

describe('ActionMenuSheet', () => {
  it('runs the chosen action after the sheet has closed', async () => {
    const onPress = jest.fn();
    function Menu() {
      const [isVisible, setIsVisible] = useState(true);
      return (
        <ActionMenuSheet
          title="Task"
          isVisible={isVisible}
          onClose={() => setIsVisible(false)}
          actions={[{ label: 'Delegate', icon: 'person-outline', onPress }]}
        />
      );
    }
    render(<Menu />, { wrapper: UiProviders });
    await finishAnimations();

    fireEvent.press(screen.getByRole('button', { name: 'Delegate' }));
    expect(onPress).not.toHaveBeenCalled();
    await finishAnimations();

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['scrolls to its input when the keyboard shrinks it', true, 1],
  ['stays at its top while the keyboard is closed', false, 0],
])('%s', async (_title, isKeyboardVisible, expectedScrollCount) => {
  await renderFirstSheet();
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollToEnd = jest.mocked(scrollView.instance.scrollToEnd).mockClear();
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(isKeyboardVisible);

  fireEvent(scrollView, 'layout');

  expect(scrollToEnd).toHaveBeenCalledTimes(expectedScrollCount);
});
