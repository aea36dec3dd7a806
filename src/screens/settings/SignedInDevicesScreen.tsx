import { useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { deleteSession } from '../../api/account/account.api';
import type { DeviceSession } from '../../api/api.types';
import { toApiError } from '../../api/ApiError';
import {
  AppButton,
  AppText,
  ConfirmSheet,
  ListRow,
  LoadErrorState,
  NoticeBanner,
  RowGroup,
  ScreenFrame,
  ScreenScrollView,
  SkeletonRows,
  StackHeader,
  ThemedRefreshControl,
} from '../../components';
import { ActionErrorBanner } from '../../components/identity/ActionErrorBanner';
import { SESSIONS_CACHE_KEY, useDeviceSessions } from '../../hooks/identity/useAccountSettings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useShowToast } from '../../hooks/useShowToast';
import { formatTimestamp } from '../../lib/dates';
import type { AppScreenProps } from '../../navigation/types';

function DeviceRow({ session }: { session: DeviceSession }) {
  const { client, cache } = useAccount();
  const showToast = useShowToast();
  const { runAction, isBusy, error } = useAsyncAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const deviceName = session.deviceName || 'Unknown device';

  async function signOutDevice() {
    await deleteSession(client, session.id).catch((cause) => {
      // A session that has already ended is the intended result.
      if (toApiError(cause).code !== 'not_found') throw cause;
    });
    setIsConfirming(false);
    showToast(`${deviceName} signed out`);
    cache.invalidate(SESSIONS_CACHE_KEY);
  }

  return (
    <>
      <ListRow
        title={deviceName}
        subtitle={session.isCurrent ? 'This device' : `Last used ${formatTimestamp(session.lastUsedAt)}`}
        icon="phone-portrait-outline"
        tone={session.isCurrent ? 'success' : 'primary'}
        trailing={
          !session.isCurrent && (
            <AppButton
              label="Sign out"
              accessibilityLabel={`Sign out ${deviceName}`}
              variant="plain"
              size="compact"
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="log-out-outline"
        title={`Sign out ${deviceName}?`}
        message="It loses access at once. Its drafts stay on it until you sign in there again."
        confirmLabel="Sign out device"
        isDestructive
        isBusy={isBusy}
        onConfirm={() => runAction(signOutDevice)}
      >
        <ActionErrorBanner error={error} />
      </ConfirmSheet>
    </>
  );
}

export function SignedInDevicesScreen({ navigation }: AppScreenProps<'SignedInDevices'>) {
  const sessions = useDeviceSessions();
  const error = sessions.error ?? sessions.loadMoreError;
  const currentFirst = [...sessions.items].sort(
    (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
  );
  return (
    <ScreenFrame>
      <StackHeader title="Signed-in devices" onBack={navigation.goBack} />
      <ScreenScrollView
        refreshControl={
          <ThemedRefreshControl refreshing={sessions.isRefreshing} onRefresh={sessions.refresh} />
        }
      >
        {sessions.isLoading && <SkeletonRows rowCount={2} />}
        {error && !sessions.data && (
          <LoadErrorState
            title="Couldn’t load your devices"
            message={error.message}
            onRetry={sessions.refresh}
          />
        )}
        {sessions.data && (
          <>
            {error && (
              <NoticeBanner
                tone="warning"
                message={error.message}
                action={{ label: 'Retry', onPress: sessions.refresh }}
              />
            )}
            <AppText color="textMuted">Sign out any device that you have lost or don’t recognize.</AppText>
            <RowGroup>
              {currentFirst.map((session) => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </RowGroup>
            {sessions.hasMore && (
              <AppButton
                label="Show more"
                variant="secondary"
                isBusy={sessions.isLoadingMore}
                onPress={sessions.loadMore}
              />
            )}
          </>
        )}
      </ScreenScrollView>
    </ScreenFrame>
  );
}
