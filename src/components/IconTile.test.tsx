import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { IconTile } from './IconTile';

function findRowIcon(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<IconTile icon="cart-outline" />);
  return screen.queryByTestId('icon-cart-outline', { includeHiddenElements: true });
}

describe('IconTile', () => {
  it('leads a row at the default text size', () => {
    expect(findRowIcon(1)).not.toBeNull();
  });

  it('leaves the width of a row to large text', () => {
    expect(findRowIcon(2)).toBeNull();
  });
});
