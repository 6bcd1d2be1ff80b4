import { useState } from "react";

import type { PermissionStatus } from "@/services/permissionStatus";
import { useServices } from "@/services/ServicesContext";

const PERMISSION_NAMES = ["location", "notifications"] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

interface Permission {
  getStatus: () => Promise<PermissionStatus>;
  showPrompt: () => Promise<PermissionStatus>;
}

interface StartPermissions {
  /** The permissions to explain before their system prompts. Empty while there is none. */
  pendingNames: PermissionName[];
  /** Calls `onReady`, or fills `pendingNames` where a prompt is still unanswered. */
  checkPermissions: () => Promise<void>;
  /** Shows the prompt for each of `names`, then calls `onReady` whatever the answers are. */
  requestPermissions: (names: readonly PermissionName[]) => Promise<void>;
  cancelRequest: () => void;
}

/** A permission call that rejects counts as denied, because a recording needs neither permission. */
export function useStartPermissions(onReady: () => void): StartPermissions {
  const { locationSource, recordingService } = useServices();
  const [pendingNames, setPendingNames] = useState<PermissionName[]>([]);
  const permissions: Record<PermissionName, Permission> = {
    location: {
      getStatus: locationSource.getPermission,
      showPrompt: locationSource.requestPermission,
    },
    notifications: {
      getStatus: recordingService.getNotificationPermission,
      showPrompt: recordingService.requestNotificationPermission,
    },
  };

  return {
    pendingNames,
    async checkPermissions() {
      const statuses = await Promise.all(
        PERMISSION_NAMES.map((name) => permissions[name].getStatus().catch(() => "denied")),
      );
      const names = PERMISSION_NAMES.filter((_, index) => statuses[index] === "undetermined");
      if (names.length === 0) onReady();
      else setPendingNames(names);
    },
    async requestPermissions(names) {
      setPendingNames([]);
      for (const name of names) await permissions[name].showPrompt().catch(() => "denied");
      onReady();
    },
    cancelRequest: () => setPendingNames([]),
  };
}
