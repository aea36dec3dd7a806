import { Pressable, View } from 'react-native';

import { AppText, MAX_CONTROL_TEXT_SCALE } from './AppText';

export interface PillOption<Value extends string> {
  value: Value;
  label: string;
}

interface PillGroupProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly PillOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among a few options, as radio buttons that wrap onto further lines. */
export function PillGroup<Value extends string>({ label, options, value, onChange }: PillGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="-my-1 flex-row flex-wrap gap-x-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const colorClass = isSelected ? 'border-text bg-text' : 'border-border bg-surface';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touch max-w-full justify-center py-1 active:opacity-70"
          >
            <View className={`min-w-touch items-center rounded-sheet border px-4 py-2 ${colorClass}`}>
              <AppText
                variant="label"
                maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
                color={isSelected ? 'background' : 'textMuted'}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
