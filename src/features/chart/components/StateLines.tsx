import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { colors } from "@/lib/theme";

import type { StatePaths } from "../svgPaths";

/** Later paths cover earlier ones. */
const DRAWING_ORDER = ["rest", "rappel", "climb"] as const;
const REST_WIDTH_RATIO = 0.75;

interface StateLinesProps {
  paths: StatePaths;
  strokeWidth: number;
}

/** SVG content: a line coloured by state. */
export function StateLines({ paths, strokeWidth }: StateLinesProps): ReactNode {
  return DRAWING_ORDER.filter((type) => paths[type] !== "").map((type) => (
    <Path
      key={type}
      d={paths[type]}
      fill="none"
      stroke={colors[type]}
      strokeWidth={type === "rest" ? strokeWidth * REST_WIDTH_RATIO : strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}
