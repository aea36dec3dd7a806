import moment from 'moment';

import type { InstanceStatus, ReportColumn } from '../api/api.types';
import { formatDayAndMonth } from './dates';

/** The first and last start day to include, as `YYYY-MM-DD`. */
export interface ReportPeriod {
  startedFrom?: string;
  startedTo?: string;
}

export interface ReportFilter extends ReportPeriod {
  status?: InstanceStatus;
}

export interface ReportOrder {
  /** A column key. Without it, the newest row is first. */
  sort?: string;
  direction?: 'asc' | 'desc';
}

/** The period of `dayCount` days that ends today. */
export function getRecentPeriod(dayCount: number, now = Date.now()): ReportPeriod {
  return {
    startedFrom: moment(now)
      .subtract(dayCount - 1, 'days')
      .format(moment.HTML5_FMT.DATE),
  };
}

export function describePeriod({ startedFrom, startedTo }: ReportPeriod, now = Date.now()): string {
  const from = startedFrom && formatDayAndMonth(startedFrom, now);
  const to = startedTo && formatDayAndMonth(startedTo, now);
  if (from && to) return `${from} to ${to}`;
  if (from) return `Since ${from}`;
  return to ? `Until ${to}` : 'All time';
}

export function isPeriodReversed({ startedFrom, startedTo }: ReportPeriod): boolean {
  return !!startedFrom && !!startedTo && startedFrom > startedTo;
}

/** Sorts by `column`, or reverses the order if it is the sorted one. Text starts from A, all else from the largest. */
export function toggleOrder(order: ReportOrder, { key, type }: ReportColumn): ReportOrder {
  if (order.sort === key) return { sort: key, direction: order.direction === 'asc' ? 'desc' : 'asc' };
  return { sort: key, direction: type === 'text' || type === 'status' ? 'asc' : 'desc' };
}
