import { View } from 'react-native';

import { useAccount } from '../../../context/AccountContext';
import type { TimelineChange, TimelineItem, TimelineItemKind } from '../../lib/instanceTimeline';
import type { ColorToken } from '../../theme';
import { AppButton, AppIcon, AppText, type IconName } from '..';

const MARKERS: Record<TimelineItemKind, { icon: IconName; color: ColorToken; backgroundClass: string }> = {
  completed: { icon: 'checkmark', color: 'success', backgroundClass: 'bg-success-tint' },
  rejected: { icon: 'close', color: 'danger', backgroundClass: 'bg-danger-tint' },
  stopped: { icon: 'stop', color: 'textMuted', backgroundClass: 'bg-surface-muted' },
  transferred: { icon: 'swap-horizontal', color: 'warning', backgroundClass: 'bg-warning-tint' },
  comment: { icon: 'chatbubble-outline', color: 'primaryText', backgroundClass: 'bg-primary-tint' },
  unsent: { icon: 'alert', color: 'danger', backgroundClass: 'bg-danger-tint' },
  current: { icon: 'time-outline', color: 'onPrimary', backgroundClass: 'bg-primary' },
  upcoming: { icon: 'ellipse-outline', color: 'textMuted', backgroundClass: 'bg-surface-muted' },
};

function ChangeLine({ change: { label, from, to } }: { change: TimelineChange }) {
  // An edited table can have the same summary, such as "3 rows", before and after.
  const hasPreviousValue = from !== '' && from !== to;
  const currentText = from === to ? 'edited' : to || 'removed';
  return (
    <AppText
      variant="secondary"
      color="textMuted"
      accessibilityLabel={hasPreviousValue ? `${label}: was ${from}, now ${currentText}` : undefined}
    >
      {`${label}: `}
      {hasPreviousValue && (
        <>
          <AppText variant="secondary" color="textMuted" className="line-through">
            {from}
          </AppText>
          {' → '}
        </>
      )}
      <AppText variant="label">{currentText}</AppText>
    </AppText>
  );
}

function UnsentCommentActions({ commentId }: { commentId: string }) {
  const { outbox } = useAccount();
  return (
    <AppButton
      label="Retry"
      accessibilityLabel="Retry sending the comment"
      variant="tinted"
      size="compact"
      onPress={() => void outbox.retry(commentId)}
    />
  );
}

export function TimelineRow({ item, isLast }: { item: TimelineItem; isLast: boolean }) {
  const { icon, color, backgroundClass } = MARKERS[item.kind];
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View className={`h-8 w-8 items-center justify-center rounded-pill ${backgroundClass}`}>
          <AppIcon name={icon} size={16} color={color} />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className={`flex-1 gap-2 ${isLast ? '' : 'pb-4'}`}>
        <View accessible>
          <AppText weight="semibold">{item.title}</AppText>
          <AppText variant="secondary" color={item.kind === 'unsent' ? 'danger' : 'textMuted'}>
            {item.subtitle}
          </AppText>
        </View>
        {!!item.comment && (
          <View className="rounded-control bg-surface-muted px-3.5 py-2.5">
            <AppText selectable>{item.comment}</AppText>
          </View>
        )}
        {item.changes?.map((change, index) => (
          <ChangeLine key={index} change={change} />
        ))}
        {item.confirmation && (
          <View className="flex-row items-center gap-1.5">
            <AppIcon name="shield-checkmark" size={15} color="success" />
            <AppText variant="secondary" color="success" className="flex-1">
              {item.confirmation}
            </AppText>
          </View>
        )}
        {item.kind === 'unsent' && <UnsentCommentActions commentId={item.id} />}
      </View>
    </View>
  );
}
