import { useMemo } from "react";

import type { ProfilePoint } from "@/features/tracking/types";

import type { ClimbOverview } from "../types";

export function useProfile({ profileJson }: ClimbOverview): ProfilePoint[] {
  return useMemo(() => JSON.parse(profileJson) as ProfilePoint[], [profileJson]);
}
