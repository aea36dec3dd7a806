import { useNavigation } from '@react-navigation/native';
import moment from 'moment';

import { useOrphanedDrafts } from '../../hooks/useDrafts';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOutboxItems } from '../../hooks/useOutbox';
import { useStorageFailure } from '../../hooks/useStorageFailure';
import { formatClockTime, formatTimestamp } from '../../lib/dates';
import { formatCount } from '../../lib/formatCount';
import { NoticeBanner } from '../NoticeBanner';

const STORAGE_MESSAGES = {
  read: 'Your saved drafts can’t be read, so new changes are not saved on this device.',
  write: 'Your latest changes are not saved on this device. Free up some space.',
};

interface OfflineBannerProps {
  /** When the content on screen was received. */
  updatedAt?: number;
}

function describeOffline(updatedAt?: number): string {
  if (updatedAt === undefined) return 'Offline';
  const isToday = moment(updatedAt).isSame(Date.now(), 'day');
  return `Offline, last updated ${isToday ? formatClockTime(updatedAt) : formatTimestamp(updatedAt)}`;
}

export function OfflineBanner({ updatedAt }: OfflineBannerProps) {
  if (!useIsOffline()) return null;
  return <NoticeBanner tone="warning" icon="cloud-offline-outline" message={describeOffline(updatedAt)} />;
}

export function StorageFailureBanner() {
  const { failure, retry } = useStorageFailure();
  if (!failure) return null;
  return (
    <NoticeBanner
      tone="danger"
      message={STORAGE_MESSAGES[failure]}
      action={{ label: 'Try again', onPress: () => void retry() }}
    />
  );
}

function OutboxBanner() {
  const navigation = useNavigation();
  const items = useOutboxItems();
  const failedCount = items.filter(({ state }) => state === 'Failed').length;
  const waitingCount = items.filter(({ state }) => state === 'Queued' || state === 'Sending').length;
  const orphanedCount = useOrphanedDrafts().length;
  if (failedCount + waitingCount + orphanedCount === 0) return null;

  const parts = [
    failedCount > 0 && `${failedCount} not sent`,
    waitingCount > 0 && `${waitingCount} waiting to send`,
    orphanedCount > 0 && `${formatCount(orphanedCount, 'draft')} without a task`,
  ];
  return (
    <NoticeBanner
      tone={failedCount > 0 ? 'danger' : 'primary'}
      icon={failedCount > 0 ? 'alert-circle' : 'paper-plane-outline'}
      message={parts.filter(Boolean).join(', ')}
      action={{
        label: 'View',
        accessibilityLabel: 'View outbox',
        onPress: () => navigation.navigate('Outbox'),
      }}
    />
  );
}

/** The banners of a list screen. They render as siblings, so the parent's gap spaces them. */
export function SyncBanners({ updatedAt }: OfflineBannerProps) {
  return (
    <>
      <StorageFailureBanner />
      <OfflineBanner updatedAt={updatedAt} />
      <OutboxBanner />
    </>
  );
}
