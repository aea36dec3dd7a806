import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppTheme } from '../theme';
import { AppText } from './AppText';

interface InputCaptions {
  label: string;
  isRequired?: boolean;
  helpText?: string;
  error?: string;
  /** A bold first line above `error`. */
  errorTitle?: string;
}

/** The label, help text and error around any control. */
export function LabeledControl({
  label,
  isRequired,
  helpText,
  error,
  errorTitle,
  children,
}: PropsWithChildren<InputCaptions>) {
  useAnnouncement(error && [label, errorTitle, error].filter(Boolean).join('. '));
  return (
    <View className="gap-1.5">
      <AppText variant="label">{isRequired ? `${label} *` : label}</AppText>
      {children}
      {!!error && (
        <View accessible role="alert">
          {!!errorTitle && (
            <AppText variant="label" color="danger">
              {errorTitle}
            </AppText>
          )}
          <AppText variant="secondary" color="danger">
            {error}
          </AppText>
        </View>
      )}
      {!!helpText && !error && (
        <AppText variant="secondary" color="textMuted">
          {helpText}
        </AppText>
      )}
    </View>
  );
}

/** The classes of an input's box, also for a pressable that opens a picker. */
export function getInputBoxClass({ hasError = false, isFocused = false }): string {
  const idleBorderClass = isFocused ? 'border-primary-text' : 'border-input-border';
  const borderClass = hasError ? 'border-danger' : idleBorderClass;
  return `min-h-touch flex-row items-center rounded-control border bg-surface ${borderClass}`;
}

export interface InputBoxProps extends TextInputProps {
  accessibilityLabel: string;
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  /** Shown inside the box at the trailing edge, usually an IconButton. */
  trailing?: ReactNode;
}

/** A bordered text input with no visible label. */
export function InputBox({ hasError, leading, trailing, ...inputProps }: InputBoxProps) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const heightClass = inputProps.multiline ? 'max-h-48 min-h-20' : 'min-h-touch';
  return (
    <View className={getInputBoxClass({ hasError, isFocused })}>
      {leading && <View className="pl-3.5">{leading}</View>}
      <TextInput
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        // A line height misaligns the text of a single-line input on iOS, so only the size is set.
        className={`min-w-0 flex-1 px-3.5 py-3 font-regular text-[15px] text-text outline-none ${heightClass}`}
      />
      {trailing}
    </View>
  );
}

export type LabeledInputProps = InputCaptions & Partial<Omit<InputBoxProps, 'hasError'>>;

export function LabeledInput({
  label,
  isRequired,
  helpText,
  error,
  errorTitle,
  ...inputProps
}: LabeledInputProps) {
  return (
    <LabeledControl {...{ label, isRequired, helpText, error, errorTitle }}>
      <InputBox
        accessibilityLabel={label}
        accessibilityHint={error ?? helpText}
        hasError={!!error}
        {...inputProps}
      />
    </LabeledControl>
  );
}
