import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { PortalHost } from "@rn-primitives/portal";
import type { ReactNode } from "react";

import { colors } from "@/lib/theme";

import { StackNavigator } from "./StackNavigator";

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

export function NavigationRoot(): ReactNode {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <StackNavigator />
      <PortalHost />
    </NavigationContainer>
  );
}
