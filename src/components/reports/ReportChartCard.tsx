import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import type { ReportChart } from '../../api/api.types';
import { useReportChart } from '../../hooks/useReports';
import { formatLocaleNumber } from '../../lib/fields';
import { describePeriod, type ReportFilter } from '../../lib/reportQuery';
import { tokens, useAppTheme } from '../../theme';
import { AppText, NoticeBanner, SkeletonRows, SurfaceCard } from '..';

const BAR_ROW_HEIGHT = 30;
/** The space that the library reserves above and below the bars. */
const CHART_PADDING = { top: 18, bottom: 34 };
const MAX_LABEL_LENGTH = 16;
/** Extends the value axis, so that the longest bar leaves room for its value. */
const AXIS_HEADROOM = 1.55;

const truncateLabel = (label: string) =>
  label.length > MAX_LABEL_LENGTH ? `${label.slice(0, MAX_LABEL_LENGTH - 1)}…` : label;

function GroupBars({ chart }: { chart: ReportChart }) {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const { groups } = chart;
  const values = groups.map(({ value }) => value);
  const barsHeight = groups.length * BAR_ROW_HEIGHT;
  const formatValue = (value: number) =>
    formatLocaleNumber(value, Math.abs(value) >= 1000 ? { ...chart, decimalPlaces: 0 } : chart);
  const groupTexts = groups.map(({ label, value }) => `${label}: ${formatLocaleNumber(value, chart)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={`By ${chart.groupLabel}. ${groupTexts.join('; ')}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="-ml-1 -mr-3 mt-2 overflow-hidden"
      style={{ height: barsHeight }}
    >
      {width > 0 && (
        <View aria-hidden style={{ marginTop: -CHART_PADDING.top }}>
          <BarChart
            // Two groups can share a label, so the category is the index.
            data={values.map((value, index) => ({ category: `group-${index}`, value }))}
            xKey="category"
            yKey="value"
            width={width}
            height={barsHeight + CHART_PADDING.top + CHART_PADDING.bottom}
            orientation="horizontal"
            yDomain={[Math.min(0, ...values) * AXIS_HEADROOM, Math.max(1, ...values) * AXIS_HEADROOM]}
            barRadius={5}
            barWidthRatio={0.56}
            labelStrategy="show"
            showValuesOnTopOfBars
            showHorizontalGridLines={false}
            showXAxisLabels={false}
            formatXLabel={(_category, index) => truncateLabel(groups[index]?.label ?? '')}
            formatYLabel={formatValue}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              text: colors.text,
              mutedText: colors.textMuted,
              series: [colors.primary],
              typography: { fontFamily: tokens.fontFamily.semibold, axisLabelSize: 12 },
            }}
          />
        </View>
      )}
    </View>
  );
}

/** The total and the chart over all rows that match `filter`. */
export function ReportChartCard({ reportId, filter }: { reportId: string; filter: ReportFilter }) {
  const { data, error, isOffline, refresh } = useReportChart(reportId, filter);
  // The previous chart stays, dimmed, while another filter loads, so that the filters below do not move.
  const [chart, setChart] = useState(data);
  if (data && data !== chart) setChart(data);

  if (error && !data) {
    if (isOffline) return null;
    return (
      <NoticeBanner
        tone="warning"
        message="The chart couldn’t be loaded."
        action={{ label: 'Retry', onPress: refresh }}
      />
    );
  }
  if (!chart) return <SkeletonRows rowCount={1} />;
  return (
    <SurfaceCard className={data ? 'opacity-100' : 'opacity-50'}>
      <View accessible>
        <AppText variant="secondary" color="textMuted">
          {[chart.valueLabel, filter.status, describePeriod(filter)].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="screenTitle" maxFontSizeMultiplier={1.4}>
          {formatLocaleNumber(chart.total, chart)}
        </AppText>
      </View>
      {chart.groups.length > 0 && <GroupBars chart={chart} />}
    </SurfaceCard>
  );
}
