import type { Report, ReportColumn } from '../api/api.types';
import { formatCalendarDate, formatClockTime } from './dates';
import { formatFieldValue } from './fields';

const CHARACTER_WIDTH = 7.6;
const CELL_PADDING = 24;
/** Room for the sort arrow in a header, or for a status badge's padding. */
const DECORATION_LENGTH = 2;
const MAX_CHARACTER_COUNT = 24;

export function isNumericColumn({ type }: ReportColumn): boolean {
  return type === 'number' || type === 'count';
}

export function formatReportCell(column: ReportColumn, value: unknown): string {
  if (column.type === 'dateTime' && typeof value === 'string') {
    return `${formatCalendarDate(value)}, ${formatClockTime(value)}`;
  }
  return formatFieldValue({ ...column, type: column.type === 'date' ? 'date' : 'text' }, value);
}

/** Estimates each column's width from its longest text, and stretches the columns to `minTableWidth`. */
export function calculateColumnWidths(
  { columnDetails, rows }: Pick<Report, 'columnDetails' | 'rows'>,
  { minTableWidth, fontScale }: { minTableWidth: number; fontScale: number },
): number[] {
  const widths = columnDetails.map((column) => {
    const badgeLength = column.type === 'status' ? DECORATION_LENGTH : 0;
    const cellLengths = rows.map((row) => formatReportCell(column, row[column.key]).length + badgeLength);
    const characterCount = Math.max(column.label.length + DECORATION_LENGTH, ...cellLengths);
    return (
      Math.ceil(Math.min(characterCount, MAX_CHARACTER_COUNT) * CHARACTER_WIDTH * fontScale) + CELL_PADDING
    );
  });
  const spareWidth = Math.max(0, minTableWidth - widths.reduce((sum, width) => sum + width, 0));
  return widths.map((width) => width + spareWidth / widths.length);
}

/** "26–50 of 248" */
export function describePageRange({ page, pageSize, totalRows }: Report): string {
  const lastRowNumber = Math.min(page * pageSize, totalRows);
  return `${Math.min((page - 1) * pageSize + 1, lastRowNumber)}–${lastRowNumber} of ${totalRows}`;
}
