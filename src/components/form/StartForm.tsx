import { useState } from 'react';

import type { FieldValues } from '../../api/api.types';
import { useDefinitions, useStartForm } from '../../hooks/useDefinitions';
import { createId } from '../../lib/createId';
import { pickReusableValues } from '../../lib/formInput';
import type { StartFormParams } from '../../navigation/types';
import { ScreenFrame, StackHeader } from '..';
import { RelatedWorkNotice } from '../capture/RelatedWork';
import { DraftStatus } from './DraftControls';
import { FormEditor } from './FormEditor';
import { FormPlaceholder } from './FormPlaceholder';

const UNAVAILABLE = {
  title: 'You can’t start this workflow',
  message: 'It has been retired, or your access has changed. Ask your administrator if you need it.',
};
const NO_VALUES: FieldValues = {};
const NO_ITEMS: never[] = [];

interface StartFormProps extends StartFormParams {
  onDone: () => void;
  onBack: () => void;
}

/** The first form of a workflow: empty, from a draft, from an earlier request or holding a scanned code. */
export function StartForm({
  definitionId,
  scannedCode,
  initialValues = NO_VALUES,
  people = NO_ITEMS,
  onDone,
  onBack,
  ...props
}: StartFormProps) {
  const [draftId] = useState(() => props.draftId ?? createId());
  const definition = useDefinitions().items.find(({ id }) => id === definitionId);
  const { data: form, error, refresh } = useStartForm(definitionId);
  const workflowName = definition?.name ?? 'New request';
  const scannedValues =
    scannedCode && definition?.scanFieldKey ? { [definition.scanFieldKey]: scannedCode } : {};

  return (
    <ScreenFrame>
      <StackHeader
        title={workflowName}
        subtitle="New"
        onBack={onBack}
        actions={<DraftStatus draftId={draftId} />}
      />
      {form ? (
        <FormEditor
          subject={{
            draftId,
            definitionId,
            workflowName,
            form,
            storedValues: NO_VALUES,
            storedAttachments: NO_ITEMS,
            people,
            initialValues: { ...pickReusableValues(form.fields, initialValues), ...scannedValues },
            isDraftSavedOnOpen: initialValues !== NO_VALUES,
          }}
          blockingMessage={
            error?.kind === 'refused' ? `${UNAVAILABLE.title}. ${UNAVAILABLE.message}` : undefined
          }
          onDone={onDone}
          onDiscarded={onBack}
        >
          {!!scannedCode && <RelatedWorkNotice code={scannedCode} />}
        </FormEditor>
      ) : (
        <FormPlaceholder
          error={error}
          unavailable={UNAVAILABLE}
          draftId={draftId}
          onRetry={refresh}
          onLeave={onBack}
        />
      )}
    </ScreenFrame>
  );
}
