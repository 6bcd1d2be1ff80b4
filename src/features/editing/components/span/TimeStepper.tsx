import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import { mergeClassNames } from "@/lib/classNames";

import { shiftTime } from "../../timeRanges";

const STEPS = [
  { deltaMs: -60_000, amount: "−1", unit: "min" },
  { deltaMs: -10_000, amount: "−10", unit: "s" },
  { deltaMs: -1000, amount: "−1", unit: "s" },
  { deltaMs: 1000, amount: "+1", unit: "s" },
  { deltaMs: 10_000, amount: "+10", unit: "s" },
  { deltaMs: 60_000, amount: "+1", unit: "min" },
];

interface TimeStepperProps {
  label: string;
  t: number;
  /** The formatted value of `t`. */
  valueText: string;
  range: TimeSpan;
  onChange: (t: number) => void;
}

export function TimeStepper({ label, t, valueText, range, onChange }: TimeStepperProps): ReactNode {
  return (
    <View className="gap-1.5">
      <View
        accessible
        role="group"
        aria-label={`${label}: ${valueText}`}
        aria-live="polite"
        className="flex-row items-baseline justify-between"
      >
        <Text variant="label">{label}</Text>
        <Text variant="figure">{valueText}</Text>
      </View>
      <View className="flex-row overflow-hidden rounded-panel bg-control">
        {STEPS.map(({ deltaMs, amount, unit }, index) => {
          const nextT = shiftTime(t, deltaMs, range);
          return (
            <Pressable
              key={deltaMs}
              role="button"
              aria-label={`${label} ${amount} ${unit}`}
              disabled={nextT === t}
              onPress={() => onChange(nextT)}
              className={mergeClassNames(
                "min-h-[52px] flex-1 items-center justify-center border-bar active:bg-selected",
                index > 0 && "border-l",
                nextT === t && "opacity-40",
              )}
            >
              <Text variant="cell">{amount}</Text>
              <Text variant="detail">{unit}</Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
