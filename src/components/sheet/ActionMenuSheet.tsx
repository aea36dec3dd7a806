import { useState } from 'react';

import type { IconName } from '../AppIcon';
import { ListRow } from '../ListRow';
import { RowGroup } from '../SurfaceCard';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuSheetProps extends Pick<ModalSheetProps, 'isVisible' | 'onClose' | 'title'> {
  actions: MenuAction[];
}

/** Runs the chosen action after the sheet has closed, so the action may present a modal. */
export function ActionMenuSheet({ actions, ...sheetProps }: ActionMenuSheetProps) {
  const [chosenAction, setChosenAction] = useState<MenuAction>();

  function runChosenAction() {
    setChosenAction(undefined);
    chosenAction?.onPress();
  }

  return (
    <ModalSheet {...sheetProps} onClosed={runChosenAction}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            accessibilityLabel={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'primary'}
            trailing={null}
            onPress={() => {
              setChosenAction(action);
              sheetProps.onClose();
            }}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
