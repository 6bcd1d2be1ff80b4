import type { ReactNode } from "react";

import { Notice } from "@/components/common/Notice";

import { useVolumeLevel } from "../hooks/useVolumeLevel";

export function VolumeNotice(): ReactNode {
  const level = useVolumeLevel();
  if (level === "audible") return null;
  return (
    <Notice
      severity="warning"
      icon={level === "muted" ? "volume-x" : "volume-1"}
      title={level === "muted" ? "Your phone is muted" : "The volume is very low"}
      message="Turn up the media volume to hear rope warnings."
    />
  );
}
