import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { AppIcon, AppText, getInputBoxClass, IconButton, type IconName } from '..';

interface PickerBoxProps {
  label: string;
  /** The chosen value as text. */
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  leading?: ReactNode;
  hasError: boolean;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon,
  leading,
  hasError,
  onPress,
  onClear,
}: PickerBoxProps) {
  const clearValue = text ? onClear : undefined;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View className={getInputBoxClass({ hasError })}>
      <Pressable
        role="button"
        aria-label={text ? `${label}, ${text}` : label}
        onPress={openPicker}
        className="min-h-touch flex-1 flex-row items-center gap-2.5 px-3.5 py-2 active:opacity-60"
      >
        {leading}
        <AppText color={text ? 'text' : 'textMuted'} className="flex-1">
          {text || placeholder}
        </AppText>
        {!clearValue && <AppIcon name={icon} color="textMuted" />}
      </Pressable>
      {clearValue && (
        <IconButton icon="close-circle" label={`Clear ${label}`} color="textMuted" onPress={clearValue} />
      )}
    </View>
  );
}
