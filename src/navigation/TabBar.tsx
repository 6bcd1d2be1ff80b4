import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RecordingBar } from "@/features/recording/components/RecordingBar";

import type { TabParamList } from "./types";

const TABS: readonly { name: keyof TabParamList; icon: IconName }[] = [
  { name: "Live", icon: "activity" },
  { name: "Climbs", icon: "list" },
  { name: "Settings", icon: "sliders" },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const selectedName = state.routes[state.index]?.name;
  return (
    <View className="border-t border-border bg-bar" style={{ paddingBottom: insets.bottom }}>
      {selectedName !== "Live" && <RecordingBar onPress={() => navigation.navigate("Live")} />}
      <View role="tablist" className="flex-row">
        {TABS.map(({ name, icon }) => {
          const color = name === selectedName ? "accent" : "muted";
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={name === selectedName}
              onPress={() => navigation.navigate(name)}
              className="min-h-14 flex-1 items-center justify-center gap-1 pt-1.5 active:opacity-60"
            >
              <Icon name={icon} size={22} color={color} />
              <Text variant="label" color={color}>
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
