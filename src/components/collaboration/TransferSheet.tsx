import { useState } from 'react';

import type { Person } from '../../api/api.types';
import { AppButton, InitialsAvatar, ListRow, RowGroup } from '..';
import { PersonPickerSheet } from '../people/PersonPickerSheet';
import { ReasonSheet, type ReasonSheetProps } from './ReasonSheet';

interface TransferSheetProps extends Omit<ReasonSheetProps, 'onSubmit' | 'children'> {
  excludedIds?: readonly string[];
  onSubmit: (request: { id: string; reason: string; person: Person }) => Promise<void>;
}

/** Moves a task in two steps: choosing the person, then confirming with a reason. */
export function TransferSheet({
  isVisible,
  excludedIds,
  onSubmit,
  onClose,
  ...sheetProps
}: TransferSheetProps) {
  const [person, setPerson] = useState<Person>();
  const [isPicking, setIsPicking] = useState(true);

  function closeSheets() {
    setIsPicking(true);
    onClose();
  }

  return (
    <>
      <PersonPickerSheet
        isVisible={isVisible && isPicking}
        title={`${sheetProps.confirmLabel} to`}
        excludedIds={excludedIds}
        onPick={(pickedPerson) => {
          setPerson(pickedPerson);
          setIsPicking(false);
        }}
        onClose={closeSheets}
      />
      {person && (
        <ReasonSheet
          {...sheetProps}
          isVisible={isVisible && !isPicking}
          onSubmit={(request) => onSubmit({ ...request, person })}
          onClose={closeSheets}
        >
          <RowGroup>
            <ListRow
              leading={<InitialsAvatar name={person.displayName} size="small" />}
              title={person.displayName}
              trailing={
                <AppButton
                  label="Change"
                  accessibilityLabel="Choose someone else"
                  variant="plain"
                  size="compact"
                  onPress={() => setIsPicking(true)}
                  className="-my-2 -mr-2"
                />
              }
            />
          </RowGroup>
        </ReasonSheet>
      )}
    </>
  );
}
