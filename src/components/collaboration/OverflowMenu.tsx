import { useState } from 'react';

import { ActionMenuSheet, IconButton, type MenuAction } from '..';

/** A header button that opens `actions`. Renders no button when there are none. */
export function OverflowMenu({ title, actions }: { title: string; actions: (MenuAction | false)[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter((action) => action !== false);
  if (availableActions.length === 0) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      <ActionMenuSheet
        isVisible={isOpen}
        title={title}
        actions={availableActions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
