import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { mergeClassNames } from "@/lib/classNames";
import { formatTimer } from "@/lib/formatDuration";
import { STATE_LABELS } from "@/lib/labels";

const BADGE_STYLES = {
  climb: { icon: "arrow-up", color: "climb", className: "border-climb/50 bg-climb/15" },
  rappel: { icon: "arrow-down", color: "rappel", className: "border-rappel/50 bg-rappel/15" },
  rest: { icon: "minus", color: "secondary", className: "border-rest/50 bg-rest/15" },
  idle: { icon: "circle", color: "secondary", className: "border-border bg-panel" },
  paused: { icon: "pause", color: "warning", className: "border-warning/50 bg-warning/15" },
} as const;

interface StateBadgeProps {
  state: keyof typeof BADGE_STYLES;
  /** Time spent in `state`. */
  durationMs?: number;
}

export function StateBadge({ state, durationMs }: StateBadgeProps): ReactNode {
  const { icon, color, className } = BADGE_STYLES[state];
  return (
    <View
      className={mergeClassNames(
        "min-h-10 flex-row items-center gap-1.5 rounded-full border px-3",
        className,
      )}
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="bodyStrong" color={color}>
        {STATE_LABELS[state]}
      </Text>
      {durationMs !== undefined && (
        <Text variant="value" color={color}>
          {formatTimer(durationMs)}
        </Text>
      )}
    </View>
  );
}
