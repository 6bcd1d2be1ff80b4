import type { ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";

const TEST_RESULTS = {
  none: {
    icon: "radio",
    color: "accent",
    title: "Press your button",
    message: "If nothing happens, pause your music and start the test again.",
  },
  single: {
    icon: "check",
    color: "success",
    title: "One press works",
    message: "That speaks your status. Now try two quick presses.",
  },
  double: {
    icon: "anchor",
    color: "success",
    title: "Double press works",
    message: "That marks a pitch.",
  },
} as const;

interface ButtonTestSheetProps {
  lastPress: "single" | "double" | null;
  onClose: () => void;
}

export function ButtonTestSheet({ lastPress, onClose }: ButtonTestSheetProps): ReactNode {
  return (
    <Sheet
      title="Button test"
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      <View aria-live="polite" className="min-h-56">
        <EmptyState {...TEST_RESULTS[lastPress ?? "none"]} />
      </View>
    </Sheet>
  );
}
