import { AppIcon } from './AppIcon';
import { IconButton } from './IconButton';
import { InputBox } from './LabeledInput';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      accessibilityLabel={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<AppIcon name="search-outline" color="textMuted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
