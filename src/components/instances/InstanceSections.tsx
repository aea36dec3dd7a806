import { useState } from 'react';
import { View } from 'react-native';

import type { InstanceDetail } from '../../api/api.types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePendingComments } from '../../hooks/useOutbox';
import { formatTimestamp } from '../../lib/dates';
import { buildInstanceTimeline } from '../../lib/instanceTimeline';
import { AppButton, RowGroup, SectionHeading, StateMessage, SurfaceCard, ValueRow } from '..';
import { VoiceNoteRow } from '../documents/VoiceNotePlayer';
import { ApprovalRows } from '../values/ApprovalRows';
import { AttachmentRows } from '../values/AttachmentRows';
import { FieldValueRows } from '../values/FieldValueRows';
import { TimelineRow } from './TimelineRow';

const TIMELINE_PAGE_SIZE = 40;

interface SectionProps {
  instance: InstanceDetail;
}

export function HistorySection({ instance }: SectionProps) {
  const now = useCurrentTime();
  const [shownCount, setShownCount] = useState(TIMELINE_PAGE_SIZE);
  const items = buildInstanceTimeline(instance, usePendingComments(instance.id), now);
  return (
    <>
      <SurfaceCard className="gap-4">
        {items.length > shownCount && (
          <AppButton
            label="Show earlier history"
            variant="tinted"
            size="compact"
            onPress={() => setShownCount(shownCount + TIMELINE_PAGE_SIZE)}
          />
        )}
        <View role="list">
          {items.slice(-shownCount).map((item) => (
            <TimelineRow key={item.id} item={item} isLast={item === items.at(-1)} />
          ))}
        </View>
      </SurfaceCard>
      <ApprovalRows approvals={instance.approvals} />
    </>
  );
}

export function DetailsSection({ instance }: SectionProps) {
  return (
    <>
      <FieldValueRows fields={instance.fields} values={instance.values} people={instance.people} />
      <SectionHeading title="About this request" />
      <RowGroup>
        <ValueRow label="Started by" value={instance.initiator.displayName} />
        <ValueRow label="Started" value={formatTimestamp(instance.startedAt)} />
        {instance.endedAt && <ValueRow label="Ended" value={formatTimestamp(instance.endedAt)} />}
      </RowGroup>
    </>
  );
}

export function FilesSection({ instance: { attachments, fields } }: SectionProps) {
  if (attachments.length === 0) {
    return (
      <StateMessage
        icon="attach-outline"
        tone="neutral"
        title="No files"
        message="Photos, voice notes and documents that you may open appear here."
      />
    );
  }
  const voiceNotes = attachments.filter(({ kind }) => kind === 'voice');
  const otherFiles = attachments.filter(({ kind }) => kind !== 'voice');
  return (
    <>
      {otherFiles.length > 0 && <AttachmentRows attachments={otherFiles} fields={fields} />}
      {voiceNotes.length > 0 && (
        <RowGroup>
          {voiceNotes.map((attachment) => (
            <VoiceNoteRow key={attachment.id} attachment={attachment} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
