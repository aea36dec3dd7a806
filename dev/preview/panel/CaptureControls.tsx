import { useReducer, useState } from 'react';

import type { LocationPermission } from '../../../src/services/LocationService';
import type { FakeLocationSignal } from '../../fakes/createFakeLocation';
import type { PreviewServices } from '../createPreviewServices';
import { PanelCheckbox, PanelSection } from './controls';

const LOCATION_PERMISSIONS: LocationPermission[] = ['precise', 'approximate', 'denied'];
const LOCATION_SIGNALS: FakeLocationSignal[] = ['good', 'weak', 'stale', 'none', 'off'];

export function CaptureControls({
  services: { audio, camera, files, location },
}: {
  services: PreviewServices;
}) {
  const [code, setCode] = useState('AS-004512');
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  function updateFake(target: object, changes: object) {
    Object.assign(target, changes);
    rerender();
  }

  const renderFault = <Key extends string>(label: string, faults: Record<Key, boolean>, key: Key) => (
    <PanelCheckbox
      label={label}
      isChecked={faults[key]}
      onChange={(isChecked) => updateFake(faults, { [key]: isChecked })}
    />
  );

  const renderLocationSelect = (key: keyof typeof location.state, options: string[]) => (
    <label>
      Location {key}
      <select
        value={location.state[key]}
        onChange={(event) => updateFake(location.state, { [key]: event.target.value })}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );

  return (
    <PanelSection title="Capture">
      <input aria-label="Barcode value" value={code} onChange={(event) => setCode(event.target.value)} />
      <button onClick={() => camera.showBarcode(code)}>Show code to camera</button>
      <button onClick={audio.interruptRecording}>Interrupt recording</button>
      {renderFault('Camera permission denied', camera.faults, 'isPermissionDenied')}
      {renderFault('Camera unavailable', camera.faults, 'isUnavailable')}
      {renderFault('Microphone permission denied', audio.faults, 'isPermissionDenied')}
      {renderFault('No space for files', files.faults, 'isDiskFull')}
      {renderLocationSelect('permission', LOCATION_PERMISSIONS)}
      {renderLocationSelect('signal', LOCATION_SIGNALS)}
    </PanelSection>
  );
}
