import type {
  BiometricCapability,
  BiometricRejection,
  BiometricsService,
} from '../../src/services/BiometricsService';
import { countUtf8Bytes, type RowStore } from './createFakeStorage';

const ITEM_KEY = 'item';
const MAX_ITEM_BYTES = 2048;

export type PromptOutcome = 'passed' | BiometricRejection;

export interface FakeBiometrics extends BiometricsService {
  rows: RowStore;
  getCurrentCapability(): BiometricCapability;
  setCapability(changes: Partial<BiometricCapability>): void;
  /** Sets the outcomes of the next prompts. A prompt with no queued outcome passes. */
  queueOutcomes(...outcomes: PromptOutcome[]): void;
  /** Adds or removes a fingerprint or face, which destroys the item. */
  changeEnrolment(): void;
  getPromptCount(): number;
}

/** Prompts on every read and write, as Android does. */
export function createFakeBiometrics(rows: RowStore = new Map()): FakeBiometrics {
  let capability: BiometricCapability = { status: 'available', kind: 'fingerprint' };
  let queuedOutcomes: PromptOutcome[] = [];
  let promptCount = 0;

  function showPrompt(): PromptOutcome {
    if (capability.status === 'lockedOut') return 'lockedOut';
    if (capability.status !== 'available') return 'failed';
    promptCount += 1;
    return queuedOutcomes.shift() ?? 'passed';
  }

  return {
    rows,
    getCurrentCapability: () => capability,
    setCapability(changes) {
      capability = { ...capability, ...changes };
      if (capability.status === 'notEnrolled') rows.delete(ITEM_KEY);
    },
    queueOutcomes: (...outcomes) => void (queuedOutcomes = outcomes),
    changeEnrolment: () => void rows.delete(ITEM_KEY),
    getPromptCount: () => promptCount,
    getCapability: async () => capability,
    async readItem() {
      const value = rows.get(ITEM_KEY);
      if (value === undefined) return { status: 'missing' };
      const status = showPrompt();
      return status === 'passed' ? { status, value } : { status };
    },
    async writeItem(value) {
      if (countUtf8Bytes(value) > MAX_ITEM_BYTES) return { status: 'failed' };
      const status = showPrompt();
      if (status !== 'passed') return { status };
      rows.set(ITEM_KEY, value);
      return { status: 'written' };
    },
    deleteItem: async () => void rows.delete(ITEM_KEY),
  };
}
