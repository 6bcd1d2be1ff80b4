import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/services/ServicesContext";

import { recordingQueryKeys } from "../queryKeys";
import { useIsScreenVisible } from "./useIsScreenVisible";

const POLL_INTERVAL_MS = 1500;
const LOW_VOLUME = 0.25;

type VolumeLevel = "muted" | "low" | "audible";

function classifyVolume(volume: number): VolumeLevel {
  if (volume === 0) return "muted";
  return volume < LOW_VOLUME ? "low" : "audible";
}

/** Polls while the calling screen is visible. An unknown volume counts as `audible`. */
export function useVolumeLevel(): VolumeLevel {
  const { audioOutput } = useServices();
  const { data = "audible" } = useQuery({
    queryKey: recordingQueryKeys.volume,
    queryFn: () => audioOutput.getVolume(),
    select: classifyVolume,
    enabled: useIsScreenVisible(),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data;
}
