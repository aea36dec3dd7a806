import type { LocationFix } from '../lib/locationFix';

export type LocationPermission = 'precise' | 'approximate' | 'denied';

export interface LocationService {
  /** Prompts on first use for access while the app is in use. */
  requestPermission(): Promise<LocationPermission>;
  /** Whether location services are switched on for the whole device. */
  isEnabled(): Promise<boolean>;
  /** Has no timeout: indoors it may never settle. */
  getCurrentFix(): Promise<LocationFix>;
}
