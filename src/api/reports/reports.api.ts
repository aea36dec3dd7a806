import axios from 'axios';

import type { Report, ReportChart, ReportSummaryPage } from '../api.types';
import type { ApiClient } from '../createApiClient';
import { encodePath, getJson, type QueryOf } from '../requests';

export function listReports(client: ApiClient, query?: QueryOf<'listReports'>): Promise<ReportSummaryPage> {
  return getJson(client, '/reports', query);
}

export function getReport(
  client: ApiClient,
  reportId: string,
  query?: QueryOf<'getReport'>,
): Promise<Report> {
  return getJson(client, encodePath`/reports/${reportId}`, query);
}

export function getReportChart(
  client: ApiClient,
  reportId: string,
  query?: QueryOf<'getReportChart'>,
): Promise<ReportChart> {
  return getJson(client, encodePath`/reports/${reportId}/chart`, query);
}

/** Returns the URL path to pass to `Account.downloadFile`. */
export function getReportExportUrlPath(reportId: string, query: QueryOf<'exportReport'>): string {
  return axios.getUri({ url: encodePath`/reports/${reportId}/export`, params: query });
}
