import { useReducer } from 'react';

import type { PreviewServices } from '../createPreviewServices';
import { PanelCheckbox, PanelSection } from './controls';

const MAX_LISTED_COUNT = 5;

export function PushControls({ services: { push } }: { services: PreviewServices }) {
  const [, rerender] = useReducer((count: number) => count + 1, 0);

  function setDenied(isDenied: boolean) {
    push.setPermission(isDenied ? 'denied' : 'granted');
    rerender();
  }

  return (
    <PanelSection title="Notifications">
      <PanelCheckbox
        label="Notifications denied"
        isChecked={push.state.permission === 'denied'}
        onChange={setDenied}
      />
      <button onClick={rerender}>Refresh tray</button>
      {push.state.presented.slice(-MAX_LISTED_COUNT).map(({ id, title, target }) => (
        <button key={id} onClick={() => push.tap(target)}>
          Tap “{title}”
        </button>
      ))}
    </PanelSection>
  );
}
