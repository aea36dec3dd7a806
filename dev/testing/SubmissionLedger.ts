import { createProblem, type StubReply, type StubRequest, type StubServer } from './StubServer';
import { RECEIPT } from './workBuilders';

/** Adds idempotent `POST /attachments` and `POST /submissions` routes to a stub server. */
export class SubmissionLedger {
  /** The body of each committed submission, without its reauthentication token. */
  readonly committed: StubRequest['body'][] = [];
  readonly uploadedIds = new Set<unknown>();
  /** Returns the refusal for a submission that is not committed yet, if it gets one. */
  findRefusal: (body: StubRequest['body']) => StubReply | undefined = () => undefined;

  constructor(server: StubServer) {
    server.setHandler('POST /attachments', ({ body }) => {
      this.uploadedIds.add(body.id);
      return { status: 201, body: { id: body.id } };
    });
    server.setHandler('POST /submissions', ({ body }) => this.submit(body));
  }

  private submit(body: StubRequest['body']): StubReply {
    const content = { ...body, reauthToken: undefined };
    const earlier = this.committed.find(({ id }) => id === body.id);
    if (earlier) {
      const isRepeat = JSON.stringify(earlier) === JSON.stringify(content);
      return isRepeat ? { status: 201, body: RECEIPT } : createProblem(409, 'idempotency_conflict');
    }

    const refusal = this.findRefusal(body);
    if (refusal) return refusal;
    const missingAttachmentIds = (body.attachmentIds as string[]).filter((id) => !this.uploadedIds.has(id));
    if (missingAttachmentIds.length > 0) {
      return createProblem(422, 'validation_failed', 'An attachment is missing.', { missingAttachmentIds });
    }
    this.committed.push(content);
    return { status: 201, body: RECEIPT };
  }
}
