/** Describes a failed request without its address, headers or body. */
export interface NetworkFailureReport {
  connectionId: string;
  kind: string;
  status?: number;
}

/** No method throws or waits for the network. */
export interface CrashReportService {
  /** Tags later reports, unhandled errors included. */
  setConnectionId(connectionId: string | null): void;
  reportError(error: unknown): void;
  reportNetworkFailure(failure: NetworkFailureReport): void;
}
