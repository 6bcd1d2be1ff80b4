import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { mergeClassNames } from "@/lib/classNames";
import { colors, MAX_FONT_SCALE, type ColorName } from "@/lib/theme";

const TEXT_VARIANTS = {
  display: { className: "font-sans-extrabold text-display tracking-tighter", color: "foreground" },
  title: { className: "font-sans-extrabold text-title tracking-tight", color: "foreground" },
  heading: { className: "font-sans-bold text-heading", color: "foreground" },
  button: { className: "font-sans-bold text-button", color: "foreground" },
  body: { className: "font-sans text-body", color: "secondary" },
  bodyStrong: { className: "font-sans-semibold text-body", color: "foreground" },
  caption: { className: "font-sans text-caption", color: "muted" },
  captionStrong: { className: "font-sans-semibold text-caption", color: "secondary" },
  figure: { className: "font-mono-semibold text-figure tracking-tight", color: "foreground" },
  cell: { className: "font-mono-semibold text-button", color: "foreground" },
  value: { className: "font-mono text-body tracking-tight", color: "secondary" },
  detail: { className: "font-mono text-detail", color: "secondary" },
  label: { className: "font-mono-semibold text-label uppercase tracking-wide", color: "muted" },
} as const satisfies Record<string, { className: string; color: ColorName }>;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
}

export function Text({
  variant = "body",
  color,
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const defaults = TEXT_VARIANTS[variant];
  const isDisplay = variant === "display";
  return (
    <NativeText
      className={mergeClassNames(defaults.className, className)}
      style={[
        { color: colors[color ?? defaults.color] },
        isDisplay && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      maxFontSizeMultiplier={isDisplay ? 1 : MAX_FONT_SCALE}
      {...props}
    />
  );
}
