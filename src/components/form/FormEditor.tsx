import { useCallback, useEffect, useEffectEvent, useMemo, useState, type PropsWithChildren } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { useDraftSubmission, useIsDraftLocked } from '../../hooks/useDrafts';
import { BottomActionBar, NoticeBanner, ScreenScrollView } from '..';
import { StorageFailureBanner } from '../sync/SyncBanners';
import { DiscardDraftButton } from './DraftControls';
import { FormBody } from './FormBody';
import { FormSessionContext, type FormSession, type FormSubject } from './FormSession';
import { PathButtons } from './PathButtons';
import { SubmissionNotice } from './SubmissionNotice';
import { useDiscardCount } from './useDiscardCount';
import { useDraftForm } from './useDraftForm';
import { useFormErrors } from './useFormErrors';
import { useFormSubmission } from './useFormSubmission';

interface FormEditorProps extends PropsWithChildren {
  subject: FormSubject;
  /** Why the form cannot be submitted. It makes the form read-only. */
  blockingMessage?: string;
  /** The submission was accepted or queued. */
  onDone: () => void;
  /** The user discarded the draft from this form. */
  onDiscarded?: () => void;
}

/** The scrolling form below `children`, and its path buttons. */
export function FormEditor(props: FormEditorProps) {
  const [captureCount, setCaptureCount] = useState(0);
  const beginCapture = useCallback(() => {
    setCaptureCount((count) => count + 1);
    return () => setCaptureCount((count) => count - 1);
  }, []);
  const isCapturing = captureCount > 0;
  // A change from the server would unmount the camera or the recorder, so it waits for the capture.
  const [frozenProps, setFrozenProps] = useState<FormEditorProps>();
  if (isCapturing !== (frozenProps !== undefined)) setFrozenProps(isCapturing ? props : undefined);
  const { subject, blockingMessage } = frozenProps ?? props;

  const { draftId, form, storedValues } = subject;
  // The state is built again when the server's form or values change, or the draft is discarded.
  const contentKey = useMemo(() => JSON.stringify([form.fields, storedValues]), [form.fields, storedValues]);
  const discardCount = useDiscardCount(draftId);
  return (
    <EditorContent
      key={`${discardCount}/${contentKey}`}
      {...props}
      subject={discardCount === 0 ? subject : { ...subject, isDraftSavedOnOpen: false }}
      blockingMessage={blockingMessage}
      isCapturing={isCapturing}
      beginCapture={beginCapture}
    />
  );
}

interface EditorContentProps extends FormEditorProps, Pick<FormSession, 'beginCapture'> {
  isCapturing: boolean;
}

function EditorContent(props: EditorContentProps) {
  const { subject, blockingMessage, isCapturing, beginCapture, onDone, onDiscarded, children } = props;
  const { draftId, form, storedAttachments } = subject;
  const { formMethods, people, addPerson, saveDraft } = useDraftForm(subject);
  const { scrollViewRef, contentRef, registerAnchor, showErrors } = useFormErrors(form.fields, formMethods);
  const { activePath, validatePath, submitPath } = useFormSubmission({
    subject,
    getInput: formMethods.getValues,
    saveDraft,
    showErrors,
    onDone,
  });
  const submission = useDraftSubmission(draftId);
  const isLocked = useIsDraftLocked(draftId);
  // While this screen waits for the first attempt, the inputs stay in place.
  const isReadOnly = !activePath && (isLocked || blockingMessage !== undefined);

  const serverErrors = submission?.failure?.fieldErrors;
  const showServerErrors = useEffectEvent(showErrors);
  useEffect(() => {
    if (serverErrors) showServerErrors(serverErrors);
  }, [serverErrors]);

  const session = useMemo<FormSession>(
    () => ({
      draftId,
      fields: form.fields,
      storedAttachments,
      people,
      addPerson,
      saveDraft,
      beginCapture,
      registerAnchor,
    }),
    [draftId, form.fields, storedAttachments, people, addPerson, saveDraft, beginCapture, registerAnchor],
  );

  return (
    <FormProvider {...formMethods}>
      <FormSessionContext value={session}>
        <ScreenScrollView ref={scrollViewRef}>
          <View
            ref={contentRef}
            collapsable={false}
            className="gap-card-gap"
            style={{ pointerEvents: activePath ? 'none' : 'auto' }}
          >
            {children}
            <FormBody subject={subject} isReadOnly={isReadOnly} />
            <DiscardDraftButton draftId={draftId} onDiscarded={onDiscarded} />
          </View>
        </ScreenScrollView>
        <BottomActionBar>
          <StorageFailureBanner />
          {!activePath && submission && <SubmissionNotice submission={submission} />}
          {isReadOnly && !submission && blockingMessage && (
            <NoticeBanner tone="warning" message={blockingMessage} />
          )}
          {!isReadOnly && (
            <PathButtons
              paths={form.paths}
              subjectText={`“${subject.instance?.title ?? subject.workflowName}”`}
              activePath={activePath}
              isDisabled={isCapturing}
              onValidate={validatePath}
              onSubmit={submitPath}
            />
          )}
        </BottomActionBar>
      </FormSessionContext>
    </FormProvider>
  );
}
