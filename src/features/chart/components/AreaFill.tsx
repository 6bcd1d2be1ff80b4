import { useId, type ReactNode } from "react";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { colors } from "@/lib/theme";

/** SVG content: fills `path` with a gradient that fades toward its bottom. */
export function AreaFill({ path }: { path: string }): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.foreground} stopOpacity={0.1} />
          <Stop offset="1" stopColor={colors.foreground} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}
