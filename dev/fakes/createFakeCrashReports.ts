import type { CrashReportService, NetworkFailureReport } from '../../src/services/CrashReportService';

export interface FakeCrashReports extends CrashReportService {
  errors: { error: unknown; connectionId: string | null }[];
  networkFailures: NetworkFailureReport[];
}

export function createFakeCrashReports(): FakeCrashReports {
  const errors: FakeCrashReports['errors'] = [];
  const networkFailures: NetworkFailureReport[] = [];
  let connectionId: string | null = null;
  return {
    errors,
    networkFailures,
    setConnectionId: (nextConnectionId) => void (connectionId = nextConnectionId),
    reportError: (error) => void errors.push({ error, connectionId }),
    reportNetworkFailure: (failure) => void networkFailures.push(failure),
  };
}
