import { memo } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { COMMENT_KEY } from '../../lib/formInput';
import { LabeledInput } from '..';
import { useFormSession, type FormInput } from './FormSession';

export const CommentInput = memo(function CommentInput() {
  const { registerAnchor } = useFormSession();
  const { clearErrors } = useFormContext<FormInput>();
  const { field, fieldState } = useController<FormInput, 'comment'>({ name: 'comment' });

  function changeComment(text: string) {
    if (fieldState.error) clearErrors('comment');
    field.onChange(text);
  }

  return (
    <View ref={(view) => registerAnchor(COMMENT_KEY, view)} collapsable={false}>
      <LabeledInput
        label="Comment"
        placeholder="Add a comment"
        multiline
        value={field.value}
        onChangeText={changeComment}
        error={fieldState.error?.message}
      />
    </View>
  );
});
