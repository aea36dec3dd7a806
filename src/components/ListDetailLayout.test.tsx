import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

import { ListDetailLayout } from './ListDetailLayout';

function CommentForm() {
  const [comment, setComment] = useState('');
  return <TextInput aria-label="Comment" value={comment} onChangeText={setComment} />;
}

function resizeWindow(width: number) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));
}

function renderLayout({ width, hasSelection }: { width: number; hasSelection: boolean }) {
  resizeWindow(width);
  render(
    <NavigationContainer>
      <ListDetailLayout
        detail={hasSelection && <CommentForm />}
        placeholder={<Text>Placeholder</Text>}
        onCloseDetail={jest.fn()}
      >
        <Text>List</Text>
      </ListDetailLayout>
    </NavigationContainer>,
  );
}

describe('ListDetailLayout', () => {
  it('shows only the list below 840 dp', () => {
    renderLayout({ width: 839, hasSelection: false });

    expect(screen.getByText('List')).toBeVisible();
    expect(screen.queryByText('Placeholder')).toBeNull();
  });

  it('shows the list beside the detail from 840 dp', () => {
    renderLayout({ width: 840, hasSelection: true });

    expect(screen.getByText('List')).toBeVisible();
    expect(screen.getByLabelText('Comment')).toBeVisible();
  });

  it('covers the list with the detail when the window narrows', () => {
    renderLayout({ width: 1180, hasSelection: true });

    resizeWindow(820);

    expect(screen.queryByText('List')).toBeNull();
    expect(screen.getByLabelText('Comment')).toBeVisible();
  });

  it('keeps a covered list in the layout', () => {
    renderLayout({ width: 820, hasSelection: true });

    const coveredList = screen.UNSAFE_getByProps({ 'aria-hidden': true });

    expect(StyleSheet.flatten(coveredList.props.style).display).toBeUndefined();
  });

  it('keeps the state of the detail across resizes', () => {
    renderLayout({ width: 1180, hasSelection: true });
    fireEvent.changeText(screen.getByLabelText('Comment'), 'Within budget');

    resizeWindow(820);
    resizeWindow(1180);

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Within budget');
  });
});
