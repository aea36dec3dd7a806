import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';

import { BottomActionBar } from './BottomActionBar';
import { ScreenFrame, ScreenScrollView } from './ScreenFrame';
import { UiProviders } from './UiProviders';

it('keeps a focused input above an action bar that banners have made taller', () => {
  render(
    <ScreenFrame>
      <ScreenScrollView />
      <BottomActionBar>
        <Text>Submit</Text>
      </BottomActionBar>
    </ScreenFrame>,
    { wrapper: UiProviders },
  );

  fireEvent(screen.getByText('Submit'), 'layout', { nativeEvent: { layout: { height: 210 } } });

  expect(screen.UNSAFE_getByType(ScrollView).props.bottomOffset).toBeGreaterThan(210);
});
