import { memo, useState } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import type { FieldValues, FormField } from '../../../api/api.types';
import { computeRowValues, isComputedField, isEmptyValue } from '../../../lib/fields';
import { AppButton, AppIcon, ConfirmSheet, RowDivider } from '../..';
import { LineItemSummary } from '../../values/LineItemSummary';
import { useFormSession, type FormInput } from '../FormSession';
import { ComputedValue } from './ComputedValue';
import { FieldInput } from './FieldInput';
import { FieldGrid, FieldSlot } from './FieldSlot';

interface TableRowCardProps {
  table: FormField;
  rowIndex: number;
  /** A new row starts expanded. */
  isNew: boolean;
  onRemove: (rowIndex: number) => void;
}

/** A line item: a summary that expands into its inputs, so that a long table mounts few of them. */
export const TableRowCard = memo(function TableRowCard({
  table,
  rowIndex,
  isNew,
  onRemove,
}: TableRowCardProps) {
  const { people, registerAnchor } = useFormSession();
  const { columns = [] } = table;
  const name = `values.${table.key}.${rowIndex}` as const;
  const cellNames = columns.map(({ key }) => `${name}.${key}` as const);
  const cells = useWatch<FormInput, typeof cellNames>({ name: cellNames, exact: true });
  const { errors } = useFormState<FormInput>({ name: cellNames, exact: true });
  const hasError = cellNames.some((cellName) => get(errors, cellName));
  const [isExpanded, setIsExpanded] = useState(isNew);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  const enteredRow: FieldValues = Object.fromEntries(columns.map(({ key }, index) => [key, cells[index]]));
  const row = computeRowValues(columns, enteredRow);
  const rowLabel = `row ${rowIndex + 1} of ${table.label}`;

  return (
    <View
      ref={(view) => registerAnchor(`${table.key}.${rowIndex}`, view)}
      collapsable={false}
      className={`rounded-card border bg-surface ${hasError ? 'border-danger' : 'border-border'}`}
    >
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        accessibilityHint={`Shows or hides the inputs of ${rowLabel}`}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-touch flex-row items-center gap-3 px-3.5 py-3 active:opacity-60"
      >
        <LineItemSummary
          columns={columns}
          row={row}
          rowIndex={rowIndex}
          people={people}
          hasDetails={!isExpanded}
        />
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Pressable>
      {isExpanded && (
        <View className="gap-3 px-3.5 pb-1">
          <RowDivider />
          <FieldGrid>
            {columns.map((column) => (
              <FieldSlot key={column.key} field={column}>
                {isComputedField(column) ? (
                  <ComputedValue field={column} name={`${name}.${column.key}`} value={row[column.key]} />
                ) : (
                  <FieldInput field={column} name={`${name}.${column.key}`} />
                )}
              </FieldSlot>
            ))}
          </FieldGrid>
          <View className="-mx-2 -mt-2 flex-row justify-between">
            <AppButton
              label="Remove"
              accessibilityLabel={`Remove ${rowLabel}`}
              icon="trash-outline"
              variant="plain"
              size="compact"
              onPress={() => (cells.every(isEmptyValue) ? onRemove(rowIndex) : setIsConfirmingRemoval(true))}
            />
            <AppButton
              label="Done"
              accessibilityLabel={`Done with ${rowLabel}`}
              variant="plain"
              size="compact"
              isDisabled={hasError}
              onPress={() => setIsExpanded(false)}
            />
          </View>
          <ConfirmSheet
            isVisible={isConfirmingRemoval}
            onClose={() => setIsConfirmingRemoval(false)}
            onConfirm={() => onRemove(rowIndex)}
            icon="trash-outline"
            title={`Remove row ${rowIndex + 1}?`}
            message="What you entered in this row will be lost."
            confirmLabel="Remove row"
            isDestructive
          />
        </View>
      )}
    </View>
  );
});
