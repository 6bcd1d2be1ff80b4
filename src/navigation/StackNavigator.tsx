import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { AboutScreen } from "@/screens/AboutScreen";
import { ClimbDetailScreen } from "@/screens/ClimbDetailScreen";
import { ClimbingStyleScreen } from "@/screens/ClimbingStyleScreen";
import { CloudAccountScreen } from "@/screens/CloudAccountScreen";
import { EditClimbScreen } from "@/screens/EditClimbScreen";
import { ImportScreen } from "@/screens/ImportScreen";
import { LogbookScreen } from "@/screens/LogbookScreen";
import { ReplayScreen } from "@/screens/ReplayScreen";
import { RoutePresetsScreen } from "@/screens/RoutePresetsScreen";
import { SlopeToolScreen } from "@/screens/SlopeToolScreen";
import { TriggerSetupScreen } from "@/screens/TriggerSetupScreen";
import { VoiceContentScreen } from "@/screens/VoiceContentScreen";

import { TabNavigator } from "./TabNavigator";
import type { StackParamList } from "./types";

const Stack = createNativeStackNavigator<StackParamList>();

/** From iOS 26, swipe back starts anywhere by default, where it competes with a drag on a chart. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SlopeTool" component={SlopeToolScreen} />
      <Stack.Screen name="ClimbDetail" component={ClimbDetailScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="Replay" component={ReplayScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="EditClimb" component={EditClimbScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="Logbook" component={LogbookScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="VoiceContent" component={VoiceContentScreen} />
      <Stack.Screen name="TriggerSetup" component={TriggerSetupScreen} />
      <Stack.Screen name="ClimbingStyle" component={ClimbingStyleScreen} />
      <Stack.Screen name="RoutePresets" component={RoutePresetsScreen} />
      <Stack.Screen name="CloudAccount" component={CloudAccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
