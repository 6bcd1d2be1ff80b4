import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { toast } from "sonner-native";

import { ActionButton } from "@/features/climbs/components/ActionButton";
import { useServices } from "@/services/ServicesContext";

import { CLOUD_FAILURES } from "../cloudMessages";
import { CloudCopySheet } from "./CloudCopySheet";
import { KeepCodeSheet } from "./KeepCodeSheet";
import { SYNC_STATUS_STYLES } from "./syncStatusStyles";
import { useCloudController, useSyncStatus } from "../hooks/useCloud";

/** Saves a local climb to the cloud. After that it shows the status and opens its details. */
export function SaveToCloudButton({ climbId }: { climbId: string }): ReactNode {
  const { cloudClient } = useServices();
  const save = useMutation({ mutationFn: useCloudController().saveClimbs });
  const status = useSyncStatus(climbId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePress(): void {
    const { title, message } = CLOUD_FAILURES.notConfigured;
    if (cloudClient === null) toast.info(title, { description: message });
    else if (status === "localOnly") save.mutate([climbId]);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <ActionButton
        {...SYNC_STATUS_STYLES[status]}
        isBusy={save.isPending || status === "syncing"}
        onPress={handlePress}
      />
      {isSheetOpen && <CloudCopySheet climbId={climbId} onClose={() => setIsSheetOpen(false)} />}
      {!isSheetOpen && status === "synced" && <KeepCodeSheet />}
    </>
  );
}
