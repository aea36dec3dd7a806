import { useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { ConfirmSheet, ListRow, ToggleSwitch } from '../../components';
import { useNotificationsSetting } from '../../hooks/useNotifications';
import { useToastedAction } from '../../hooks/useToastedAction';

export function NotificationsRow() {
  const { systemSettings } = useServices();
  const { isEnabled, setEnabled } = useNotificationsSetting();
  const { runAction } = useToastedAction();
  const [isPermissionRefused, setIsPermissionRefused] = useState(false);

  async function changeSetting(shouldEnable: boolean) {
    const isNowEnabled = await setEnabled(shouldEnable);
    setIsPermissionRefused(shouldEnable && !isNowEnabled);
  }

  function openSystemSettings() {
    setIsPermissionRefused(false);
    void systemSettings.open();
  }

  return (
    <>
      <ListRow
        title="Notifications"
        subtitle="New tasks and reminders"
        icon="notifications-outline"
        trailing={
          <ToggleSwitch
            label="Notifications"
            value={isEnabled}
            onChange={(isOn) => runAction(() => changeSetting(isOn))}
          />
        }
      />
      <ConfirmSheet
        isVisible={isPermissionRefused}
        onClose={() => setIsPermissionRefused(false)}
        icon="notifications-off-outline"
        title="Notifications are blocked"
        message="Allow notifications for Countersign in your device’s settings, then turn them on here."
        confirmLabel="Open settings"
        onConfirm={openSystemSettings}
      />
    </>
  );
}
