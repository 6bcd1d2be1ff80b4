import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";

import type { SlopeMeasurement } from "../slopeMeasurement";

const MAX_STEADY_DEVIATION_DEG = 2;

function ResultHint({ deviationDeg }: SlopeMeasurement): ReactNode {
  const isSteady = deviationDeg <= MAX_STEADY_DEVIATION_DEG;
  const color = isSteady ? "success" : "warning";
  return (
    <>
      <Icon name={isSteady ? "check" : "alert-triangle"} size={16} color={color} />
      <Text variant="captionStrong" color={color}>
        {`${isSteady ? "Steady" : "Shaky"}, within ${deviationDeg}°`}
      </Text>
    </>
  );
}

export function SteadinessHint({
  measurement,
}: {
  measurement: SlopeMeasurement | null;
}): ReactNode {
  return (
    <View className="min-h-10 flex-row items-center gap-2 rounded-full border border-border bg-panel px-4">
      {measurement?.isComplete ? (
        <ResultHint {...measurement} />
      ) : (
        <>
          <Text variant="captionStrong">Hold still</Text>
          <View className="w-20">
            <ProgressBar label="Measuring" fraction={measurement?.progress ?? 0} />
          </View>
        </>
      )}
    </View>
  );
}
