import { useState, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { mergeClassNames } from "@/lib/classNames";
import { colors, MAX_FONT_SCALE } from "@/lib/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only, where an icon and a placeholder explain the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** Shown after the input: a unit or a button. */
  trailing?: ReactNode;
  error?: string;
  inputClassName?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  error,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={mergeClassNames("gap-1.5", className)}>
      <View
        className={mergeClassNames(
          "rounded-panel border border-border bg-panel px-3.5",
          isFocused && "border-accent",
          error && "border-destructive",
        )}
      >
        {!isLabelHidden && (
          <Text variant="label" className="-mb-2 mt-2.5" aria-hidden>
            {label}
          </Text>
        )}
        <View className="flex-row items-center gap-2.5">
          {icon && <Icon name={icon} />}
          <TextInput
            aria-label={label}
            className={mergeClassNames(
              "min-h-12 min-w-0 flex-1 px-0 font-sans-semibold text-button text-foreground outline-none",
              props.multiline && "min-h-24 py-3 font-sans",
              inputClassName,
            )}
            textAlignVertical={props.multiline ? "top" : "center"}
            placeholderTextColor={colors.muted}
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...props}
          />
          {trailing}
        </View>
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="destructive">
          {error}
        </Text>
      )}
    </View>
  );
}
