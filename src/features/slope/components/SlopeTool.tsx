import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Screen } from "@/components/common/Screen";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { INPUT_RANGES } from "@/features/tracking/limits";
import { geometry } from "@/lib/theme";

import { SlopeGauge } from "./SlopeGauge";
import { SteadinessHint } from "./SteadinessHint";
import { useSlopeAveraging } from "../hooks/useSlopeAveraging";

const MIN_SLOPE_DEG = INPUT_RANGES.slopeDeg.min;
/** Height of the header, the instruction, the hint and the buttons. */
const RESERVED_HEIGHT = 350;
const MIN_GAUGE_SIZE = 200;

interface SlopeToolProps {
  header: ReactNode;
  onAccept: (slopeDeg: number) => void;
}

export function SlopeTool({ header, onAccept }: SlopeToolProps): ReactNode {
  const { measurement, restartMeasurement } = useSlopeAveraging();
  const { width, height } = useWindowDimensions();
  const availableSize = Math.min(width - 2 * geometry.gutter, height - RESERVED_HEIGHT);
  const { isComplete = false, slopeDeg = null } = measurement ?? {};
  const usableSlopeDeg = Math.max(slopeDeg ?? 0, MIN_SLOPE_DEG);
  const isTooFlat = isComplete && slopeDeg !== usableSlopeDeg;

  const footer = (
    <>
      <Button
        label={isComplete ? `Use ${usableSlopeDeg}°` : "Measuring…"}
        variant={isComplete ? "primary" : "secondary"}
        disabled={!isComplete}
        onPress={() => onAccept(usableSlopeDeg)}
      />
      <Button
        label="Measure again"
        icon="rotate-ccw"
        variant="outline"
        disabled={!isComplete}
        onPress={restartMeasurement}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Text
        color={isTooFlat ? "warning" : "secondary"}
        className="max-w-80 self-center pt-2 text-center"
      >
        {isTooFlat
          ? `Under ${MIN_SLOPE_DEG}° is too flat to track. Point the phone's long edge up the route.`
          : "Lay the phone's long edge along the rock and hold it still for 3 seconds."}
      </Text>
      <View className="grow items-center justify-center gap-3">
        <SlopeGauge slopeDeg={slopeDeg} size={Math.max(availableSize, MIN_GAUGE_SIZE)} />
        <SteadinessHint measurement={measurement} />
      </View>
    </Screen>
  );
}
