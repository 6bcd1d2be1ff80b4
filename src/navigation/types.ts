import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ImportSource } from "@/features/sharing/importSource";

export type TabParamList = {
  /** `referenceClimbId` fills the setup from a recorded climb. */
  Live: { referenceClimbId?: string } | undefined;
  Climbs: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SlopeTool: undefined;
  ClimbDetail: { climbId: string };
  Replay: { climbId: string };
  EditClimb: { climbId: string };
  Logbook: undefined;
  Import: ImportSource | undefined;
  VoiceContent: undefined;
  TriggerSetup: undefined;
  ClimbingStyle: undefined;
  RoutePresets: undefined;
  CloudAccount: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends StackParamList {}
  }
}
