import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ToastHost } from "./components/common/ToastHost";
import { CloudProvider } from "./features/cloud/CloudProvider";
import { RecordingProvider } from "./features/recording/RecordingProvider";
import { AnnouncerProvider } from "./features/voice/AnnouncerProvider";
import { createAppQueryClient } from "./lib/queryClient";
import { colors } from "./lib/theme";
import { NavigationRoot } from "./navigation/NavigationRoot";
import type { AppServices } from "./services/appServices";
import { ServicesContext } from "./services/ServicesContext";
import { RenderErrorBoundary } from "./startup/RenderErrorBoundary";
import { StartupGate } from "./startup/StartupGate";

interface AppProps {
  services: AppServices;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  const [queryClient] = useState(createAppQueryClient);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <StartupGate>
              <AnnouncerProvider>
                <RecordingProvider>
                  <CloudProvider>
                    <RenderErrorBoundary>
                      <NavigationRoot />
                    </RenderErrorBoundary>
                  </CloudProvider>
                </RecordingProvider>
              </AnnouncerProvider>
              {children}
            </StartupGate>
          </QueryClientProvider>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
