import type { ReportColumn } from '../api/api.types';
import { calculateColumnWidths } from './reportTable';

function calculateWidth(type: ReportColumn['type'], value: unknown, minTableWidth = 0) {
  const columnDetails = [{ key: 'cell', label: 'A', type, isSortable: true }];
  return (
    calculateColumnWidths({ columnDetails, rows: [{ cell: value }] }, { minTableWidth, fontScale: 1 })[0] ?? 0
  );
}

it('makes a column of digits wider than one of as many small letters', () => {
  expect(calculateWidth('text', '20270009')).toBeGreaterThan(calculateWidth('text', 'ordinary'));
});

it('limits the width of a text column', () => {
  expect(calculateWidth('text', 'x'.repeat(2000))).toBeLessThan(200);
});

it('stretches a narrow table to the available width', () => {
  expect(calculateWidth('number', 1, 680)).toBe(680);
});
