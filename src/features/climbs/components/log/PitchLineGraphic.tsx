import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { useLayoutSize } from "@/features/chart/hooks/useLayoutSize";
import { colors } from "@/lib/theme";

import type { PitchLine } from "../../pitchDiagram";

/** The belays alternate sides, as on a drawn topo. The positions carry no data. */
const BELAY_X_POSITIONS = [20, 12, 28, 15, 26, 11];
const BELAY_RADIUS = 5.5;
const BELAY_Y = 7;

function getBelayX(belayIndex: number): number | undefined {
  return BELAY_X_POSITIONS[belayIndex % BELAY_X_POSITIONS.length];
}

interface PitchLineGraphicProps {
  line: PitchLine;
  isDashed: boolean;
}

/** Draws a pitch over the full height of its row, from the belay below to the belay at its top. */
export function PitchLineGraphic({ line, isDashed }: PitchLineGraphicProps): ReactNode {
  // On Android, a line that ends at a percentage keeps its length when the row is resized.
  const [size, handleLayout] = useLayoutSize();
  const topX = getBelayX(line.indexInRoute + 1);
  return (
    <View aria-hidden className="w-10">
      <View className="grow" onLayout={handleLayout}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Line
            x1={topX}
            y1={BELAY_Y}
            x2={getBelayX(line.indexInRoute)}
            y2={size?.height ?? BELAY_Y}
            stroke={colors.climb}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray={isDashed ? "3 7" : undefined}
          />
          <Circle
            cx={topX}
            cy={BELAY_Y}
            r={BELAY_RADIUS}
            fill={colors.background}
            stroke={colors.foreground}
            strokeWidth={2.5}
          />
        </Svg>
      </View>
      {line.indexInRoute === 0 && <View className="mb-3 h-[3px] rounded-full bg-rest" />}
    </View>
  );
}
