import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { useIncomingUrls } from "@/features/sharing/hooks/useIncomingUrls";
import { ClimbsScreen } from "@/screens/ClimbsScreen";
import { LiveScreen } from "@/screens/LiveScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";

import { TabBar } from "./TabBar";
import type { TabParamList } from "./types";

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useIncomingUrls();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Live" component={LiveScreen} />
      <Tabs.Screen name="Climbs" component={ClimbsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
