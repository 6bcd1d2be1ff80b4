import Feather from "@expo/vector-icons/Feather";
import type { ComponentProps, ReactNode } from "react";

import { colors, type ColorName } from "@/lib/theme";

export type IconName = ComponentProps<typeof Feather>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = "muted" }: IconProps): ReactNode {
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
