import { createContext } from "react";
import { useStore } from "zustand";

import { useRequiredContext } from "@/lib/useRequiredContext";
import { useServices } from "@/services/ServicesContext";

import { abbreviateAccountKey } from "../accountKey";
import type { CloudController } from "../cloudController";
import { selectSyncStatus, type ClimbSyncStatus, type CloudState } from "../cloudState";
import { isShareActive } from "../shares";
import type { StoredShare } from "../types";

export const CloudContext = createContext<CloudController | null>(null);

export function useCloudController(): CloudController {
  return useRequiredContext(CloudContext, "CloudContext");
}

export function useCloudState<Selection>(select: (state: CloudState) => Selection): Selection {
  return useStore(useCloudController().store, select);
}

export function useSyncStatus(climbId: string): ClimbSyncStatus {
  return useCloudState((state) => selectSyncStatus(state, climbId));
}

export function useActiveShares(climbId: string): StoredShare[] {
  const { clock } = useServices();
  const shares = useCloudState((state) => state.shares);
  return shares.filter(
    (share) => share.climbId === climbId && isShareActive(share, clock.getEpochMs()),
  );
}

/** The value of the account code's row in Settings. */
export function useAccountCodeSummary(): string {
  const { cloudClient } = useServices();
  const key = useCloudState(({ account }) => account?.key);
  if (cloudClient === null) return "Not set up";
  return key === undefined ? "None yet" : abbreviateAccountKey(key);
}
