import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppTheme } from '../theme';

/** Forwards every prop, because Android's ScrollView passes its content as `children`. */
export function ThemedRefreshControl(props: RefreshControlProps) {
  const { colors } = useAppTheme();
  return (
    <RefreshControl
      tintColor={colors.textMuted}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
