import { useCallback, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { FormField } from '../../api/api.types';
import type { FieldErrors } from '../../lib/fields';
import { COMMENT_KEY, findFirstErrorKey } from '../../lib/formInput';
import { tokens } from '../../theme';
import type { FormInput } from './FormSession';

/** Shows the app's or the server's field errors, and scrolls to the first. */
export function useFormErrors(
  fields: readonly FormField[],
  { setError, clearErrors }: UseFormReturn<FormInput>,
) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const anchors = useRef(new Map<string, View | null>());
  const isMotionReduced = useReducedMotion();

  const registerAnchor = useCallback((key: string, view: View | null) => {
    anchors.current.set(key, view);
    return () => void anchors.current.delete(key);
  }, []);

  function scrollToAnchor(key: string) {
    if (!contentRef.current) return;
    anchors.current.get(key)?.measureLayout(contentRef.current, (_left, top) => {
      const y = Math.max(0, top - tokens.spacing.cardGap);
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  }

  function showErrors(errors: FieldErrors) {
    clearErrors();
    const keys = Object.keys(errors);
    for (const [key, message] of Object.entries(errors)) {
      const isTable = fields.some((field) => field.key === key && field.type === 'table');
      if (key === COMMENT_KEY) setError('comment', { message });
      else if (!isTable) setError(`values.${key}`, { message });
      // A table's message repeats that of its first invalid cell, if it has one.
      else if (!keys.some((other) => other.startsWith(`${key}.`)))
        setError(`values.${key}.root`, { message });
    }
    const firstKey = findFirstErrorKey(fields, errors);
    // The next frame's layout includes the messages.
    if (firstKey) requestAnimationFrame(() => scrollToAnchor(firstKey));
  }

  return { scrollViewRef, contentRef, registerAnchor, showErrors };
}
