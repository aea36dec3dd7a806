import { useRef, useState } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../../context/AccountContext';
import { useReportList, useReportPage } from '../../hooks/useReports';
import { formatCount } from '../../lib/formatCount';
import { INSTANCE_STATUS_OPTIONS } from '../../lib/instanceFilters';
import { describePeriod, toggleOrder, type ReportFilter, type ReportOrder } from '../../lib/reportQuery';
import { calculateColumnWidths } from '../../lib/reportTable';
import { tokens } from '../../theme';
import {
  NoResultsState,
  READABLE_CONTENT_CLASS,
  ScreenFrame,
  StackHeader,
  StateMessage,
  ThemedRefreshControl,
} from '..';
import { ScrollingPills } from '../ScrollingPills';
import { RefreshFailureBanner, ResourceFallback } from '../states/ResourceStates';
import { OfflineBanner } from '../sync/SyncBanners';
import { ExportMenu } from './ExportMenu';
import { PeriodFilter } from './PeriodFilter';
import { ReportChartCard } from './ReportChartCard';
import { ReportPager } from './ReportPager';
import { ReportTableBody, ReportTableHeader } from './ReportTable';

/** The screen gutters and the table's border. */
const TABLE_INSET = 2 * (tokens.spacing.screenGutter + 1);

interface ReportViewProps {
  reportId: string;
  /** Omitted in a detail pane. */
  onBack?: () => void;
}

/** A report, as a screen or a detail pane. Give it the report id as its key. */
export function ReportView({ reportId, onBack }: ReportViewProps) {
  const { cache } = useAccount();
  const insets = useSafeAreaInsets();
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  const summary = useReportList().items.find(({ id }) => id === reportId);
  const [filter, setFilter] = useState<ReportFilter>({});
  const [order, setOrder] = useState<ReportOrder>({});
  const [page, setPage] = useState(1);
  const resource = useReportPage(reportId, { ...filter, ...order, page });
  const [scrollX] = useState(() => new Animated.Value(0));
  const [overviewSize, setOverviewSize] = useState({ width: 0, height: 0 });
  const scrollViewRef = useRef<ScrollView>(null);

  // The previous page stays, dimmed, while the next one loads, which keeps both scroll positions.
  const [report, setReport] = useState(resource.data);
  if (resource.data && resource.data !== report) setReport(resource.data);
  // Rows can leave the filter while a later page is open.
  if (page > 1 && resource.data?.rows.length === 0) setPage(page - 1);

  const isRefused = resource.error?.kind === 'refused';
  const hasFailed = isRefused || (!resource.data && resource.error !== undefined);
  const table = report &&
    !hasFailed &&
    report.rows.length > 0 && {
      report,
      scrollX,
      columnWidths: calculateColumnWidths(report, {
        minTableWidth: overviewSize.width - TABLE_INSET,
        fontScale,
      }),
    };
  const hasPager = report && !isRefused && report.totalRows > report.pageSize;

  function changeFilter(nextFilter: ReportFilter) {
    setFilter(nextFilter);
    setPage(1);
  }

  function changePage(nextPage: number) {
    setPage(nextPage);
    scrollViewRef.current?.scrollTo({ y: overviewSize.height, animated: false });
  }

  function refreshReport() {
    cache.invalidate(`reports/chart/${reportId}/`);
    void resource.refresh();
  }

  function renderFallback() {
    if (!resource.data || hasFailed) return <ResourceFallback resource={resource} subject="this report" />;
    if (Object.values(filter).some(Boolean)) return <NoResultsState onClear={() => changeFilter({})} />;
    return (
      <StateMessage
        icon="grid-outline"
        title="No rows yet"
        message="Requests appear in this report as soon as they are started."
      />
    );
  }

  return (
    <ScreenFrame>
      <StackHeader
        title={report?.name ?? summary?.name ?? 'Report'}
        subtitle={
          report && !hasFailed
            ? `${formatCount(report.totalRows, 'row')} · ${describePeriod(filter)}`
            : undefined
        }
        onBack={onBack}
        actions={
          report && (
            <>
              <PeriodFilter
                period={filter}
                onChange={({ startedFrom, startedTo }) => changeFilter({ ...filter, startedFrom, startedTo })}
              />
              <ExportMenu report={report} query={{ ...filter, ...order }} />
            </>
          )
        }
      />
      <ScrollView
        ref={scrollViewRef}
        stickyHeaderIndices={[1]}
        refreshControl={<ThemedRefreshControl refreshing={resource.isRefreshing} onRefresh={refreshReport} />}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: tokens.spacing.cardGap + (hasPager ? 0 : insets.bottom),
        }}
      >
        <View
          onLayout={({ nativeEvent }) => setOverviewSize(nativeEvent.layout)}
          className={`gap-card-gap pb-card-gap pt-1 ${READABLE_CONTENT_CLASS}`}
        >
          <OfflineBanner updatedAt={resource.updatedAt} />
          {!isRefused && <RefreshFailureBanner resource={resource} />}
          {summary?.hasChart && report && !isRefused && (
            <ReportChartCard reportId={reportId} filter={filter} />
          )}
          {report && (
            <ScrollingPills
              label="Status"
              options={INSTANCE_STATUS_OPTIONS}
              value={filter.status ?? 'All'}
              onChange={(status) =>
                changeFilter({ ...filter, status: status === 'All' ? undefined : status })
              }
            />
          )}
        </View>
        <View>
          <View className={`bg-background ${READABLE_CONTENT_CLASS}`}>
            {table && (
              <ReportTableHeader
                {...table}
                order={order}
                onSort={(column) => {
                  setOrder(toggleOrder(order, column));
                  setPage(1);
                }}
              />
            )}
          </View>
        </View>
        <View
          className={`grow ${READABLE_CONTENT_CLASS} ${table && !resource.data ? 'opacity-50' : 'opacity-100'}`}
        >
          {table ? <ReportTableBody {...table} /> : renderFallback()}
        </View>
      </ScrollView>
      {hasPager && <ReportPager report={{ ...report, page }} onPageChange={changePage} />}
    </ScreenFrame>
  );
}
