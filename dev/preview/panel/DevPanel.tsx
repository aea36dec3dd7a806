import './panel.css';

import { useState } from 'react';
import { AppRegistry } from 'react-native';

import type { PreviewServices } from '../createPreviewServices';
import { CaptureControls } from './CaptureControls';
import { DeviceControls } from './DeviceControls';
import { FaultControls } from './FaultControls';
import { PushControls } from './PushControls';
import { IdentityControls } from './IdentityControls';

function DevPanel({ services }: { services: PreviewServices }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <aside id="dev-panel" aria-label="Development panel">
      <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Dev
      </button>
      {isOpen && (
        <div>
          <FaultControls />
          <DeviceControls services={services} />
          <CaptureControls services={services} />
          <PushControls services={services} />
          <IdentityControls services={services} />
        </div>
      )}
    </aside>
  );
}

/** Renders the panel in its own React root, outside the app. */
export function mountDevPanel(services: PreviewServices) {
  AppRegistry.registerComponent('DevPanel', () => DevPanel);
  AppRegistry.runApplication('DevPanel', {
    initialProps: { services },
    rootTag: document.body.appendChild(document.createElement('div')),
  });
}
