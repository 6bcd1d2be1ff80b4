import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { mergeClassNames } from "@/lib/classNames";
import type { ColorName } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";

interface IconButtonProps extends Omit<PressableProps, "children"> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = "foreground",
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClassNames(
        "size-12 items-center justify-center rounded-full active:opacity-60",
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
