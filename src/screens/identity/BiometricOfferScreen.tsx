import { useBiometricSession } from '../../../context/BiometricSessionContext';
import { useAppDispatch } from '../../../context/DataContext';
import { AppButton, BottomActionBar, ScreenFrame, ScreenScrollView, StateMessage } from '../../components';
import { ActionErrorBanner } from '../../components/identity/ActionErrorBanner';
import { useBiometricCapability } from '../../hooks/identity/useBiometricCapability';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHardwareBackButton } from '../../hooks/useHardwareBackButton';
import { BIOMETRIC_FAILURE_MESSAGES } from '../../lib/biometricMessages';
import { DisplayableError } from '../../lib/DisplayableError';
import { connectionUpdated } from '../../store/app/connectionsSlice';
import type { BiometricOffer } from '../../store/identity/createBiometricSession';

export function BiometricOfferScreen({ offer }: { offer: BiometricOffer }) {
  const dispatch = useAppDispatch();
  const session = useBiometricSession();
  const sensor = useBiometricCapability();
  const { runAction, isBusy, error } = useAsyncAction();
  useHardwareBackButton(() => session.setOffer(null));

  function closeOffer({ biometricEnabled }: { biometricEnabled: boolean }) {
    dispatch(connectionUpdated({ id: offer.connectionId, changes: { biometricEnabled } }));
    session.setOffer(null);
  }

  async function acceptOffer(answer: { biometricEnabled: boolean }) {
    const status = await session.storeKey(offer, `Use ${sensor.noun} with Countersign`);
    if (status === 'written') closeOffer(answer);
    else if (status !== 'cancelled') throw new DisplayableError(BIOMETRIC_FAILURE_MESSAGES[status]);
  }

  if (!sensor.status) return null;
  return (
    <ScreenFrame>
      <ScreenScrollView>
        <StateMessage
          icon={sensor.icon}
          title={sensor.unlockTitle}
          message="One check when you open the app also confirms your approvals."
        />
      </ScreenScrollView>
      <BottomActionBar variant="plain">
        <ActionErrorBanner error={error} />
        <AppButton
          label="Turn on"
          isDisabled={isBusy}
          onPress={() => runAction(() => acceptOffer({ biometricEnabled: true }))}
        />
        <AppButton
          label="Only to confirm approvals"
          variant="secondary"
          isDisabled={isBusy}
          onPress={() => runAction(() => acceptOffer({ biometricEnabled: false }))}
        />
        <AppButton
          label="Not now"
          variant="plain"
          isDisabled={isBusy}
          onPress={() => closeOffer({ biometricEnabled: false })}
        />
      </BottomActionBar>
    </ScreenFrame>
  );
}
