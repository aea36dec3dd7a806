import type { Report, ReportColumn } from '../api/api.types';
import { formatCalendarDate, formatClockTime } from './dates';
import { formatFieldValue } from './fields';

/** Upper estimates at 13 points. Digits, capitals and non-Latin characters count as wide. */
const CHARACTER_WIDTHS = { narrow: 7, wide: 9.5 };
const NARROW_CHARACTERS = /[a-z\s.,:/-]/g;
const CELL_PADDING = 24;
const SORT_ICON_WIDTH = 18;
const BADGE_PADDING = 22;
/** Longer text wraps. Numbers, dates and statuses never do. */
const MAX_TEXT_WIDTH = 160;

function estimateTextWidth(text: string): number {
  const wideCount = text.replace(NARROW_CHARACTERS, '').length;
  return wideCount * CHARACTER_WIDTHS.wide + (text.length - wideCount) * CHARACTER_WIDTHS.narrow;
}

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
    const labelWidth = Math.min(estimateTextWidth(column.label) + SORT_ICON_WIDTH, MAX_TEXT_WIDTH);
    const textWidth = Math.max(
      0,
      ...rows.map((row) => estimateTextWidth(formatReportCell(column, row[column.key]))),
    );
    const badgePadding = column.type === 'status' ? BADGE_PADDING : 0;
    const cellWidth = column.type === 'text' ? Math.min(textWidth, MAX_TEXT_WIDTH) : textWidth + badgePadding;
    return Math.ceil(Math.max(labelWidth, cellWidth) * fontScale) + CELL_PADDING;
  });
  const spareWidth = Math.max(0, minTableWidth - widths.reduce((sum, width) => sum + width, 0));
  return widths.map((width) => width + spareWidth / widths.length);
}

/** "26–50 of 248" */
export function describePageRange({ page, pageSize, totalRows }: Report): string {
  const lastRowNumber = Math.min(page * pageSize, totalRows);
  return `${Math.min((page - 1) * pageSize + 1, lastRowNumber)}–${lastRowNumber} of ${totalRows}`;
}
