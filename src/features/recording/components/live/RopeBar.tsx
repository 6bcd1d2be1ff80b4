import { range } from "d3-array";
import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { WarningZone } from "@/features/tracking/trackerTypes";
import { mergeClassNames } from "@/lib/classNames";
import { colors, type ColorName } from "@/lib/theme";

const BAR_HEIGHT = 14;
const STRIPE_SPACING = 8;
/** Exceeds the bar on any screen. The filled part clips the stripes, so they are drawn once. */
const STRIPES_WIDTH = 1400;

const STRIPES_PATH = range(0, STRIPES_WIDTH, STRIPE_SPACING)
  .map((x) => `M${x} ${BAR_HEIGHT}l${STRIPE_SPACING} -${BAR_HEIGHT}`)
  .join("");

const STRIPES = (
  <Svg width={STRIPES_WIDTH} height={BAR_HEIGHT}>
    <Path d={STRIPES_PATH} stroke={colors.foreground} strokeOpacity={0.3} strokeWidth={2} />
  </Svg>
);

interface RopeBarProps {
  ropeOutM: number;
  usableLengthM: number;
  warningZones: readonly WarningZone[];
  /** `inverse` on a warning's yellow surface. */
  color: ColorName;
}

export function RopeBar({ ropeOutM, usableLengthM, warningZones, color }: RopeBarProps): ReactNode {
  function convertToPercentage(lengthM: number): DimensionValue {
    return `${Math.min(100, (lengthM / usableLengthM) * 100)}%`;
  }

  return (
    <View
      aria-hidden
      className={mergeClassNames(
        "overflow-hidden rounded-full",
        color === "inverse" ? "bg-inverse/20" : "bg-control",
      )}
      style={{ height: BAR_HEIGHT }}
    >
      {warningZones.map(({ limit, startM, endM }) => (
        <View
          key={limit}
          className="absolute h-full bg-warning/40"
          style={{ left: convertToPercentage(startM), width: convertToPercentage(endM - startM) }}
        />
      ))}
      <View
        className="h-full overflow-hidden rounded-full"
        style={{ width: convertToPercentage(ropeOutM), backgroundColor: colors[color] }}
      >
        {STRIPES}
      </View>
    </View>
  );
}
