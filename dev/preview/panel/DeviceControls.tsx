import { useSyncExternalStore } from 'react';

import type { PreviewServices } from '../createPreviewServices';
import { PanelCheckbox, PanelSection } from './controls';

function resetDevice() {
  if (!window.confirm('Erase the connections, drafts and files of this simulated device?')) return;
  localStorage.clear();
  window.location.reload();
}

export function DeviceControls({ services: { network, lifecycle } }: { services: PreviewServices }) {
  const isConnected = useSyncExternalStore(network.onChange, network.isConnected);
  const lifecycleState = useSyncExternalStore(lifecycle.onChange, lifecycle.getState);
  return (
    <PanelSection title="Device">
      <PanelCheckbox
        label="Airplane mode"
        isChecked={!isConnected}
        onChange={(isChecked) => network.setConnected(!isChecked)}
      />
      <PanelCheckbox
        label="App in the background"
        isChecked={lifecycleState === 'background'}
        onChange={(isChecked) => lifecycle.setState(isChecked ? 'background' : 'active')}
      />
      <button onClick={resetDevice}>Erase device</button>
    </PanelSection>
  );
}
