export interface SystemSettingsService {
  /** Opens the app's page in the system settings, where the user changes permissions. */
  open(): Promise<void>;
}
