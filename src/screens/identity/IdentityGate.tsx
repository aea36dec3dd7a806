import { type PropsWithChildren, useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { BiometricSessionProvider, useBiometricSessionState } from '../../../context/BiometricSessionContext';
import { useAppSelector } from '../../../context/DataContext';
import { useServices } from '../../../context/ServicesContext';
import { SheetsHiddenContext } from '../../components';
import { BrandMark } from '../../components/BrandMark';
import { ReauthenticationHost } from '../../components/identity/ReauthenticationHost';
import { useLifecycleState } from '../../hooks/useLifecycleState';
import { selectActiveConnection } from '../../store/app/connectionsSlice';
import { isConnectionLocked } from '../../store/identity/createBiometricSession';
import { BiometricOfferScreen } from './BiometricOfferScreen';
import { LockScreen } from './LockScreen';

/** Hides the app while it is not active, so that nothing shows before the lock has decided. */
function PrivacyCover() {
  const { screenPrivacy } = useServices();
  const lifecycleState = useLifecycleState();
  useEffect(() => screenPrivacy.protectAppSwitcher(), [screenPrivacy]);
  if (lifecycleState === 'active') return null;
  return (
    <View testID="privacy-cover" className="absolute inset-0 items-center justify-center bg-background">
      <BrandMark />
    </View>
  );
}

function IdentityOverlays({ children }: PropsWithChildren) {
  const { crashReports } = useServices();
  const connection = useAppSelector(selectActiveConnection);
  const sessionState = useBiometricSessionState();
  const isLocked = !!connection && isConnectionLocked(connection, sessionState);
  const offer =
    connection?.isSignedIn && sessionState.offer?.connectionId === connection.id && sessionState.offer;
  const isCovered = isLocked || !!offer;

  useEffect(() => crashReports.setConnectionId(connection?.id ?? null), [crashReports, connection?.id]);
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <View className="flex-1">
      <SheetsHiddenContext value={isCovered}>
        <View aria-hidden={isCovered} collapsable={false} className="flex-1">
          <ReauthenticationHost>{children}</ReauthenticationHost>
        </View>
      </SheetsHiddenContext>
      {connection?.isSignedIn && connection.biometricEnabled && <PrivacyCover />}
      {isCovered && (
        <View className="absolute inset-0 bg-background">
          {isLocked ? (
            <LockScreen key={connection.id} connection={connection} />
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
