import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClassNames } from "@/lib/classNames";

import { Text } from "./Text";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames(
        "flex-row rounded-panel border border-border bg-panel px-1",
        className,
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-1 py-1 active:opacity-70"
          >
            <View
              className={mergeClassNames(
                "grow items-center justify-center rounded-[10px]",
                isSelected ? "bg-selected" : "bg-transparent",
              )}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? "foreground" : "muted"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
