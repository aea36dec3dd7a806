import { useNavigation } from '@react-navigation/native';

import type { PendingSubmission } from '../../store/work/work.types';
import { NoticeBanner } from '..';

/** Shows the state of the form's submission, in place of or above the path buttons. */
export function SubmissionNotice({ submission }: { submission: PendingSubmission }) {
  const navigation = useNavigation();
  const { state, pathName, failure } = submission;
  const outboxAction = { label: 'Outbox', onPress: () => navigation.navigate('Outbox') };

  if (state === 'Done') return <NoticeBanner tone="success" message={`“${pathName}” was sent.`} />;
  if (state === 'Failed') {
    const message = failure?.message ?? `“${pathName}” was not sent.`;
    return (
      <NoticeBanner tone="danger" message={message} action={failure?.isRefusal ? undefined : outboxAction} />
    );
  }
  return (
    <NoticeBanner
      tone="warning"
      icon="time"
      message={`“${pathName}” is ${state === 'Sending' ? 'being sent' : 'waiting to be sent'}, so the form can’t be changed.`}
      action={outboxAction}
    />
  );
}
