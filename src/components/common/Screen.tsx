import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { geometry } from "@/lib/theme";

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
  /** False where the content has its own list. The content then gets no padding either. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isScrollable = true, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabBar ? 0 : Math.max(insets.bottom, geometry.gutter / 2);
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom }}>
          {header}
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              className="flex-1"
              contentContainerClassName="grow gap-3 px-4 pb-3"
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer !== undefined && <View className="gap-2.5 px-4 py-2">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
