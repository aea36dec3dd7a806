import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Animated, Pressable, View } from 'react-native';

import type { FieldValues, Report, ReportColumn } from '../../api/api.types';
import type { ReportOrder } from '../../lib/reportQuery';
import { formatReportCell, isNumericColumn } from '../../lib/reportTable';
import { AppIcon, AppText, STATUS_TONES, StatusBadge } from '..';

interface TablePartProps {
  report: Report;
  columnWidths: number[];
  /** The body's horizontal scroll offset, which the header follows. */
  scrollX: Animated.Value;
}

const DIRECTION_TEXTS = { asc: 'ascending', desc: 'descending' };

const getCellClass = (column: ReportColumn) =>
  `min-h-touch flex-row items-center gap-1 px-3 py-1.5 ${isNumericColumn(column) ? 'justify-end' : ''}`;

const isStatus = (text: string): text is keyof typeof STATUS_TONES => Object.hasOwn(STATUS_TONES, text);

interface ReportTableHeaderProps extends TablePartProps {
  order: ReportOrder;
  onSort: (column: ReportColumn) => void;
}

export function ReportTableHeader({ report, columnWidths, scrollX, order, onSort }: ReportTableHeaderProps) {
  return (
    <View className="overflow-hidden rounded-t-card border border-border bg-surface-muted">
      <Animated.View
        style={{ flexDirection: 'row', transform: [{ translateX: Animated.multiply(scrollX, -1) }] }}
      >
        {report.columnDetails.map((column, index) => {
          const direction = order.sort === column.key ? order.direction : undefined;
          const sortLabel = direction
            ? `${column.label}, sorted ${DIRECTION_TEXTS[direction]}`
            : `Sort by ${column.label}`;
          return (
            <Pressable
              key={column.key}
              role="button"
              aria-label={column.isSortable ? sortLabel : column.label}
              disabled={!column.isSortable}
              onPress={() => onSort(column)}
              className={`${getCellClass(column)} active:opacity-60`}
              style={{ width: columnWidths[index] }}
            >
              <AppText
                variant="label"
                color={direction ? 'text' : 'textMuted'}
                numberOfLines={2}
                className="shrink"
              >
                {column.label}
              </AppText>
              {direction && <AppIcon name={direction === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} />}
            </Pressable>
          );
        })}
      </Animated.View>
    </View>
  );
}

function CellContent({ column, text, isLink }: { column: ReportColumn; text: string; isLink: boolean }) {
  if (column.type === 'status' && isStatus(text)) return <StatusBadge status={text} />;
  return (
    <AppText
      variant={isLink ? 'label' : 'secondary'}
      color={isLink ? 'primaryText' : 'text'}
      numberOfLines={2}
      className="shrink"
    >
      {text || '–'}
    </AppText>
  );
}

function ReportRow({ report, columnWidths, row }: Omit<TablePartProps, 'scrollX'> & { row: FieldValues }) {
  const navigation = useNavigation();
  const cells = report.columnDetails.map((column) => ({
    column,
    text: formatReportCell(column, row[column.key]),
  }));
  const filledCells = cells.filter(({ text }) => text !== '');
  return (
    <Pressable
      role="button"
      aria-label={filledCells.map(({ column, text }) => `${column.label}: ${text}`).join(', ') || 'Empty row'}
      onPress={() => navigation.navigate('InstanceDetail', { instanceId: String(row.instanceId) })}
      className="flex-row border-t border-border active:bg-surface-muted"
    >
      {cells.map(({ column, text }, index) => (
        <View key={column.key} className={getCellClass(column)} style={{ width: columnWidths[index] }}>
          <CellContent column={column} text={text} isLink={index === 0} />
        </View>
      ))}
    </Pressable>
  );
}

export function ReportTableBody({ report, columnWidths, scrollX }: TablePartProps) {
  // A new scroll view starts at offset 0, and the header must match it.
  useEffect(() => scrollX.setValue(0), [scrollX]);
  return (
    <View className="overflow-hidden rounded-b-card border border-t-0 border-border bg-surface">
      <Animated.ScrollView
        horizontal
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
          useNativeDriver: true,
        })}
      >
        <View className="-mt-px">
          {report.rows.map((row) => (
            <ReportRow key={String(row.instanceId)} report={report} columnWidths={columnWidths} row={row} />
          ))}
        </View>
      </Animated.ScrollView>
    </View>
  );
}
