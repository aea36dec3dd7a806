import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { IconTile } from './IconTile';

function renderRowTile(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<IconTile icon="cart-outline" />);
}

describe('IconTile', () => {
  it('leads a row at the default text size', async () => {
    renderRowTile(1);

    expect(await screen.findByTestId('icon-cart-outline', { includeHiddenElements: true })).toBeTruthy();
  });

  it('leaves the width of a row to large text', () => {
    renderRowTile(2);

    expect(screen.toJSON()).toBeNull();
  });
});
