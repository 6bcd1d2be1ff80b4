import type { PitchRole, RappelRigging, RouteType, SegmentType } from "@/features/tracking/types";

export const STATE_LABELS: Record<SegmentType | "idle" | "paused", string> = {
  climb: "Climbing",
  rappel: "Rappelling",
  rest: "Resting",
  idle: "Idle",
  paused: "Paused",
};

export const ROUTE_TYPE_LABELS: Record<RouteType, string> = {
  single: "Single pitch",
  multi: "Multi-pitch",
  sport: "Sport",
  alpine: "Alpine",
};

/** Short enough for four segments on a small phone. */
export const ROUTE_TYPE_OPTIONS: readonly { value: RouteType; label: string }[] = [
  { value: "single", label: "Single" },
  { value: "multi", label: "Multi" },
  { value: "sport", label: "Sport" },
  { value: "alpine", label: "Alpine" },
];

export const RAPPEL_RIGGING_LABELS: Record<RappelRigging, string> = {
  doubled: "Doubled rope",
  fullLength: "Full length",
};

export const PITCH_ROLE_LABELS: Record<PitchRole, string> = { led: "Led", followed: "Followed" };

export const ENTRY_KIND_LABELS = { pitch: "Pitch", rappel: "Rappel", rest: "Rest" } as const;
