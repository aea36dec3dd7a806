import type { Attachment, AttachmentKind, FormField } from '../../api/api.types';
import { useOpenAttachment } from '../../hooks/useOpenAttachment';
import { formatAttachmentExtent } from '../../lib/attachmentText';
import type { Tone } from '../../theme';
import { ListRow, RowGroup, type IconName } from '..';

export const ATTACHMENT_ICONS: Record<AttachmentKind, { icon: IconName; tone: Tone }> = {
  photo: { icon: 'image-outline', tone: 'success' },
  voice: { icon: 'mic-outline', tone: 'primary' },
  document: { icon: 'document-text-outline', tone: 'danger' },
};

interface AttachmentRowsProps {
  attachments: readonly Attachment[];
  /** Adds the label of the field that holds each file. */
  fields?: readonly FormField[];
}

/** Submitted files. A row opens the document viewer. */
export function AttachmentRows({ attachments, fields = [] }: AttachmentRowsProps) {
  const openAttachment = useOpenAttachment();
  return (
    <RowGroup>
      {attachments.map((attachment) => {
        const fieldLabel = fields.find(({ key }) => key === attachment.fieldKey)?.label;
        return (
          <ListRow
            key={attachment.id}
            {...ATTACHMENT_ICONS[attachment.kind]}
            title={attachment.fileName}
            subtitle={[fieldLabel, formatAttachmentExtent(attachment)].filter(Boolean).join(' · ')}
            onPress={() => openAttachment(attachment)}
          />
        );
      })}
    </RowGroup>
  );
}
