import type { ReactNode } from "react";
import { useStore } from "zustand";

import { ClimbMap } from "@/features/map/components/ClimbMap";

import type { ReplayProps } from "../playback";

export function ReplayMap({ timeline, store }: ReplayProps): ReactNode {
  const t = useStore(store, (playback) => playback.t);
  return <ClimbMap timeline={timeline} markerT={t} className="h-44" />;
}
