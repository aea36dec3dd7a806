import { useFormContext } from 'react-hook-form';

import { useAccount } from '../../../../context/AccountContext';
import { useDraftAttachments } from '../../../hooks/useDrafts';
import { getAttachmentIds } from '../../../lib/formInput';
import { LabeledControl } from '../..';
import { AttachmentStrip } from '../attachments/AttachmentStrip';
import { useAttachmentSources } from '../attachments/useAttachmentSources';
import { useFormSession, type FormInput } from '../FormSession';
import { useFieldValue, type FieldInputProps } from './useFieldValue';

export function AttachmentFieldInput(props: FieldInputProps) {
  const { drafts } = useAccount();
  const { draftId, storedAttachments, saveDraft } = useFormSession();
  const { getValues } = useFormContext<FormInput>();
  const { value, captions, setValue } = useFieldValue(props);
  const knownAttachments = [...useDraftAttachments(draftId), ...storedAttachments];

  // Several files arrive one after another between two renders, so the ids are read from the form.
  function updateIds(update: (ids: string[]) => string[]) {
    setValue(update(getAttachmentIds(getValues(props.name))));
    saveDraft();
    void drafts.flush();
  }

  const sources = useAttachmentSources({
    // For a cell, this is the key of its table.
    fieldKey: props.name.split('.')[1],
    onAdded: (addedId) => updateIds((ids) => [...ids, addedId]),
  });

  function removeAttachment(removedId: string) {
    updateIds((ids) => ids.filter((id) => id !== removedId));
    void drafts.removeAttachment(draftId, removedId);
  }

  return (
    <LabeledControl {...captions}>
      <AttachmentStrip
        attachments={getAttachmentIds(value).flatMap(
          (id) => knownAttachments.find((known) => known.id === id) ?? [],
        )}
        onRemove={removeAttachment}
        addAction={{
          label: `Add to ${captions.label}`,
          isBusy: sources.isBusy,
          onPress: () => sources.open('anyMenu'),
        }}
      />
      {sources.element}
    </LabeledControl>
  );
}
