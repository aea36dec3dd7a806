import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useBiometricSession, useBiometricSessionState } from '../../../context/BiometricSessionContext';
import { useAppDispatch } from '../../../context/DataContext';
import {
  AppButton,
  BottomActionBar,
  NoticeBanner,
  ScreenFrame,
  ScreenScrollView,
  StateMessage,
} from '../../components';
import { ActionErrorBanner } from '../../components/identity/ActionErrorBanner';
import { useBiometricCapability } from '../../hooks/identity/useBiometricCapability';
import { useCredentialChecks } from '../../hooks/identity/useCredentialChecks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLifecycleState } from '../../hooks/useLifecycleState';
import { BIOMETRIC_FAILURE_MESSAGES } from '../../lib/biometricMessages';
import { type Connection, connectionActivated } from '../../store/app/connectionsSlice';
import { type BiometricCheckStatus, MAX_REJECTION_COUNT } from '../../store/identity/createBiometricSession';
import { SignInView } from './SignInScreen';

export function LockScreen({ connection }: { connection: Connection }) {
  const dispatch = useAppDispatch();
  const session = useBiometricSession();
  const { rejectionCount } = useBiometricSessionState();
  const sensor = useBiometricCapability();
  const isAppActive = useLifecycleState() === 'active';
  const { signIn } = useCredentialChecks();
  const unlockAction = useAsyncAction();
  const signInAction = useAsyncAction();
  const [checkStatus, setCheckStatus] = useState<BiometricCheckStatus>();
  const hasPromptedRef = useRef(false);
  const hasAttemptsLeft = rejectionCount < MAX_REJECTION_COUNT;

  function promptForUnlock() {
    void unlockAction.runAction(async () => {
      setCheckStatus(await session.runCheck(connection.id, 'Unlock Countersign'));
    });
  }

  // A prompt makes the app inactive, so only the first activation prompts by itself.
  const promptOnce = useEffectEvent(() => {
    if (!hasPromptedRef.current && hasAttemptsLeft) promptForUnlock();
    hasPromptedRef.current = true;
  });
  useEffect(() => {
    if (isAppActive) promptOnce();
  }, [isAppActive]);

  if (checkStatus === 'missing') {
    return <SignInView connection={connection} notice={BIOMETRIC_FAILURE_MESSAGES.missing} />;
  }
  if (!hasAttemptsLeft) {
    return <SignInView connection={connection} notice="Too many attempts to unlock. Sign in to continue." />;
  }
  const [firstName] = connection.userDisplayName?.split(' ') ?? [];
  return (
    <ScreenFrame>
      <AppButton
        label="Switch connection"
        variant="plain"
        size="compact"
        className="mr-3 mt-2 self-end"
        onPress={() => dispatch(connectionActivated(null))}
      />
      <ScreenScrollView>
        <StateMessage
          icon="lock-closed"
          title={firstName ? `Welcome back, ${firstName}` : 'Welcome back'}
          message={`${connection.name} is locked.`}
        />
      </ScreenScrollView>
      <BottomActionBar variant="plain">
        {checkStatus === 'failed' && (
          <NoticeBanner tone="danger" message={BIOMETRIC_FAILURE_MESSAGES.failed} />
        )}
        <ActionErrorBanner error={signInAction.error ?? unlockAction.error} />
        <AppButton label="Unlock" icon={sensor.icon} isBusy={unlockAction.isBusy} onPress={promptForUnlock} />
        <AppButton
          label="Sign in instead"
          variant="secondary"
          isBusy={signInAction.isBusy}
          onPress={() => signInAction.runAction(() => signIn(connection))}
        />
      </BottomActionBar>
    </ScreenFrame>
  );
}
