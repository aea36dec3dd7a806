import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** The initially selected day, as `YYYY-MM-DD`. */
  value: string;
  isDark: boolean;
  accentColor: string;
  /** Receives the picked day as `YYYY-MM-DD`. */
  onPick: (value: string) => void;
  onDismiss: () => void;
}

export interface DatePickerService {
  /** A `dialog` picker opens its own window when it mounts; an `inline` picker needs a container. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}
