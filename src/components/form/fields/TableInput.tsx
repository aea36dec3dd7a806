import { memo, useCallback, useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { useAccount } from '../../../../context/AccountContext';
import type { FieldValues, FormField } from '../../../api/api.types';
import { FIELD_MESSAGES, MAX_TABLE_ROWS } from '../../../lib/fields';
import { getAttachmentIds } from '../../../lib/formInput';
import { AppButton, AppText, LabeledControl } from '../..';
import { useFormSession } from '../FormSession';
import { TableRowCard } from './TableRowCard';
import { useFieldError } from './useFieldValue';

/** The form's input, typed so that react-hook-form accepts any field key as an array. */
interface TableFormInput {
  values: Record<string, FieldValues[]>;
}

/** A table as one card for each row. */
export const TableInput = memo(function TableInput({ field }: { field: FormField }) {
  const { drafts } = useAccount();
  const { draftId } = useFormSession();
  const name = `values.${field.key}` as const;
  const { getValues, clearErrors } = useFormContext<TableFormInput>();
  const { fields: rows, append, remove } = useFieldArray<TableFormInput>({ name });
  const error = useFieldError(`${name}.root`);
  const [initialRowIds] = useState(() => new Set(rows.map(({ id }) => id)));

  function addRow() {
    if (error) clearErrors(name);
    append(Object.fromEntries((field.columns ?? []).map(({ key }) => [key, null])), { shouldFocus: false });
  }

  const removeRow = useCallback(
    (rowIndex: number) => {
      const attachmentIds = Object.values(getValues(name)[rowIndex] ?? {}).flatMap(getAttachmentIds);
      remove(rowIndex);
      attachmentIds.forEach((id) => void drafts.removeAttachment(draftId, id));
    },
    [drafts, draftId, getValues, name, remove],
  );

  return (
    <LabeledControl label={field.label} isRequired={field.required} helpText={field.helpText} error={error}>
      <View className="gap-2">
        {rows.map(({ id }, rowIndex) => (
          <TableRowCard
            key={id}
            table={field}
            rowIndex={rowIndex}
            isNew={!initialRowIds.has(id)}
            onRemove={removeRow}
          />
        ))}
        {rows.length < MAX_TABLE_ROWS ? (
          <AppButton
            label="Add row"
            accessibilityLabel={`Add row to ${field.label}`}
            icon="add"
            variant="tinted"
            onPress={addRow}
          />
        ) : (
          <AppText variant="secondary" color="textMuted">
            {FIELD_MESSAGES.tooManyRows(MAX_TABLE_ROWS)}
          </AppText>
        )}
      </View>
    </LabeledControl>
  );
});
