import { toast } from "sonner-native";

import { formatCount } from "@/lib/formatNumber";
import type { CloudClimb } from "@/services/cloud/cloudClient";

import { useCloudController } from "./useCloud";

/** The returned function starts a restore, and confirms it on whichever screen is open by then. */
export function useClimbRestore(): (climbs: readonly CloudClimb[]) => void {
  const controller = useCloudController();
  return (climbs) => {
    void controller.restoreClimbs(climbs).then((restoredCount) => {
      if (restoredCount === 0) return;
      const title = `${formatCount(climbs.length, "climb")} downloaded`;
      if (restoredCount === climbs.length) toast.success(title);
      else toast.warning(`${restoredCount} of ${title}`);
    });
  };
}
