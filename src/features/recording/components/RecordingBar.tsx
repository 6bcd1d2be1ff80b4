import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { mergeClassNames } from "@/lib/classNames";
import type { UnitSystem } from "@/lib/units";

import { useRecordingState } from "../hooks/useRecording";
import { formatActiveWarning, formatRecordingSummary } from "../snapshotText";
import type { RecordingState } from "../types";

interface BarContent {
  text: string;
  isWarning: boolean;
}

function selectBarContent(state: RecordingState, units: UnitSystem): BarContent | null {
  if (state.phase !== "active") return null;
  const warningText = formatActiveWarning(state.snapshot, units);
  const text = warningText ?? formatRecordingSummary(state.snapshot, units);
  return { text, isWarning: warningText !== null };
}

/** Shows a recording in progress on the other tabs. Renders nothing without one. */
export function RecordingBar({ onPress }: { onPress: () => void }): ReactNode {
  const { units } = useSettings();
  const content = useRecordingState((state) => selectBarContent(state, units));
  if (content === null) return null;
  const { text, isWarning } = content;
  const color = isWarning ? "inverse" : "accent";
  return (
    <Pressable
      role="button"
      aria-label={`Recording: ${text}. Live`}
      onPress={onPress}
      className={mergeClassNames(
        "min-h-12 flex-row items-center gap-2 border-b border-border px-4 active:opacity-70",
        isWarning ? "bg-warning" : "bg-accent/15",
      )}
    >
      <Icon name={isWarning ? "alert-triangle" : "disc"} size={16} color={color} />
      <Text variant="bodyStrong" color={isWarning ? "inverse" : "foreground"} className="flex-1">
        {text}
      </Text>
      <Text variant="label" color={color}>
        Live
      </Text>
      <Icon name="chevron-right" size={16} color={color} />
    </Pressable>
  );
}
