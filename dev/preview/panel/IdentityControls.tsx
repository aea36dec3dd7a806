import type { BiometricCapability, BiometricKind } from '../../../src/services/BiometricsService';
import type { PromptOutcome } from '../../fakes/createFakeBiometrics';
import type { PreviewServices } from '../createPreviewServices';
import { PanelSection } from './controls';

const SIX_MINUTES_MS = 6 * 60 * 1000;
const STATUSES: BiometricCapability['status'][] = ['available', 'notEnrolled', 'noHardware', 'lockedOut'];
const KINDS: BiometricKind[] = ['fingerprint', 'face', 'unspecified'];
const REJECTIONS: PromptOutcome[] = ['failed', 'failed', 'failed'];

export function IdentityControls({ services }: { services: PreviewServices }) {
  const { biometrics, clock, lifecycle, links } = services;

  /** The app reads the sensor again when it returns to the foreground. */
  function simulateBackground(durationMs: number) {
    lifecycle.setState('background');
    clock.advance(durationMs);
    setTimeout(() => lifecycle.setState('active'), 300);
  }

  function changeCapability(changes: Partial<BiometricCapability>) {
    biometrics.setCapability(changes);
    simulateBackground(0);
  }

  function openLink() {
    const link = window.prompt('Link', 'app.countersign://connect?server=http://127.0.0.1:8080/northfield');
    if (link) links.open(link);
  }

  return (
    <PanelSection title="Biometrics and links">
      <label>
        Sensor
        <select
          defaultValue={biometrics.getCurrentCapability().status}
          onChange={(event) => changeCapability({ status: STATUSES[event.target.selectedIndex] })}
        >
          {STATUSES.map((status) => (
            <option key={status}>{status}</option>
          ))}
        </select>
      </label>
      <label>
        Kind
        <select
          defaultValue={biometrics.getCurrentCapability().kind}
          onChange={(event) => changeCapability({ kind: KINDS[event.target.selectedIndex] })}
        >
          {KINDS.map((kind) => (
            <option key={kind}>{kind}</option>
          ))}
        </select>
      </label>
      <button onClick={() => biometrics.queueOutcomes('cancelled')}>Cancel the next prompt</button>
      <button onClick={() => biometrics.queueOutcomes(...REJECTIONS)}>Fail the next 3 prompts</button>
      <button onClick={biometrics.changeEnrolment}>Change the enrolment</button>
      <button onClick={() => simulateBackground(SIX_MINUTES_MS)}>Return after 6 minutes</button>
      <button onClick={openLink}>Open a link</button>
    </PanelSection>
  );
}
