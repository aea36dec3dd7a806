export interface AppInfoService {
  version: string;
  /** Names this device in the list of signed-in devices. */
  deviceName: string;
  /** Whether a connection may use an `http` address. True in development builds only. */
  allowsHttp: boolean;
}
