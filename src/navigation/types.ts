import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MainTabRoutes = {
  Inbox: undefined;
  Start: undefined;
  MyWorkflows: undefined;
  Reports: undefined;
  Settings: undefined;
};

/** A task's form, or a start form: empty, from a draft, or holding a scanned code. */
export type FormRouteParams =
  { taskId: string } | { definitionId: string; draftId?: string; scannedCode?: string };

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
  DocumentViewer: { attachmentId: string; fileName: string; mimeType: string };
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
