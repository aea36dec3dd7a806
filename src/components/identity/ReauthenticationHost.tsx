import { type PropsWithChildren, useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useBiometricSession, useBiometricSessionState } from '../../../context/BiometricSessionContext';
import { useAppSelector } from '../../../context/DataContext';
import type { ReauthGrant } from '../../api/api.types';
import { useBiometricCapability } from '../../hooks/identity/useBiometricCapability';
import { useCredentialChecks } from '../../hooks/identity/useCredentialChecks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  type ConfirmIdentity,
  ReauthenticationContext,
  type ReauthenticationRequest,
} from '../../hooks/useReauthentication';
import { BIOMETRIC_FAILURE_MESSAGES } from '../../lib/biometricMessages';
import { DisplayableError } from '../../lib/DisplayableError';
import { type Connection, selectActiveConnection } from '../../store/app/connectionsSlice';
import { MAX_REJECTION_COUNT } from '../../store/identity/createBiometricSession';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { ModalSheet } from '../sheet/ModalSheet';
import { ActionErrorBanner } from './ActionErrorBanner';

interface PendingConfirmation extends ReauthenticationRequest {
  /** Distinguishes consecutive requests, so that each starts with a new sheet. */
  sequenceNumber: number;
  resolve(reauthToken: string | null): void;
}

interface ReauthenticationSheetProps {
  connection: Connection;
  confirmation: PendingConfirmation;
}

/** Stays hidden while it exchanges an already released key, and appears only if that fails. */
function ReauthenticationSheet({ connection, confirmation }: ReauthenticationSheetProps) {
  const { submissionIds, actionName, subject, resolve } = confirmation;
  const session = useBiometricSession();
  const { rejectionCount } = useBiometricSessionState();
  const sensor = useBiometricCapability();
  const { confirmWithKey, confirmWithSignIn } = useCredentialChecks();
  const { runAction, isBusy, error } = useAsyncAction();
  const getReleasedKey = () => connection.hasBiometricKey && session.getState().releasedKeys[connection.id];
  const [isVisible, setIsVisible] = useState(() => !getReleasedKey());
  const [method, setMethod] = useState<'biometric' | 'signIn'>('biometric');

  function finishConfirmation(grant: ReauthGrant | null) {
    setIsVisible(false);
    resolve(grant?.reauthToken ?? null);
    if (grant?.biometricKey)
      session.setOffer({ connectionId: connection.id, biometricKey: grant.biometricKey });
  }

  async function confirmByBiometric() {
    setMethod('biometric');
    if (!getReleasedKey()) {
      const status = await session.runCheck(connection.id, `Confirm: ${actionName}`);
      if (status === 'cancelled') return;
      if (status !== 'passed') throw new DisplayableError(BIOMETRIC_FAILURE_MESSAGES[status]);
    }
    finishConfirmation(await confirmWithKey(connection, submissionIds, getReleasedKey() || ''));
  }

  async function confirmBySignIn() {
    setMethod('signIn');
    const grant = await confirmWithSignIn(connection, submissionIds);
    if (grant) finishConfirmation(grant);
  }

  const exchangeReleasedKey = useEffectEvent(() => {
    if (!getReleasedKey()) return;
    void runAction(() =>
      confirmByBiometric().catch((cause: unknown) => {
        setIsVisible(true);
        throw cause;
      }),
    );
  });
  useEffect(() => exchangeReleasedKey(), []);
  useEffect(() => () => resolve(null), [resolve]);

  const canUseBiometric =
    !!connection.hasBiometricKey && sensor.status === 'available' && rejectionCount < MAX_REJECTION_COUNT;
  return (
    <ModalSheet
      isVisible={isVisible}
      onClose={() => finishConfirmation(null)}
      title="Confirm it’s you"
      icon="shield-checkmark-outline"
      footer={
        <>
          {canUseBiometric && (
            <AppButton
              label={`Use ${sensor.noun}`}
              icon={sensor.icon}
              isBusy={isBusy && method === 'biometric'}
              onPress={() => runAction(confirmByBiometric)}
            />
          )}
          <AppButton
            label="Sign in again"
            variant={canUseBiometric ? 'secondary' : 'primary'}
            isBusy={isBusy && method === 'signIn'}
            onPress={() => runAction(confirmBySignIn)}
          />
        </>
      }
    >
      <AppText color="textMuted" className="text-center">
        You are about to <AppText weight="bold">{actionName}</AppText>
        {subject ? `\n${subject}` : '.'}
      </AppText>
      <ActionErrorBanner error={error} />
    </ModalSheet>
  );
}

/** Provides `useReauthentication`. A newer request, or a change of account, cancels the open one. */
export function ReauthenticationHost({ children }: PropsWithChildren) {
  const connection = useAppSelector(selectActiveConnection);
  const accountKey = connection?.isSignedIn ? `${connection.id}/${connection.userId}` : null;
  const [pending, setPending] = useState<(PendingConfirmation & { accountKey: string | null }) | null>(null);
  if (pending && pending.accountKey !== accountKey) setPending(null);

  const confirmIdentity = useCallback<ConfirmIdentity>(
    (request) =>
      new Promise((resolve) => {
        setPending((previous) => ({
          ...request,
          accountKey,
          resolve,
          sequenceNumber: (previous?.sequenceNumber ?? 0) + 1,
        }));
      }),
    [accountKey],
  );

  return (
    <ReauthenticationContext value={confirmIdentity}>
      {children}
      {connection && pending && (
        <ReauthenticationSheet key={pending.sequenceNumber} connection={connection} confirmation={pending} />
      )}
    </ReauthenticationContext>
  );
}
