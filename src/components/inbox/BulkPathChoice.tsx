import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../../context/ServicesContext';
import type { Path, Task } from '../../api/api.types';
import { useBulkDecision, type BulkResult } from '../../hooks/useBulkDecision';
import { useTask } from '../../hooks/useTasks';
import { formatCount } from '../../lib/formatCount';
import { validateComment } from '../../lib/noteValidation';
import { AppButton } from '../AppButton';
import { PathButtons } from '../form/PathButtons';
import { LabeledInput } from '../LabeledInput';
import { NoticeBanner } from '../NoticeBanner';

interface BulkPathChoiceProps {
  tasks: Task[];
  /** The task whose form supplies the paths. */
  firstTask: Task;
  onDecided: (result: BulkResult) => void;
}

/** The path buttons for the selected tasks. A comment box appears once a path requires one. */
export function BulkPathChoice({ tasks, firstTask, onDecided }: BulkPathChoiceProps) {
  const { haptics } = useServices();
  const decideTasks = useBulkDecision();
  const { data: detail, error, refresh } = useTask(firstTask.id);
  const [comment, setComment] = useState<{ text: string; error?: string }>();
  const [activePath, setActivePath] = useState<Path>();
  const commentText = comment?.text ?? '';

  function validatePath(path: Path): boolean {
    const commentError = validateComment(commentText, path);
    if (commentError) {
      haptics.playFeedback('error');
      setComment({ text: commentText, error: commentError });
    } else {
      Keyboard.dismiss();
    }
    return !commentError;
  }

  async function submitPath(path: Path) {
    setActivePath(path);
    const result = await decideTasks(tasks, path, commentText.trim());
    setActivePath(undefined);
    if (!result) return;
    haptics.playFeedback('success');
    onDecided(result);
  }

  if (!detail) {
    return error ? (
      <NoticeBanner tone="danger" message={error.message} action={{ label: 'Retry', onPress: refresh }} />
    ) : (
      <AppButton label="Loading choices" variant="secondary" isBusy onPress={refresh} />
    );
  }
  return (
    <>
      {comment && (
        <LabeledInput
          label="Comment for every task"
          autoFocus
          value={comment.text}
          error={comment.error}
          onChangeText={(text) => setComment({ text })}
        />
      )}
      <PathButtons
        paths={detail.form.paths}
        subjectText={formatCount(tasks.length, 'task')}
        activePath={activePath}
        onValidate={validatePath}
        onSubmit={submitPath}
      />
    </>
  );
}
