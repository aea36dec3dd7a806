import type { InstanceDetail, StepEntry } from '../api/api.types';
import { buildInstanceTimeline, type UnsentComment } from './instanceTimeline';

const MIRA = { id: 'mira', displayName: 'Mira Okafor' };
const APPROVAL: StepEntry = {
  kind: 'completed',
  stepId: 'review',
  stepName: 'Review',
  actorName: 'Jonas Weber',
  pathName: 'Approve',
  at: '2027-01-08T10:00:00Z',
};
const COMMENT = { id: 'comment-1', author: MIRA, text: 'Urgent', at: '2027-01-08T09:00:00Z' };
const PENDING_COMMENT: UnsentComment = { id: COMMENT.id, text: COMMENT.text, state: 'Queued' };

function buildInstance(overrides: Partial<InstanceDetail>): InstanceDetail {
  return {
    id: 'instance-1',
    definitionId: 'purchase',
    signature: 'PR/2027/0001',
    title: 'Chairs',
    workflowName: 'Purchase',
    currentStep: 'Order',
    status: 'Completed',
    startedAt: '2027-01-07T10:00:00Z',
    initiator: MIRA,
    progress: { stepNumber: 2, stepCount: 2 },
    history: [],
    fields: [],
    values: {},
    people: [],
    attachments: [],
    assignees: [],
    approvals: [],
    comments: [],
    upcomingSteps: [],
    diagram: { nodes: [], edges: [] },
    actions: {
      canComment: true,
      canWithdraw: false,
      canCancel: false,
      canReassign: false,
      canStartAgain: false,
    },
    ...overrides,
  };
}

it('orders comments among the steps by time, before the current and expected steps', () => {
  const instance = buildInstance({
    status: 'Active',
    history: [APPROVAL],
    comments: [COMMENT],
    upcomingSteps: ['Pay'],
  });

  expect(buildInstanceTimeline(instance, []).map(({ title }) => title)).toEqual([
    'Mira Okafor',
    'Review · Approve',
    'Order',
    'Pay',
  ]);
});

it('names the absent user for whom a substitute acted', () => {
  const instance = buildInstance({ history: [{ ...APPROVAL, onBehalfOfName: 'Mira Okafor' }] });

  expect(buildInstanceTimeline(instance, [])[0]?.subtitle).toMatch(/^Jonas Weber on behalf of Mira Okafor/);
});

it('marks only the last entry of a rejected instance as the rejection', () => {
  const instance = buildInstance({
    status: 'Rejected',
    history: [APPROVAL, { ...APPROVAL, pathName: 'Reject' }],
  });

  expect(buildInstanceTimeline(instance, []).map(({ kind }) => kind)).toEqual(['completed', 'rejected']);
});

it('lists a comment once when both the server and the outbox hold it', () => {
  expect(buildInstanceTimeline(buildInstance({ comments: [COMMENT] }), [PENDING_COMMENT])).toHaveLength(1);
});
