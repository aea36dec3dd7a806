import { View } from 'react-native';

import type { FieldValues, FormField, Person } from '../../api/api.types';
import { formatFieldValue, isComputedField, isEmptyValue } from '../../lib/fields';
import { AppText } from '..';

const TITLE_TYPES = ['text', 'scan', 'choice', 'person'];

interface LineItemSummaryProps {
  columns: readonly FormField[];
  /** With its computed cells filled in. */
  row: FieldValues;
  rowIndex: number;
  people: readonly Person[];
  hasDetails?: boolean;
}

/** One table row as a title, its amount and a line with the other cells. */
export function LineItemSummary({ columns, row, rowIndex, people, hasDetails = true }: LineItemSummaryProps) {
  const filledColumns = columns.filter(({ key }) => !isEmptyValue(row[key]));
  const titleColumn =
    filledColumns.find(({ type }) => type === 'text') ??
    filledColumns.find(({ type }) => TITLE_TYPES.includes(type));
  const amountColumn =
    filledColumns.findLast(isComputedField) ?? filledColumns.findLast(({ currency }) => currency);
  const formatCell = (column: FormField) => formatFieldValue(column, row[column.key], { people });
  const details = filledColumns
    .filter((column) => column !== titleColumn && column !== amountColumn)
    .map((column) => `${column.label}: ${formatCell(column)}`);

  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText weight="semibold" className="max-w-full">
          {titleColumn ? formatCell(titleColumn) : `Row ${rowIndex + 1}`}
        </AppText>
        {amountColumn && <AppText weight="semibold">{formatCell(amountColumn)}</AppText>}
      </View>
      {hasDetails && details.length > 0 && (
        <AppText variant="secondary" color="textMuted">
          {details.join(' · ')}
        </AppText>
      )}
    </View>
  );
}
