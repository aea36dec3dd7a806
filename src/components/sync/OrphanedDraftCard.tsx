import { View } from 'react-native';

import { formatTimestamp } from '../../lib/dates';
import type { Draft } from '../../store/work/work.types';
import { AppText } from '../AppText';
import { SurfaceCard } from '../SurfaceCard';
import { CardActions } from './CardActions';

interface OrphanedDraftCardProps {
  draft: Draft;
  onOpen(draft: Draft): void;
  onDiscard(draft: Draft): void;
}

export function OrphanedDraftCard({ draft, onOpen, onDiscard }: OrphanedDraftCardProps) {
  return (
    <SurfaceCard className="gap-3">
      <View>
        <AppText variant="cardTitle" numberOfLines={3}>
          {draft.title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {draft.workflowName} · Saved {formatTimestamp(draft.updatedAt)}
        </AppText>
      </View>
      <AppText variant="secondary" color="textMuted">
        This task is no longer in your Inbox. The draft is kept in case it comes back to you.
      </AppText>
      <CardActions
        subject={draft.title}
        actions={[
          { label: 'Discard', variant: 'secondary', onPress: () => onDiscard(draft) },
          { label: 'Open draft', variant: 'tinted', onPress: () => onOpen(draft) },
        ]}
      />
    </SurfaceCard>
  );
}
