import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import type { Path } from '../../api/api.types';
import { useReauthentication } from '../../hooks/useReauthentication';
import { useShowToast } from '../../hooks/useShowToast';
import { buildSubmissionValues, validateFormValues, type FieldErrors } from '../../lib/fields';
import { buildAnswerValues, COMMENT_KEY } from '../../lib/formInput';
import { validateComment } from '../../lib/noteValidation';
import type { PendingSubmission } from '../../store/work/work.types';
import type { FormInput, FormSubject } from './FormSession';

function validateInput({ form }: FormSubject, { values, comment }: FormInput, path: Path): FieldErrors {
  const errors = validateFormValues(form.fields, values, path);
  const commentError = validateComment(comment, path);
  if (commentError) errors[COMMENT_KEY] = commentError;
  return errors;
}

function formatConfirmation({ receipt, taskId, pathName }: PendingSubmission): string {
  if (!receipt) return 'Queued. It will be sent automatically.';
  return taskId ? `Sent “${pathName}” for ${receipt.signature}` : `Started ${receipt.signature}`;
}

interface FormSubmissionOptions {
  subject: FormSubject;
  getInput: () => FormInput;
  saveDraft: () => void;
  showErrors: (errors: FieldErrors) => void;
  onDone: () => void;
}

/** Validates the input for a path, confirms the user's identity if required, and queues the submission. */
export function useFormSubmission({
  subject,
  getInput,
  saveDraft,
  showErrors,
  onDone,
}: FormSubmissionOptions) {
  const { outbox } = useAccount();
  const { haptics } = useServices();
  const confirmIdentity = useReauthentication();
  const showToast = useShowToast();
  const [activePath, setActivePath] = useState<Path>();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  /** Shows the validation errors for `path`, and returns true when there are none. */
  function validatePath(path: Path): boolean {
    Keyboard.dismiss();
    const errors = validateInput(subject, getInput(), path);
    const isValid = Object.keys(errors).length === 0;
    showErrors(errors);
    if (!isValid) haptics.playFeedback('error');
    return isValid;
  }

  /** Resolves with null when the user cancels the identity confirmation. */
  async function queueSubmission(path: Path): Promise<PendingSubmission | null> {
    const { draftId, taskId, form, storedValues, instance, workflowName } = subject;
    const id = outbox.getSubmissionId(draftId);
    const description = instance ? `${instance.signature}, ${instance.title}` : workflowName;
    const reauthToken = path.requiresReauth
      ? await confirmIdentity({ submissionIds: [id], actionName: path.name, subject: description })
      : undefined;
    if (reauthToken === null) return null;

    saveDraft();
    const values = taskId
      ? buildAnswerValues(form.fields, storedValues, getInput().values)
      : buildSubmissionValues(form.fields, getInput().values);
    return outbox.submit({ id, draftId, pathId: path.id, pathName: path.name, values, reauthToken });
  }

  async function submitPath(path: Path) {
    setActivePath(path);
    const submission = await queueSubmission(path);
    if (!submission) return setActivePath(undefined);
    if (submission.state === 'Failed') {
      haptics.playFeedback('error');
      if (!isMounted.current) showToast(`“${submission.title}” was not sent. See the Outbox.`, 'danger');
      return setActivePath(undefined);
    }
    haptics.playFeedback('success');
    showToast(formatConfirmation(submission), submission.receipt ? 'success' : 'primary');
    if (isMounted.current) onDone();
  }

  return { activePath, validatePath, submitPath };
}
