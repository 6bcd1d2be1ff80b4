import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, type PressableProps } from "react-native";

import { mergeClassNames } from "@/lib/classNames";
import { colors, type ColorName } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const CONTENT_COLORS = {
  primary: "inverse",
  secondary: "foreground",
  outline: "secondary",
  destructive: "destructive",
  ghost: "secondary",
} as const satisfies Record<string, ColorName>;

const getButtonClassName = cva("flex-row items-center justify-center gap-2 active:opacity-70", {
  variants: {
    variant: {
      primary: "bg-accent",
      secondary: "bg-control",
      outline: "border border-border",
      destructive: "border border-destructive/40 bg-destructive/10",
      ghost: "",
    },
    size: {
      large: "min-h-14 rounded-panel px-3",
      medium: "min-h-12 rounded-panel px-3",
      pill: "min-h-12 rounded-full px-4",
    },
  },
});

interface ButtonProps extends Omit<PressableProps, "children"> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof CONTENT_COLORS;
  size?: "large" | "medium" | "pill";
  /** Overrides the variant's label and icon colour. */
  color?: ColorName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  size = "large",
  color = CONTENT_COLORS[variant],
  isBusy = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={Boolean(disabled) || isBusy}
      className={mergeClassNames(
        getButtonClassName({ variant, size }),
        disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={size === "pill" ? 16 : 20} color={color} />}
      <Text
        variant={size === "large" ? "button" : "bodyStrong"}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
