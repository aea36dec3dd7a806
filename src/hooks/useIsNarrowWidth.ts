import { useWindowDimensions } from 'react-native';

import { tokens } from '../theme';

/** True on the smallest phones, where a header or a row has no room for every element. */
export function useIsNarrowWidth(): boolean {
  return useWindowDimensions().width < tokens.layout.regularMinWidth;
}
