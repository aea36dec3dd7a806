import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';

import { BiometricSessionProvider, useBiometricSessionState } from '../../../context/BiometricSessionContext';
import { useAppSelector } from '../../../context/DataContext';
import { useServices } from '../../../context/ServicesContext';
import { SheetsHiddenContext } from '../../components';
import { ReauthenticationHost } from '../../components/identity/ReauthenticationHost';
import { PrivacyCover, PrivacyCoverContext } from '../../components/PrivacyCover';
import { useLifecycleState } from '../../hooks/useLifecycleState';
import { selectActiveConnection } from '../../store/app/connectionsSlice';
import { isConnectionLocked } from '../../store/identity/createBiometricSession';
import { ThemeVariables } from '../../theme';
import { BiometricOfferScreen } from './BiometricOfferScreen';
import { LockScreen } from './LockScreen';

/** Android lets a hardware keyboard focus views under an overlay, but not under a modal's window. */
function LockWindow({ children }: PropsWithChildren) {
  if (Platform.OS !== 'android') return children;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent transparent onRequestClose={BackHandler.exitApp}>
      <ThemeVariables className="flex-1">{children}</ThemeVariables>
    </Modal>
  );
}

function IdentityOverlays({ children }: PropsWithChildren) {
  const { crashReports, screenPrivacy } = useServices();
  const connection = useAppSelector(selectActiveConnection);
  const sessionState = useBiometricSessionState();
  const isLocked = !!connection && isConnectionLocked(connection, sessionState);
  const offer =
    connection?.isSignedIn && sessionState.offer?.connectionId === connection.id && sessionState.offer;
  const isCovered = isLocked || !!offer;
  const isProtected = !!connection?.isSignedIn && connection.biometricEnabled;
  const isAppActive = useLifecycleState() === 'active';

  useEffect(() => crashReports.setConnectionId(connection?.id ?? null), [crashReports, connection?.id]);
  useEffect(
    () => (isProtected ? screenPrivacy.protectAppSwitcher() : undefined),
    [isProtected, screenPrivacy],
  );
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <View className="flex-1">
      <PrivacyCoverContext value={isProtected && !isAppActive}>
        <SheetsHiddenContext value={isCovered}>
          <View aria-hidden={isCovered} collapsable={false} className="flex-1">
            <ReauthenticationHost>{children}</ReauthenticationHost>
          </View>
        </SheetsHiddenContext>
        <PrivacyCover />
      </PrivacyCoverContext>
      {isCovered && (
        <View className="absolute inset-0 bg-background">
          {isLocked ? (
            <LockWindow>
              <LockScreen key={connection.id} connection={connection} />
            </LockWindow>
          ) : (
            offer && <BiometricOfferScreen offer={offer} />
          )}
        </View>
      )}
    </View>
  );
}

/** Draws the lock and the biometric offer above `children`, which stay mounted, open forms included. */
export function IdentityGate({ children }: PropsWithChildren) {
  return (
    <BiometricSessionProvider>
      <IdentityOverlays>{children}</IdentityOverlays>
    </BiometricSessionProvider>
  );
}
