import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { colors, type ColorName } from "@/lib/theme";

import type { SensorStatus } from "../../hooks/useSensorPreview";

const STATUS_STYLES: Record<SensorStatus, { label: string; color: ColorName }> = {
  waiting: { label: "Starting sensor", color: "muted" },
  ready: { label: "Sensor ready", color: "success" },
  silent: { label: "No reading", color: "destructive" },
};

export function SensorStatusPill({ status }: { status: SensorStatus }): ReactNode {
  const { label, color } = STATUS_STYLES[status];
  return (
    <View
      role="status"
      className="min-h-9 flex-row items-center gap-2 rounded-full border border-border bg-panel px-3"
    >
      <View className="size-2 rounded-full" style={{ backgroundColor: colors[color] }} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}
