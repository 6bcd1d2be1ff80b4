import type { Listener } from "@/lib/emitter";

import type { PermissionStatus } from "../permissionStatus";

/** Has no altitude: the vertical accuracy of GPS is too poor for climbing. */
export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number | null;
}

export interface LocationSource {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt for foreground permission. */
  requestPermission: () => Promise<PermissionStatus>;
  /** Rejects when permission is missing or location is disabled. */
  startUpdates: (listener: Listener<LocationFix>) => Promise<void>;
  stopUpdates: () => Promise<void>;
}
