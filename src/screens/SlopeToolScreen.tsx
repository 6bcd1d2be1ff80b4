import type { ReactNode } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { LoadingIndicator } from "@/components/common/LoadingIndicator";
import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { Button } from "@/components/ui/Button";
import { SlopeTool } from "@/features/slope/components/SlopeTool";
import { reportMeasuredSlope } from "@/features/slope/hooks/useSlopeMeasurement";
import { useTiltAvailability } from "@/features/slope/hooks/useTiltAvailability";
import type { StackScreenProps } from "@/navigation/types";

export function SlopeToolScreen({ navigation }: StackScreenProps<"SlopeTool">): ReactNode {
  const { data: hasAccelerometer, isPending } = useTiltAvailability();
  const header = <StackHeader title="Measure slope" />;

  function acceptSlope(slopeDeg: number): void {
    navigation.goBack();
    reportMeasuredSlope(slopeDeg);
  }

  if (hasAccelerometer) return <SlopeTool header={header} onAccept={acceptSlope} />;
  return (
    <Screen header={header}>
      {isPending ? (
        <LoadingIndicator label="Starting the tilt sensor" />
      ) : (
        <EmptyState
          icon="smartphone"
          title="This phone can't measure slope"
          message="It has no tilt sensor. Type an estimate instead: about 60° for a slab, and 90° for a vertical wall."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
