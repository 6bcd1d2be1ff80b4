import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import type { ReactNode } from "react";

import { OverlayHost } from "@/components/ui/Overlay";
import { colors } from "@/lib/theme";

import { StackNavigator } from "./StackNavigator";

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

export function NavigationRoot(): ReactNode {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <OverlayHost>
        <StackNavigator />
      </OverlayHost>
    </NavigationContainer>
  );
}
