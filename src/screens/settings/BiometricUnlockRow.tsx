import { useState } from 'react';

import { useBiometricSession } from '../../../context/BiometricSessionContext';
import { useAppDispatch } from '../../../context/DataContext';
import { ConfirmSheet, ListRow, ToggleSwitch } from '../../components';
import { ActionErrorBanner } from '../../components/identity/ActionErrorBanner';
import { useBiometricCapability } from '../../hooks/identity/useBiometricCapability';
import { useCredentialChecks } from '../../hooks/identity/useCredentialChecks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useShowToast } from '../../hooks/useShowToast';
import { BIOMETRIC_FAILURE_MESSAGES } from '../../lib/biometricMessages';
import { createId } from '../../lib/createId';
import { type Connection, connectionUpdated } from '../../store/app/connectionsSlice';
import type { BiometricRejection } from '../../services/BiometricsService';

const UNAVAILABLE_EXPLANATIONS = {
  noHardware: 'This device has no fingerprint or face sensor that the app may use',
  notEnrolled: 'Add a fingerprint or face in your device’s settings first',
  lockedOut: 'The sensor is locked. Unlock your device with its passcode first',
};

export function BiometricUnlockRow({ connection }: { connection: Connection }) {
  const { id, biometricEnabled, hasBiometricKey } = connection;
  const dispatch = useAppDispatch();
  const session = useBiometricSession();
  const sensor = useBiometricCapability();
  const showToast = useShowToast();
  const { confirmWithSignIn } = useCredentialChecks();
  const { runAction, isBusy, error } = useAsyncAction();
  const [isAskingForSignIn, setIsAskingForSignIn] = useState(false);
  const promptMessage = 'Turn on biometric unlock';

  function setBiometricEnabled(isEnabled: boolean) {
    dispatch(connectionUpdated({ id, changes: { biometricEnabled: isEnabled } }));
  }

  function showRejection(rejection: BiometricRejection) {
    if (rejection !== 'cancelled') showToast(BIOMETRIC_FAILURE_MESSAGES[rejection], 'danger');
  }

  /** Checks that the stored key is readable before the app depends on it to unlock. */
  async function enableWithStoredKey() {
    const status = hasBiometricKey ? await session.runCheck(id, promptMessage) : 'missing';
    if (status === 'passed') setBiometricEnabled(true);
    else if (status === 'missing') setIsAskingForSignIn(true);
    else showRejection(status);
  }

  async function enableWithNewKey() {
    // The endpoint that issues a key requires a submission id. This one is never submitted.
    const grant = await confirmWithSignIn(connection, [createId()]);
    if (!grant?.biometricKey) return;
    const status = await session.storeKey(
      { connectionId: id, biometricKey: grant.biometricKey },
      promptMessage,
    );
    setIsAskingForSignIn(false);
    if (status === 'written') setBiometricEnabled(true);
    else showRejection(status);
  }

  function getSubtitle(): string {
    if (sensor.status && sensor.status !== 'available') return UNAVAILABLE_EXPLANATIONS[sensor.status];
    return !biometricEnabled && hasBiometricKey
      ? 'Used only to confirm approvals'
      : 'Also confirms approvals';
  }

  return (
    <>
      <ListRow
        title="Biometric unlock"
        subtitle={getSubtitle()}
        icon={sensor.icon}
        trailing={
          <ToggleSwitch
            label="Biometric unlock"
            value={biometricEnabled}
            isDisabled={!biometricEnabled && sensor.status !== 'available'}
            onChange={(isOn) => (isOn ? runAction(enableWithStoredKey) : setBiometricEnabled(false))}
          />
        }
      />
      <ConfirmSheet
        isVisible={isAskingForSignIn}
        onClose={() => setIsAskingForSignIn(false)}
        icon={sensor.icon}
        title={sensor.unlockTitle}
        message={`Sign in once more, so that ${connection.name} can trust this device to confirm it’s you.`}
        confirmLabel="Sign in to turn on"
        isBusy={isBusy}
        onConfirm={() => runAction(enableWithNewKey)}
      >
        <ActionErrorBanner error={error} />
      </ConfirmSheet>
    </>
  );
}
