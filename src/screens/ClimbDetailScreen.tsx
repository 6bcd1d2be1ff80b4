import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { Button } from "@/components/ui/Button";
import { ActionButton } from "@/features/climbs/components/ActionButton";
import { ClimbQueryFallback } from "@/features/climbs/components/ClimbQueryFallback";
import { ClimbTitle } from "@/features/climbs/components/detail/ClimbTitle";
import { HeadlineFigures } from "@/features/climbs/components/detail/HeadlineFigures";
import { SummaryPanels } from "@/features/climbs/components/detail/SummaryPanels";
import { TimeSplit } from "@/features/climbs/components/detail/TimeSplit";
import { useClimbOverview } from "@/features/climbs/hooks/useClimbQueries";
import type { StackScreenProps } from "@/navigation/types";

export function ClimbDetailScreen({
  navigation,
  route,
}: StackScreenProps<"ClimbDetail">): ReactNode {
  const { climbId } = route.params;
  const query = useClimbOverview(climbId);
  if (!query.data) {
    return (
      <Screen header={<StackHeader />}>
        <ClimbQueryFallback query={query} />
      </Screen>
    );
  }

  const overview = query.data;
  const { climb } = overview;
  const footer = (
    <>
      <View className="flex-row">
        {!climb.sharedFrom && (
          <ActionButton
            icon="edit-2"
            label="Edit"
            onPress={() => navigation.navigate("EditClimb", { climbId })}
          />
        )}
      </View>
      <Button
        label="Replay"
        icon="play"
        onPress={() => navigation.navigate("Replay", { climbId })}
      />
    </>
  );

  return (
    <Screen header={<StackHeader />} footer={footer}>
      <ClimbTitle overview={overview} />
      <HeadlineFigures summary={overview.summary} />
      <TimeSplit summary={overview.summary} />
      <SummaryPanels overview={overview} />
    </Screen>
  );
}
