import { range } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, ClipPath, Defs, Path, Text as SvgText } from "react-native-svg";

import { MISSING_VALUE } from "@/lib/formatNumber";
import { colors, fontFamilies, typeScale } from "@/lib/theme";

// The origin is the needle's pivot.
const VIEW_BOX_SIZE = 358;
const VIEW_BOX = `-24 ${14 - VIEW_BOX_SIZE} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;
const SECTOR_RADIUS = 244;
const SCALE_RADIUS = 286;
const LABEL_RADIUS = 312;
const TICK_ANGLES_DEG = range(0, 91, 5);
const LABEL_ANGLES_DEG = range(0, 91, 30);
/** Everything but the box of the number, so that the needle doesn't cross the digits. */
const NEEDLE_CLIP_PATH = "M-24 -344H334V14H-24Z M54 -102V-26H200V-102Z";

function getPoint(angleDeg: number, radius: number): { x: number; y: number } {
  const angle = (angleDeg * Math.PI) / 180;
  return { x: radius * Math.cos(angle), y: -radius * Math.sin(angle) };
}

function formatPoint(angleDeg: number, radius: number): string {
  const { x, y } = getPoint(angleDeg, radius);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function buildTickPath(anglesDeg: number[]): string {
  return anglesDeg
    .map((angleDeg) => {
      const innerRadius = SCALE_RADIUS - (angleDeg % 15 === 0 ? 26 : 12);
      return `M${formatPoint(angleDeg, innerRadius)}L${formatPoint(angleDeg, SCALE_RADIUS)}`;
    })
    .join("");
}

interface SlopeGaugeProps {
  slopeDeg: number | null;
  size: number;
}

export function SlopeGauge({ slopeDeg, size }: SlopeGaugeProps): ReactNode {
  const needleDeg = slopeDeg ?? 0;
  const slopeText = slopeDeg === null ? MISSING_VALUE : `${slopeDeg}°`;
  const labelFontSize = (typeScale.label.fontSize * VIEW_BOX_SIZE) / size;
  const arc = `A${SECTOR_RADIUS} ${SECTOR_RADIUS} 0 0 0 ${formatPoint(needleDeg, SECTOR_RADIUS)}`;
  return (
    <View accessible role="img" aria-label={`Slope ${slopeText}`}>
      <Svg width={size} height={size} viewBox={VIEW_BOX} strokeLinecap="round" strokeWidth={2}>
        <Defs>
          <ClipPath id="needle">
            <Path d={NEEDLE_CLIP_PATH} />
          </ClipPath>
        </Defs>
        <Path d={`M0 0H${SECTOR_RADIUS}${arc}Z`} fill={colors.accent} fillOpacity={0.12} />
        <Path d={`M0 0H${SECTOR_RADIUS}`} stroke={colors.border} />
        <Path d={buildTickPath(TICK_ANGLES_DEG)} stroke={colors.rest} />
        <Path
          d={buildTickPath(TICK_ANGLES_DEG.filter((angleDeg) => angleDeg <= needleDeg))}
          stroke={colors.accent}
        />
        {LABEL_ANGLES_DEG.map((angleDeg) => (
          <SvgText
            key={angleDeg}
            {...getPoint(angleDeg, LABEL_RADIUS)}
            dy={labelFontSize / 3}
            textAnchor="middle"
            fontFamily={fontFamilies.mono}
            fontSize={labelFontSize}
            fill={colors.muted}
          >
            {`${angleDeg}°`}
          </SvgText>
        ))}
        <Path
          d={`M0 0L${formatPoint(needleDeg, SECTOR_RADIUS + 6)}`}
          stroke={colors.accent}
          strokeWidth={5}
          clipPath="url(#needle)"
        />
        <Circle r={9} fill={colors.accent} />
        <SvgText
          x={128}
          y={-36}
          textAnchor="middle"
          fontFamily={fontFamilies["sans-extrabold"]}
          fontSize={typeScale.display.fontSize}
          fill={colors.foreground}
        >
          {slopeText}
        </SvgText>
      </Svg>
    </View>
  );
}
