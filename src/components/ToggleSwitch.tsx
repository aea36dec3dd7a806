import { Switch } from '@rneui/themed';

import { useAppTheme } from '../theme';

interface ToggleSwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function ToggleSwitch({ label, value, onChange, isDisabled = false }: ToggleSwitchProps) {
  const { colors } = useAppTheme();
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={12}
      color={colors.onPrimary}
      trackColor={{ false: colors.inputBorder, true: colors.primary }}
      thumbColor={colors.onPrimary}
    />
  );
}
