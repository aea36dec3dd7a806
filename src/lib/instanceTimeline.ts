import type { InstanceComment, InstanceDetail, StepEntry } from '../api/api.types';
import { formatTimestamp } from './dates';
import { formatFieldValue } from './fields';
import { formatAssigneeName } from './instanceText';

export type TimelineItemKind =
  'completed' | 'rejected' | 'stopped' | 'transferred' | 'comment' | 'unsent' | 'current' | 'upcoming';

export interface TimelineChange {
  label: string;
  /** Empty when the field had no value. */
  from: string;
  /** Empty when the value was removed. */
  to: string;
}

export interface TimelineItem {
  id: string;
  kind: TimelineItemKind;
  title: string;
  subtitle: string;
  comment?: string;
  changes?: TimelineChange[];
  confirmation?: string;
}

const CONFIRMATION_TEXTS = {
  biometric: 'Identity confirmed with biometrics',
  signIn: 'Identity confirmed by signing in',
};

const PENDING_COMMENT_TEXTS = { Queued: 'Queued', Sending: 'Sending…', Failed: 'Not sent', Done: 'Sent' };

/** A comment in the outbox. */
export interface UnsentComment {
  id: string;
  text: string;
  state: keyof typeof PENDING_COMMENT_TEXTS;
  failure?: { message: string };
}

function getEntryKind(entry: StepEntry, { status, history }: InstanceDetail): TimelineItemKind {
  if (entry.targetName) return 'transferred';
  if (entry !== history.at(-1)) return 'completed';
  if (status === 'Rejected') return 'rejected';
  return status === 'Cancelled' ? 'stopped' : 'completed';
}

function formatEntryTitle({ kind, stepName, pathName, targetName }: StepEntry): string {
  if (kind === 'started') return 'Submitted';
  return `${stepName} · ${targetName ? `${pathName} to ${targetName}` : pathName}`;
}

/** The first entry sets every value, which Details already shows. */
function listChanges(
  { kind, changes = [] }: StepEntry,
  { fields, people }: InstanceDetail,
): TimelineChange[] {
  if (kind === 'started') return [];
  return changes.flatMap(({ key, from, to }) => {
    const field = fields.find((candidate) => candidate.key === key);
    if (!field) return [];
    const formatValue = (value: unknown) => formatFieldValue(field, value, { people });
    return { label: field.label, from: formatValue(from), to: formatValue(to) };
  });
}

function buildEntryItem(
  entry: StepEntry,
  index: number,
  instance: InstanceDetail,
  now: number,
): TimelineItem {
  const actor = entry.onBehalfOfName
    ? `${entry.actorName} on behalf of ${entry.onBehalfOfName}`
    : entry.actorName;
  return {
    id: `entry-${index}`,
    kind: getEntryKind(entry, instance),
    title: formatEntryTitle(entry),
    subtitle: [actor, formatTimestamp(entry.at, now)].filter(Boolean).join(' · '),
    comment: entry.comment,
    changes: listChanges(entry, instance),
    confirmation: entry.confirmedBy && CONFIRMATION_TEXTS[entry.confirmedBy],
  };
}

function buildCommentItem({ id, author, text, at }: InstanceComment, now: number): TimelineItem {
  return {
    id,
    kind: 'comment',
    title: author.displayName,
    subtitle: `Commented ${formatTimestamp(at, now)}`,
    comment: text,
  };
}

function buildPendingCommentItem({ id, state, failure, text }: UnsentComment): TimelineItem {
  const isFailed = state === 'Failed';
  const subtitle = [PENDING_COMMENT_TEXTS[state], isFailed && failure?.message].filter(Boolean).join('. ');
  return { id, kind: isFailed ? 'unsent' : 'comment', title: 'You', subtitle, comment: text };
}

function listOpenSteps(
  { status, currentStep, assignees, upcomingSteps }: InstanceDetail,
  now: number,
): TimelineItem[] {
  if (status !== 'Active') return [];
  const waitingLines = assignees.map(
    (assignee) => `Waiting for ${formatAssigneeName(assignee)} since ${formatTimestamp(assignee.since, now)}`,
  );
  return [
    {
      id: 'current',
      kind: 'current',
      title: currentStep,
      subtitle: waitingLines.join('\n') || 'In progress',
    },
    ...upcomingSteps.map<TimelineItem>((title, index) => ({
      id: `upcoming-${index}`,
      kind: 'upcoming',
      title,
      subtitle: index === 0 ? 'Next' : 'Later',
    })),
  ];
}

/** Lists history entries and comments by time, then unsent comments, then the current and expected steps. */
export function buildInstanceTimeline(
  instance: InstanceDetail,
  pendingComments: readonly UnsentComment[],
  now = Date.now(),
): TimelineItem[] {
  const pastItems = [
    ...instance.history.map((entry, index) => ({
      at: entry.at,
      item: buildEntryItem(entry, index, instance, now),
    })),
    ...instance.comments.map((comment) => ({ at: comment.at, item: buildCommentItem(comment, now) })),
  ]
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .map(({ item }) => item);
  // After a lost response, a comment is both on the server and in the outbox.
  const unsentItems = pendingComments
    .filter(({ id }) => !instance.comments.some((comment) => comment.id === id))
    .map(buildPendingCommentItem);
  return [...pastItems, ...unsentItems, ...listOpenSteps(instance, now)];
}
