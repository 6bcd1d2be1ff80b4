import type { ReactNode } from "react";
import { View } from "react-native";

import { StateBadge } from "@/components/common/StateBadge";
import { Text } from "@/components/ui/Text";

import { useSnapshot } from "../../hooks/useRecording";
import { getBadgeState } from "../../snapshotText";
import { formatProgressCaption } from "../figures/progressCaption";

function LiveStateBadge(): ReactNode {
  const props = useSnapshot((snapshot) => ({
    state: getBadgeState(snapshot),
    durationMs: snapshot.figures.state === "idle" ? undefined : snapshot.figures.stateDurationMs,
  }));
  return <StateBadge {...props} />;
}

export function LiveHeader(): ReactNode {
  const { name, caption } = useSnapshot(({ climb, figures }) => ({
    name: climb.name,
    caption: formatProgressCaption(figures, climb.plannedPitches),
  }));
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4 py-2">
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {caption}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {name}
        </Text>
      </View>
      <LiveStateBadge />
    </View>
  );
}
