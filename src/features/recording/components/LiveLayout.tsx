import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

interface LiveLayoutProps {
  header?: ReactNode;
  /** Fixed above the safety line. */
  controls?: ReactNode;
  children: ReactNode;
}

/** The frame of every state of Live, so that the safety line is always visible. */
export function LiveLayout({ header, controls, children }: LiveLayoutProps): ReactNode {
  const footer = (
    <>
      {controls}
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="alert-triangle" size={13} />
        <Text variant="caption" className="shrink">
          Do not rely on this app for safety
        </Text>
      </View>
    </>
  );
  return (
    <Screen header={header ?? <TabHeader title="Live" />} footer={footer}>
      {children}
    </Screen>
  );
}
