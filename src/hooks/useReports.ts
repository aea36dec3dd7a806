import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { getReport, getReportChart, getReportExportUrlPath, listReports } from '../api/reports/reports.api';
import { formatIsoDay, getDeviceTimeZone } from '../lib/dates';
import type { ReportFilter, ReportOrder } from '../lib/reportQuery';
import { useCachedList } from './useCachedList';
import { useCachedResource } from './useCachedResource';
import { useToastedAction } from './useToastedAction';

const EXPORT_MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

const getFilterKey = ({ status, startedFrom, startedTo }: ReportFilter) =>
  [status, startedFrom, startedTo].join(',');

export function useReportList() {
  return useCachedList('reports/list', (client, cursor) => listReports(client, { cursor }));
}

export function useReportPage(reportId: string, query: ReportFilter & ReportOrder & { page: number }) {
  const key = `reports/page/${reportId}/${getFilterKey(query)}/${[query.sort, query.direction, query.page].join(',')}`;
  return useCachedResource(key, (client) =>
    getReport(client, reportId, { ...query, timeZone: getDeviceTimeZone() }),
  );
}

export function useReportChart(reportId: string, filter: ReportFilter) {
  return useCachedResource(`reports/chart/${reportId}/${getFilterKey(filter)}`, (client) =>
    getReportChart(client, reportId, { ...filter, timeZone: getDeviceTimeZone() }),
  );
}

/** Downloads every row that matches `query`, and hands the file to the share sheet. */
export function useReportExport(report: { id: string; name: string }, query: ReportFilter & ReportOrder) {
  const account = useAccount();
  const { sharing } = useServices();
  const { runAction, isBusy } = useToastedAction();

  const exportReport = (format: keyof typeof EXPORT_MIME_TYPES) =>
    runAction(async () => {
      // Each export replaces the previous one of its format, so exports do not accumulate.
      const path = `${account.cacheDirectory}/exports/report.${format}`;
      await account.downloadFile(
        getReportExportUrlPath(report.id, { ...query, format, timeZone: getDeviceTimeZone() }),
        path,
      );
      const fileName = `${report.name} ${formatIsoDay()}.${format}`;
      await sharing.shareFile({ path, fileName, mimeType: EXPORT_MIME_TYPES[format] });
    });

  return { exportReport, isExporting: isBusy };
}
