import { StackActions, useNavigation } from '@react-navigation/native';
import { createContext, type PropsWithChildren, useContext, useEffect, useMemo, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useDataRuntime } from '../../context/DataContext';
import { useServices } from '../../context/ServicesContext';
import { SheetsHiddenContext } from '../components';
import { useOpenWorkItem } from '../hooks/useOpenWorkItem';
import { useShowToast } from '../hooks/useShowToast';
import { parseOpenLink } from '../lib/openLink';
import type { NotificationTarget } from '../services/PushService';
import {
  connectionActivated,
  selectActiveConnection,
  selectConnection,
  selectConnections,
} from '../store/app/connectionsSlice';
import type { AppState } from '../store/app/createAppStore';
import { notificationTapHandled } from '../store/app/settingsSlice';

interface OpenRequests {
  pendingTarget?: NotificationTarget;
  clear(): void;
}

const OpenRequestsContext = createContext<OpenRequests>({ clear: () => undefined });

/** Of several connections to `serverUrl`, prefers the active one, then one that is signed in. */
function findConnectionId(state: AppState, serverUrl: string): string | undefined {
  const matches = selectConnections(state).filter((connection) => connection.serverUrl === serverUrl);
  const active = selectActiveConnection(state);
  return (
    matches.find((match) => match === active) ??
    matches.find(({ isSignedIn }) => isSignedIn) ??
    matches[0]
  )?.id;
}

/**
 * Receives notification taps and mail links, and activates the connection that they name. It sits
 * above the navigator, so a request outlasts the switch of connection and a sign-in.
 */
export function OpenRequestsProvider({ children }: PropsWithChildren) {
  const { links, push } = useServices();
  const { appStore } = useDataRuntime();
  const showToast = useShowToast();
  const [pendingTarget, setPendingTarget] = useState<NotificationTarget>();

  useEffect(() => {
    function requestOpen({ connectionId, ...reference }: Partial<NotificationTarget>) {
      const connection = selectConnection(appStore.getState(), connectionId);
      if (!connection) return showToast('That portal is not set up on this device', 'neutral');
      appStore.dispatch(connectionActivated(connection.id));
      setPendingTarget({ ...reference, connectionId: connection.id });
    }

    const subscriptions = [
      push.onNotificationTap((tap) => {
        if (appStore.getState().settings.handledTapIds.includes(tap.tapId)) return;
        appStore.dispatch(notificationTapHandled(tap.tapId));
        requestOpen(tap);
      }),
      links.subscribe((url) => {
        const link = parseOpenLink(url);
        if (link)
          requestOpen({ ...link, connectionId: findConnectionId(appStore.getState(), link.serverUrl) });
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [appStore, links, push, showToast]);

  const requests = useMemo(
    () => ({ pendingTarget, clear: () => setPendingTarget(undefined) }),
    [pendingTarget],
  );
  return <OpenRequestsContext value={requests}>{children}</OpenRequestsContext>;
}

/** Opens the pending request once the app is unlocked. Call it from the first signed-in screen. */
export function usePendingOpenRequest(): void {
  const { pendingTarget, clear } = useContext(OpenRequestsContext);
  const isLocked = useContext(SheetsHiddenContext);
  const { connectionId } = useAccount();
  const navigation = useNavigation();
  const openWorkItem = useOpenWorkItem();

  useEffect(() => {
    if (!pendingTarget || isLocked) return;
    clear();
    // The user has chosen another connection since the request arrived.
    if (pendingTarget.connectionId !== connectionId) return;
    // Closing the open screens first keeps one draft from being edited in two forms.
    navigation.dispatch(StackActions.popTo('Tabs'));
    void openWorkItem(pendingTarget);
  }, [clear, connectionId, isLocked, navigation, openWorkItem, pendingTarget]);
}
