import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createId } from '../../lib/createId';

const MAX_HANDLED_TAP_IDS = 50;

export type ThemePreference = 'system' | 'light' | 'dark';

export interface SettingsState {
  themePreference: ThemePreference;
  notificationsEnabled: boolean;
  /** Identifies this installation in push registrations. */
  deviceId: string;
  /** Android can replay a notification tap after the process has been killed. */
  handledTapIds: string[];
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({
    themePreference: 'system',
    notificationsEnabled: true,
    deviceId: createId(),
    handledTapIds: [],
  }),
  reducers: {
    themePreferenceChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.themePreference = payload;
    },
    notificationsToggled(state, { payload }: PayloadAction<boolean>) {
      state.notificationsEnabled = payload;
    },
    notificationTapHandled(state, { payload: tapId }: PayloadAction<string>) {
      state.handledTapIds = [tapId, ...state.handledTapIds].slice(0, MAX_HANDLED_TAP_IDS);
    },
  },
  selectors: {
    selectThemePreference: (state) => state.themePreference,
    selectNotificationsEnabled: (state) => state.notificationsEnabled,
  },
});

export const { themePreferenceChanged, notificationsToggled, notificationTapHandled } = settingsSlice.actions;
export const { selectThemePreference, selectNotificationsEnabled } = settingsSlice.selectors;
