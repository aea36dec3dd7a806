import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { FieldValues, FormField, Person } from '../../api/api.types';
import { formatFieldValue, getTableRows, isEmptyValue } from '../../lib/fields';
import { AppButton, AppText, RowGroup, SectionHeading, ValueRow } from '..';
import { LineItemSummary } from './LineItemSummary';

const INITIAL_ROW_COUNT = 20;

interface FieldValueRowsProps {
  fields: readonly FormField[];
  values: FieldValues;
  /** Names the ids in person fields. */
  people: readonly Person[];
}

/** Read-only values: a card of rows, then a card for each table. Leaves out empty and attachment fields. */
export function FieldValueRows({ fields, values, people }: FieldValueRowsProps) {
  const filledFields = fields.filter(({ key, type }) => type !== 'attachment' && !isEmptyValue(values[key]));
  const tables = filledFields.filter(({ type }) => type === 'table');
  const getTotals = (table: FormField) => filledFields.filter(({ sum }) => sum?.startsWith(`${table.key}.`));
  const tableFields = [...tables, ...tables.flatMap(getTotals)];
  const otherFields = filledFields.filter((field) => !tableFields.includes(field));

  function renderValueRow(field: FormField) {
    const Row = field.multiline ? ParagraphRow : ValueRow;
    return (
      <Row
        key={field.key}
        label={field.label}
        value={formatFieldValue(field, values[field.key], { people })}
      />
    );
  }

  return (
    <>
      {otherFields.length > 0 && <RowGroup>{otherFields.map(renderValueRow)}</RowGroup>}
      {tables.map((table) => (
        <TableRows key={table.key} table={table} rows={getTableRows(values[table.key])} people={people}>
          {getTotals(table).map(renderValueRow)}
        </TableRows>
      ))}
    </>
  );
}

function ParagraphRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="gap-1 px-card-padding py-3">
      <AppText color="textMuted">{label}</AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

interface TableRowsProps {
  table: FormField;
  rows: FieldValues[];
  people: readonly Person[];
  /** Rows below the line items, such as totals. */
  children: ReactNode;
}

function TableRows({ table, rows, people, children }: TableRowsProps) {
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <SectionHeading title={table.label} />
      <RowGroup>
        {rows.slice(0, shownCount).map((row, rowIndex) => (
          <View key={rowIndex} accessible className="flex-row px-card-padding py-3">
            <LineItemSummary columns={table.columns ?? []} row={row} rowIndex={rowIndex} people={people} />
          </View>
        ))}
        {rows.length > shownCount && (
          <AppButton
            label={`Show all ${rows.length} rows`}
            variant="plain"
            size="compact"
            onPress={() => setShownCount(rows.length)}
          />
        )}
        {children}
      </RowGroup>
    </>
  );
}
