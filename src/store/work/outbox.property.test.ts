import * as fc from 'fast-check';

import {
  createProblem,
  type StubHandler,
  type StubRequest,
  StubServer,
} from '../../../dev/testing/StubServer';
import { SubmissionLedger } from '../../../dev/testing/SubmissionLedger';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { attachTestPhoto, saveTestDraft, submitTestDraft } from '../../../dev/testing/workBuilders';
import { selectActiveConnection } from '../app/connectionsSlice';
import { findDraftSubmission } from './workSelectors';

const SCHEDULE_COUNT = 500;
const SEED = 20270110;
const LONGER_THAN_ALL_RETRIES_MS = 45 * 60_000;
const RESPONSE_DELAY_MS = 3000;

const faultArbitrary = fc.constantFrom(
  'none',
  'networkError',
  'droppedResponse',
  'serverError',
  'unauthorized',
  'slowResponse',
);
type Fault = typeof faultArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('submit'),
      photoCount: fc.nat(2),
      isInvalid: fc.nat(5).map((n) => n === 0),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('wait'),
      delayMs: fc.constantFrom(0, 1000, 6000, 200_000, 2_600_000),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('restart') }) },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom('toggleNetwork', 'foreground', 'expireUploads', 'revokeSession'),
    }),
  },
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface SubmittedDraft {
  draftId: string;
  values: { serialNumber: number; isInvalid: boolean };
  photos: { id: string; path: string }[];
}

/** One device and one server, whose write requests suffer `faults` in order. */
class Simulation {
  readonly server = new StubServer();
  readonly ledger = new SubmissionLedger(this.server);
  readonly submitted: SubmittedDraft[] = [];

  constructor(
    readonly device: TestDevice,
    private readonly faults: Fault[],
  ) {
    this.ledger.findRefusal = ({ values }) =>
      (values as SubmittedDraft['values']).isInvalid ? createProblem(422, 'validation_failed') : undefined;
    this.server.intercept = (request, respond) => this.injectFault(request, respond);
  }

  async runStep(step: Step): Promise<void> {
    const { lifecycle, network } = this.device.services;
    if (step.type === 'submit') await this.submitDraft(step);
    if (step.type === 'wait') await jest.advanceTimersByTimeAsync(step.delayMs);
    if (step.type === 'restart') await this.device.restart();
    if (step.type === 'toggleNetwork') network.setConnected(!network.isConnected());
    if (step.type === 'foreground') lifecycle.setState('active');
    if (step.type === 'expireUploads') this.ledger.uploadedIds.clear();
    if (step.type === 'revokeSession') this.server.revokeSessions();
  }

  /** Brings the network back and lets time pass until nothing is left to retry. */
  async drain(): Promise<void> {
    do {
      await this.ensureSignedIn();
      this.device.services.network.setConnected(true);
      await jest.advanceTimersByTimeAsync(LONGER_THAN_ALL_RETRIES_MS);
    } while (!this.isSignedIn());
  }

  async ensureSignedIn(): Promise<void> {
    await jest.advanceTimersByTimeAsync(0);
    if (this.isSignedIn()) return;
    const { appStore, registry } = this.device.runtime;
    const address = { name: 'Harbor', serverUrl: this.server.url, serverVersion: '1.0.0' };
    const { id } = selectActiveConnection(appStore.getState()) ?? registry.addConnection(address);
    this.device.services.network.setConnected(true);
    await registry.completeSignIn(id, this.server.issueGrant('mira'));
    await jest.advanceTimersByTimeAsync(0);
    await this.ensureSignedIn();
  }

  private isSignedIn(): boolean {
    return selectActiveConnection(this.device.runtime.appStore.getState())?.isSignedIn ?? false;
  }

  private async submitDraft({ photoCount, isInvalid }: Extract<Step, { type: 'submit' }>): Promise<void> {
    await this.ensureSignedIn();
    const { account } = this.device;
    const values = { serialNumber: this.submitted.length, isInvalid };
    const draftId = saveTestDraft(account, { values });
    const photos = await Promise.all(
      Array.from({ length: photoCount }, () => attachTestPhoto(account, draftId)),
    );
    void submitTestDraft(account, draftId);
    await account.drafts.flush();
    this.submitted.push({ draftId, values, photos });
  }

  private async injectFault(request: StubRequest, respond: StubHandler) {
    const isFaultable = /^POST \/(submissions|attachments|auth\/refresh)$/.test(request.route);
    const fault = isFaultable ? this.faults.shift() : 'none';
    if (fault === 'networkError') return null;
    if (fault === 'serverError') return createProblem(503, 'unavailable');
    if (fault === 'unauthorized') return createProblem(401, 'invalid_token');
    const reply = await respond(request);
    if (fault === 'slowResponse') await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return fault === 'droppedResponse' ? null : reply;
  }

  listCommits({ values }: SubmittedDraft) {
    return this.ledger.committed.filter((body) => JSON.stringify(body.values) === JSON.stringify(values));
  }
}

/** Asserts the outcome of one draft, and returns its final state. */
function expectAppliedOnceOrKept(simulation: Simulation, submitted: SubmittedDraft) {
  const { account, services } = simulation.device;
  const item = findDraftSubmission(account.store.getState().work, submitted.draftId);
  const draft = account.drafts.get(submitted.draftId);
  const commits = simulation.listCommits(submitted);

  if (!draft) {
    expect(commits).toMatchObject([{ attachmentIds: submitted.photos.map(({ id }) => id) }]);
    return 'applied';
  }
  expect(item?.state).toBe('Failed');
  expect(draft.values).toEqual(submitted.values);
  expect(submitted.photos.filter(({ path }) => services.files.rows.get(path) === undefined)).toEqual([]);
  // Only an item that ran out of retries may have been applied unseen.
  expect(commits.length).toBeLessThanOrEqual(item?.failure?.isRefusal ? 0 : 1);
  return item?.failure?.isRefusal ? 'refused' : 'exhausted';
}

// The schedules take about 30 seconds, and several times that on a busy machine.
jest.setTimeout(10 * 60_000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('applies each submission exactly once, or fails it with its draft and files intact', async () => {
  const seenOutcomes = new Set<string>();
  const steps = fc.array(stepArbitrary, { minLength: 3, maxLength: 12 });
  const faults = fc.array(faultArbitrary, { maxLength: 30, size: 'max' });

  await fc.assert(
    fc.asyncProperty(steps, faults, async (schedule, scheduledFaults) => {
      const simulation = new Simulation(await TestDevice.start(), [...scheduledFaults]);
      try {
        await simulation.ensureSignedIn();
        for (const step of schedule) await simulation.runStep(step);
        await simulation.drain();

        for (const draft of simulation.submitted)
          seenOutcomes.add(expectAppliedOnceOrKept(simulation, draft));
      } finally {
        await simulation.device.stop();
        jest.clearAllTimers();
      }
    }),
    { numRuns: SCHEDULE_COUNT, seed: SEED },
  );

  expect([...seenOutcomes].sort()).toEqual(['applied', 'exhausted', 'refused']);
});
