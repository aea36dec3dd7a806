import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useAccountSelector } from '../../../context/AccountContext';
import { useHasNetwork } from '../../hooks/useIsOffline';
import { formatTimeFromNow, formatTimestamp } from '../../lib/dates';
import { formatCount } from '../../lib/formatCount';
import type { OutboxItem } from '../../store/work/work.types';
import { getUploadedFraction, listSubmittedAttachments } from '../../store/work/workSelectors';
import { AppText } from '../AppText';
import { NoticeBanner } from '../NoticeBanner';
import { FractionBar } from '../FractionBar';
import { SurfaceCard } from '../SurfaceCard';
import { StatusBadge } from '../ToneBadge';
import { type CardAction, CardActions } from './CardActions';

export interface OutboxActions {
  onRetry(item: OutboxItem): void;
  onConfirmAgain(item: OutboxItem): void;
  onOpenDraft(item: OutboxItem): void;
  onDiscard(item: OutboxItem): void;
}

type OutboxCardProps = OutboxActions & { item: OutboxItem };

function StatusText({ children }: { children: string }) {
  return (
    <AppText variant="secondary" color="textMuted">
      {children}
    </AppText>
  );
}

function RetryCountdown({ nextAttemptAt }: { nextAttemptAt: number }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.max(Math.ceil((nextAttemptAt - now) / 1000), 1);
  const delay = seconds < 60 ? `in ${formatCount(seconds, 'second')}` : formatTimeFromNow(nextAttemptAt, now);
  return <StatusText>{`Next try ${delay}`}</StatusText>;
}

function QueuedStatus({ item }: { item: OutboxItem }) {
  if (!useHasNetwork()) return <StatusText>Sends when you’re back online</StatusText>;
  if (item.nextAttemptAt === undefined) return <StatusText>Waiting to send</StatusText>;
  return (
    <View>
      {item.failure && <StatusText>{item.failure.message}</StatusText>}
      <RetryCountdown key={item.nextAttemptAt} nextAttemptAt={item.nextAttemptAt} />
    </View>
  );
}

function SendingStatus({ item }: { item: OutboxItem }) {
  const draft = useAccountSelector(({ work }) =>
    item.kind === 'submission' ? work.drafts[item.draftId] : undefined,
  );
  const upload = useAccountSelector(({ status }) => status.upload);
  const attachments = draft && item.kind === 'submission' ? listSubmittedAttachments(draft, item) : [];
  const uploadedCount = attachments.filter(({ uploadState }) => uploadState === 'Uploaded').length;
  if (uploadedCount === attachments.length) return <StatusText>Waiting for the server</StatusText>;

  const label = `Uploading ${uploadedCount + 1} of ${formatCount(attachments.length, 'attachment')}`;
  return (
    <>
      <FractionBar fraction={getUploadedFraction(attachments, upload)} label={label} />
      <StatusText>{label}</StatusText>
    </>
  );
}

function describeFailure({ kind, failure }: OutboxItem): string {
  const retentionText = kind === 'comment' ? 'Your comment is kept.' : 'Your answers are kept.';
  const cause = failure?.message ?? 'This could not be sent.';
  return `${/[.!?]$/.test(cause) ? cause : `${cause}.`} ${retentionText}`;
}

function describeSuccess(item: OutboxItem): string {
  const sentText = `Sent ${formatTimestamp(item.sentAt ?? item.createdAt)}`;
  return item.kind === 'submission' && item.receipt ? `${sentText} · ${item.receipt.signature}` : sentText;
}

function listActions({
  item,
  onRetry,
  onConfirmAgain,
  onOpenDraft,
  onDiscard,
}: OutboxCardProps): CardAction[] {
  const discard: CardAction = { label: 'Discard', variant: 'secondary', onPress: () => onDiscard(item) };
  const pairWithDiscard = (label: string, onPress: (item: OutboxItem) => void): CardAction[] => [
    discard,
    { label, variant: 'tinted', onPress: () => onPress(item) },
  ];

  if (item.state === 'Sending' || item.state === 'Done') return [];
  if (item.state === 'Queued')
    return item.nextAttemptAt === undefined ? [discard] : pairWithDiscard('Send now', onRetry);
  if (item.failure?.code === 'reauth_required') return pairWithDiscard('Confirm again', onConfirmAgain);
  if (item.kind === 'submission' && item.failure?.isRefusal)
    return pairWithDiscard('Open draft', onOpenDraft);
  return pairWithDiscard('Retry', onRetry);
}

export function OutboxCard(props: OutboxCardProps) {
  const { item } = props;
  const actions = listActions(props);
  return (
    <SurfaceCard className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="cardTitle" numberOfLines={3}>
            {item.title}
          </AppText>
          <AppText variant="secondary" color="textMuted" selectable={item.kind === 'comment'}>
            {item.kind === 'submission' ? item.pathName : `Comment: ${item.text}`}
          </AppText>
        </View>
        <StatusBadge status={item.state} />
      </View>
      {item.state === 'Queued' && <QueuedStatus item={item} />}
      {item.state === 'Sending' && <SendingStatus item={item} />}
      {item.state === 'Failed' && <NoticeBanner tone="danger" message={describeFailure(item)} />}
      {item.state === 'Done' && <StatusText>{describeSuccess(item)}</StatusText>}
      {actions.length > 0 && <CardActions subject={item.title} actions={actions} />}
    </SurfaceCard>
  );
}
