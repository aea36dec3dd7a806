import { useIsFocused } from '@react-navigation/native';

import { useAppDispatch, useAppSelector } from '../../../context/DataContext';
import {
  AppButton,
  AppText,
  BottomActionBar,
  ListRow,
  NoticeBanner,
  RowGroup,
  ScreenFrame,
  ScreenScrollView,
  StackHeader,
  StateMessage,
} from '../../components';
import { ActionErrorBanner } from '../../components/identity/ActionErrorBanner';
import { ConnectionAvatar } from '../../components/identity/ConnectionAvatar';
import { useCredentialChecks } from '../../hooks/identity/useCredentialChecks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHardwareBackButton } from '../../hooks/useHardwareBackButton';
import { formatServerAddress } from '../../lib/serverAddress';
import {
  type Connection,
  connectionActivated,
  selectActiveConnection,
} from '../../store/app/connectionsSlice';

interface SignInViewProps {
  connection: Connection;
  /** Why a sign-in is needed, when the user did not ask for it. */
  notice?: string;
}

/** Also shown by the lock, outside the navigator. Going back leads to Connections. */
export function SignInView({ connection, notice }: SignInViewProps) {
  const dispatch = useAppDispatch();
  const { signIn } = useCredentialChecks();
  const { runAction, isBusy, error } = useAsyncAction();
  return (
    <ScreenFrame>
      <StackHeader title="Sign-in" onBack={() => dispatch(connectionActivated(null))} />
      <ScreenScrollView>
        <StateMessage
          icon="log-in-outline"
          title="Sign in with your work account"
          message="Your organization’s own sign-in page opens in the browser."
        >
          <RowGroup>
            <ListRow
              title={connection.name}
              subtitle={formatServerAddress(connection.serverUrl)}
              leading={<ConnectionAvatar connection={connection} />}
            />
          </RowGroup>
          {!!connection.userDisplayName && (
            <AppText variant="secondary" color="textMuted" className="text-center">
              Last signed in: {connection.userDisplayName}. Drafts are kept.
            </AppText>
          )}
        </StateMessage>
      </ScreenScrollView>
      <BottomActionBar variant="plain">
        {!!notice && !error && <NoticeBanner tone="warning" message={notice} />}
        <ActionErrorBanner error={error} />
        <AppButton label="Sign in" isBusy={isBusy} onPress={() => runAction(() => signIn(connection))} />
      </BottomActionBar>
    </ScreenFrame>
  );
}

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const connection = useAppSelector(selectActiveConnection);
  useHardwareBackButton(() => dispatch(connectionActivated(null)), useIsFocused());
  if (!connection) return null;
  const notice = connection.hasSessionExpired ? 'Your session has ended. Sign in to continue.' : undefined;
  return <SignInView connection={connection} notice={notice} />;
}
