import type { ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { Text } from "@/components/ui/Text";
import { StylePresetList } from "@/features/settings/components/StylePresetList";
import { ThresholdGroup } from "@/features/settings/components/ThresholdGroup";

export function ClimbingStyleScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Climbing style" />}>
      <Text>
        Your pace helps Halfrope tell climbing from resting, and a gear stop from a belay.
      </Text>
      <StylePresetList />
      <ThresholdGroup />
    </Screen>
  );
}
