import { useNavigation } from '@react-navigation/native';

import { useUnreadFeedCount } from '../../hooks/useNotifications';
import { IconButton } from '../IconButton';

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadFeedCount();
  return (
    <IconButton
      icon="notifications-outline"
      variant="outlined"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
