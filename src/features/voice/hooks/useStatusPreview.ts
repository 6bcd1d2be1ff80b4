import { useEffect } from "react";

import type { Settings } from "@/features/settings/types";

import { useAnnouncer } from "../AnnouncerProvider";
import { EXAMPLE_REPORT } from "../exampleReport";
import { composeStatus } from "../statusSentences";

interface StatusPreview {
  previewText: string;
  speakPreview: () => void;
}

/** An example status with the given items and units. Its speech ends when the caller unmounts. */
export function useStatusPreview(settings: Pick<Settings, "voiceItems" | "units">): StatusPreview {
  const announcer = useAnnouncer();
  const previewText = composeStatus(EXAMPLE_REPORT, settings);
  useEffect(() => announcer.cancelStatus, [announcer]);
  return { previewText, speakPreview: () => announcer.announceStatus(() => previewText) };
}
