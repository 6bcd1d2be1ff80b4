import type { ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { Chip } from "@/components/ui/Chip";
import type { Option } from "@/components/ui/SegmentedControl";

import type { LogFilter } from "../../logItems";

const FILTER_OPTIONS: readonly Option<LogFilter>[] = [
  { value: "all", label: "All" },
  { value: "pitch", label: "Pitches" },
  { value: "rappel", label: "Rappels" },
  { value: "rest", label: "Rests" },
];

const EMPTY_STATES: Record<LogFilter, { title: string; message: string }> = {
  all: { title: "Nothing logged", message: "This recording stopped right after it started." },
  pitch: { title: "No pitches", message: "Halfrope logged no climbing in this recording." },
  rappel: { title: "No rappels", message: "Halfrope logged no descent in this recording." },
  rest: { title: "No rests", message: "Stops inside a pitch or a rappel are in its own row." },
};

interface LogFiltersProps {
  filter: LogFilter;
  hasMatches: boolean;
  onChange: (filter: LogFilter) => void;
}

export function LogFilters({ filter, hasMatches, onChange }: LogFiltersProps): ReactNode {
  return (
    <>
      <View role="radiogroup" aria-label="Show" className="-my-1.5 flex-row flex-wrap gap-x-1.5">
        {FILTER_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === filter}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
      {!hasMatches && <EmptyState icon="list" {...EMPTY_STATES[filter]} />}
    </>
  );
}
