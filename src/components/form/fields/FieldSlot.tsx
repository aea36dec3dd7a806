import type { PropsWithChildren } from 'react';
import { View, useWindowDimensions } from 'react-native';

import type { FormField } from '../../../api/api.types';
import { isComputedField } from '../../../lib/fields';
import { useFormSession } from '../FormSession';

const MAX_COMPACT_LABEL_LENGTH = 16;
const MIN_COMPACT_WIDTH = 150;

function isCompactField(field: FormField): boolean {
  const hasShortValue = field.type === 'date' || (field.type === 'number' && !isComputedField(field));
  return hasShortValue && !field.helpText && field.label.length <= MAX_COMPACT_LABEL_LENGTH;
}

export function FieldGrid({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-x-3 gap-y-4">{children}</View>;
}

interface FieldSlotProps extends PropsWithChildren {
  field: FormField;
  /** The error key that scrolls here. */
  anchorKey?: string;
}

/** A field's cell in a FieldGrid. Two short fields share a line when the width and the text size allow. */
export function FieldSlot({ field, anchorKey, children }: FieldSlotProps) {
  const { registerAnchor } = useFormSession();
  const { fontScale } = useWindowDimensions();
  const compactStyle = {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: MIN_COMPACT_WIDTH * Math.min(fontScale, 1.5),
  } as const;
  return (
    <View
      ref={anchorKey === undefined ? undefined : (view) => registerAnchor(anchorKey, view)}
      collapsable={false}
      style={isCompactField(field) ? compactStyle : { width: '100%' }}
    >
      {children}
    </View>
  );
}
