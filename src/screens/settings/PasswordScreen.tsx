import { useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';

import { useAccount } from '../../../context/AccountContext';
import { changeOwnPassword } from '../../api/account/account.api';
import type { PasswordChange } from '../../api/api.types';
import { toApiError } from '../../api/ApiError';
import {
  AppButton,
  BottomActionBar,
  IconButton,
  LabeledInput,
  type LabeledInputProps,
  NoticeBanner,
  ScreenFrame,
  ScreenScrollView,
  StackHeader,
} from '../../components';
import { ActionErrorBanner } from '../../components/identity/ActionErrorBanner';
import { SESSIONS_CACHE_KEY } from '../../hooks/identity/useAccountSettings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useShowToast } from '../../hooks/useShowToast';
import type { AppScreenProps } from '../../navigation/types';

const FIELD_NAMES = ['currentPassword', 'newPassword'] as const;

interface PasswordFieldProps extends LabeledInputProps {
  control: Control<PasswordChange>;
  name: keyof PasswordChange;
}

function PasswordField({ control, name, label, ...inputProps }: PasswordFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { required: `Enter your ${label.toLowerCase()}.` } });
  return (
    <LabeledInput
      {...inputProps}
      ref={ref}
      label={label}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          color="textMuted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}

/** The server owns the password rules, and its field errors are shown at the fields. */
export function PasswordScreen({ navigation }: AppScreenProps<'Password'>) {
  const { client, cache } = useAccount();
  const showToast = useShowToast();
  const { runAction, isBusy, error } = useAsyncAction();
  const { control, handleSubmit, setError, setFocus } = useForm<PasswordChange>({
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function savePassword(change: PasswordChange) {
    try {
      await changeOwnPassword(client, change);
    } catch (cause) {
      const { fieldErrors } = toApiError(cause);
      const invalidNames = FIELD_NAMES.filter((name) => fieldErrors[name]);
      if (invalidNames.length === 0) throw cause;
      invalidNames.forEach((name) => setError(name, { message: fieldErrors[name] }));
      return;
    }
    cache.invalidate(SESSIONS_CACHE_KEY);
    showToast('Password changed');
    navigation.goBack();
  }

  const submitForm = () => runAction(handleSubmit(savePassword));
  return (
    <ScreenFrame>
      <StackHeader title="Change password" onBack={navigation.goBack} />
      <ScreenScrollView>
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label="New password"
          helpText="At least 8 characters. A few unrelated words work well."
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <NoticeBanner message="A new password signs out your other devices." />
      </ScreenScrollView>
      <BottomActionBar variant="plain">
        <ActionErrorBanner error={error} />
        <AppButton label="Save password" isBusy={isBusy} onPress={submitForm} />
      </BottomActionBar>
    </ScreenFrame>
  );
}
