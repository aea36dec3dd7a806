import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FieldValues, Person } from '../api/api.types';

export type MainTabRoutes = {
  Inbox: undefined;
  Start: undefined;
  MyWorkflows: undefined;
  Reports: undefined;
  Settings: undefined;
};

export interface StartFormParams {
  definitionId: string;
  draftId?: string;
  /** Goes into the definition's scan field. */
  scannedCode?: string;
  /** An earlier request's values, which are copied into a new draft. */
  initialValues?: FieldValues;
  /** The people whom `initialValues` names. */
  people?: Person[];
}

export type FormRouteParams = { taskId: string } | StartFormParams;

export type AppStackRoutes = {
  Connections: undefined;
  AddConnection: { serverUrl?: string } | undefined;
  EditConnection: { connectionId: string };
  SignIn: undefined;

  Tabs: NavigatorScreenParams<MainTabRoutes> | undefined;
  Form: FormRouteParams;
  Scanner: undefined;
  Outbox: undefined;
  Notifications: undefined;
  InstanceDetail: { instanceId: string };
  Report: { reportId: string };
  DocumentViewer: { attachmentId: string; fileName: string; mimeType: string; durationSec?: number };
  OutOfOffice: undefined;
  SignedInDevices: undefined;
  Password: undefined;
};

export type AppScreenProps<Name extends keyof AppStackRoutes> = NativeStackScreenProps<AppStackRoutes, Name>;

export type TabScreenProps<Name extends keyof MainTabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<MainTabRoutes, Name>,
  NativeStackScreenProps<AppStackRoutes>
>;

// Types useNavigation() everywhere without an import.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppStackRoutes {}
  }
}
