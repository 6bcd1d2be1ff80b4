import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";

import { formatTargetDetails, formatTargetTitle } from "../../editLabels";
import type { EditTarget } from "../../editTargets";
import type { SelectionProps } from "../props";

export function TargetPager({ editor, selection }: SelectionProps): ReactNode {
  const { units } = useSettings();
  const { target, previous, next } = selection;
  const noun = target.level === "entry" ? "log entry" : "segment";

  function selectNeighbor(neighbor: EditTarget): void {
    editor.selectTime(neighbor.startT);
    AccessibilityInfo.announceForAccessibility(formatTargetTitle(neighbor));
  }

  return (
    <View className="-mx-2 flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={`Previous ${noun}`}
        color="secondary"
        disabled={!previous}
        onPress={() => previous && selectNeighbor(previous)}
      />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="heading" className="text-center">
          {formatTargetTitle(target)}
        </Text>
        <Text variant="detail" color="muted" className="text-center">
          {formatTargetDetails(target, editor.timeline, units)}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        label={`Next ${noun}`}
        color="secondary"
        disabled={!next}
        onPress={() => next && selectNeighbor(next)}
      />
    </View>
  );
}
