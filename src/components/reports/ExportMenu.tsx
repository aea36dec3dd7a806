import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Report } from '../../api/api.types';
import { useReportExport } from '../../hooks/useReports';
import type { ReportFilter, ReportOrder } from '../../lib/reportQuery';
import { useAppTheme } from '../../theme';
import { ActionMenuSheet, IconButton } from '..';

export function ExportMenu({ report, query }: { report: Report; query: ReportFilter & ReportOrder }) {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { exportReport, isExporting } = useReportExport(report, query);
  return (
    <>
      {isExporting ? (
        <ActivityIndicator aria-label="Exporting" color={colors.textMuted} className="h-touch w-touch" />
      ) : (
        <IconButton icon="share-outline" label="Export" onPress={() => setIsOpen(true)} />
      )}
      <ActionMenuSheet
        isVisible={isOpen}
        title="Export matching rows"
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: 'Excel workbook',
            description: 'An .xlsx file with formatted columns',
            icon: 'grid-outline',
            onPress: () => exportReport('xlsx'),
          },
          {
            label: 'CSV file',
            description: 'Plain text for other systems',
            icon: 'document-text-outline',
            onPress: () => exportReport('csv'),
          },
        ]}
      />
    </>
  );
}
