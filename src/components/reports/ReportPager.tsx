import { View } from 'react-native';

import type { Report } from '../../api/api.types';
import { describePageRange } from '../../lib/reportTable';
import { AppText, BottomActionBar, IconButton } from '..';

/** `report.page` is the page that was asked for. */
export function ReportPager({
  report,
  onPageChange,
}: {
  report: Report;
  onPageChange: (page: number) => void;
}) {
  const { page, pageSize, totalRows } = report;
  const hasPrevious = page > 1;
  const hasNext = page * pageSize < totalRows;
  return (
    <BottomActionBar>
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="chevron-back"
          label="Previous page"
          variant={hasPrevious ? 'tinted' : 'muted'}
          isDisabled={!hasPrevious}
          onPress={() => onPageChange(page - 1)}
        />
        <AppText aria-live="polite" variant="secondary" color="textMuted" className="flex-1 text-center">
          {describePageRange(report)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next page"
          variant={hasNext ? 'tinted' : 'muted'}
          isDisabled={!hasNext}
          onPress={() => onPageChange(page + 1)}
        />
      </View>
    </BottomActionBar>
  );
}
