import { useWindowDimensions } from 'react-native';

import { tokens } from '../theme';

/** True when the window has room for the side rail, a list and a detail pane. */
export function useIsTabletWidth(): boolean {
  return useWindowDimensions().width >= tokens.layout.tabletMinWidth;
}
