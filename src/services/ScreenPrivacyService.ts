export interface ScreenPrivacyService {
  /**
   * Keeps the app's content, modals included, out of the app switcher until the returned function
   * is called. Android has one flag for this and for screenshots, so it blocks both.
   */
  protectAppSwitcher(): () => void;
}
