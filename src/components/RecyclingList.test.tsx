import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { RecyclingList } from './RecyclingList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 120 } } };

const buildList = (rows: string[]) => (
  <RecyclingList data={rows} keyExtractor={(row) => row} renderItem={({ item }) => <Text>{item}</Text>} />
);

it.each([[[]], [['c']], [['d']]])(
  'survives a late layout event after the rows shrink to %j',
  async (rows) => {
    render(buildList(['a', 'b', 'c']));
    await screen.findByText('c');
    const lastCell = screen.UNSAFE_getAllByType(View).find(({ props }) => props.index === 2);
    const handleLayout = lastCell?.props.onLayout;

    await act(async () => screen.rerender(buildList(rows)));

    expect(() => act(() => handleLayout(LAYOUT_EVENT))).not.toThrow();
  },
);
